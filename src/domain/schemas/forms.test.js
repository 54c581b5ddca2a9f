import * as v from 'valibot';

import {buildCategory} from '~tests/support/factories';

import {createCategoryFormSchema} from './categoryForm';
import {clientFormSchema} from './clientForm';
import {createPaymentFormSchema} from './paymentForm';
import {setPinFormSchema} from './pinForms';
import {createProjectFormSchema} from './projectForm';

const TODAY = '2027-01-10';
const FORMS = {
  client: [clientFormSchema, {name: 'نورة', phone: '', notes: ''}],
  project: [
    createProjectFormSchema(TODAY),
    {
      name: 'فيلا',
      clientId: 'c',
      contractValue: '1',
      startDate: TODAY,
      location: '',
      progress: '0',
      status: 'active',
      notes: '',
    },
  ],
  payment: [
    createPaymentFormSchema(TODAY),
    {amount: '1', projectId: 'p', method: 'cheque', chequeNumber: '', date: TODAY, note: ''},
  ],
  category: [createCategoryFormSchema([buildCategory()]), {name: 'نقل'}],
  pin: [setPinFormSchema, {pin: '1234', pinConfirmation: '1234'}],
};

const parseForm = (formName, changes) => {
  const [schema, validInput] = FORMS[formName];
  return v.safeParse(schema, {...validInput, ...changes});
};

test.each([
  ['client', 'name', '\u200f  نورة \n العتيبي ', 'نورة العتيبي'],
  ['client', 'name', '🏠'.repeat(80), '🏠'.repeat(80)],
  ['client', 'phone', '\u202a+٩٦٦ ٥٠ ٠٠٠ ٠٠٠٠\u202c', '+966 50 000 0000'],
  ['client', 'phone', '(011) 000-0000', '(011) 000-0000'],
  ['client', 'notes', '  ', null],
  ['project', 'contractValue', '0', 0],
  ['project', 'progress', '٧٥٪', 75],
  ['project', 'progress', ' 100 % ', 100],
  ['project', 'progress', '', 0],
  ['payment', 'chequeNumber', ' ٠٠٥٥٢١ ', '005521'],
  ['payment', 'date', '2028-01-10', '2028-01-10'],
  ['pin', 'pin', '١٢٣٤', '1234'],
  ['pin', 'pinConfirmation', '۱۲ ۳۴', '1234'],
])('the %s form reads %s %j as %j', (formName, field, text, expectedValue) => {
  const {issues, output} = parseForm(formName, {[field]: text});

  expect(issues).toBeUndefined();
  expect(output[field]).toBe(expectedValue);
});

test.each([
  ['client', 'name', ' \u200f\u200e\u200d ', 'required'],
  ['client', 'name', 'ن'.repeat(81), 'too_long:80'],
  ['client', 'phone', 'جوال', 'invalid_phone'],
  ['client', 'phone', '050/051', 'invalid_phone'],
  ['project', 'name', 'ن'.repeat(101), 'too_long:100'],
  ['project', 'location', 'ن'.repeat(151), 'too_long:150'],
  ['project', 'clientId', '', 'choice_required'],
  ['project', 'contractValue', '', 'amount_required'],
  ['project', 'progress', '101', 'invalid_progress'],
  ['project', 'progress', '7.5', 'invalid_progress'],
  ['project', 'progress', '-1', 'invalid_progress'],
  ['payment', 'amount', '0.00', 'zero_amount'],
  ['payment', 'date', '2028-01-11', 'date_too_late'],
  ['category', 'name', ' طباعه ', 'duplicate_category'],
  ['category', 'name', 'ن'.repeat(41), 'too_long:40'],
  ['pin', 'pin', '123', 'invalid_pin'],
  ['pin', 'pin', '1234567', 'invalid_pin'],
  ['pin', 'pin', '12.4', 'invalid_pin'],
  ['pin', 'pinConfirmation', '1235', 'pin_mismatch'],
])('the %s form rejects %s %j as %s', (formName, field, text, expectedCode) => {
  const [issue] = parseForm(formName, {[field]: text}).issues;

  expect([v.getDotPath(issue), issue.message]).toEqual([field, expectedCode]);
});

test('a payment that is not a cheque drops its cheque number', () => {
  const {output} = parseForm('payment', {method: 'cash', chequeNumber: '5521'});

  expect(output.chequeNumber).toBeNull();
});
