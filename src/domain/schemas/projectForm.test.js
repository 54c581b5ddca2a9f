import {createFormParser} from '~tests/support/formSchemas';

import {createProjectFormSchema} from './projectForm';

const TODAY = '2027-01-10';

const {readForm, readIssue} = createFormParser(createProjectFormSchema(TODAY), {
  name: 'فيلا',
  clientId: 'c',
  contractValue: '1',
  startDate: TODAY,
  location: '',
  progress: '0',
  status: 'active',
  notes: '',
});

test.each([
  ['contractValue', '0', 0],
  ['progress', '٧٥٪', 75],
  ['progress', ' 100 % ', 100],
  ['openingAmount', ' ', 0],
  ['openingAmount', '١٢٬٥٠٠', 12_500_00],
  ['vatRate', '0', 0],
  ['vatRate', '7.5%', 7_50],
])('reads %s %j as %j', (field, text, expectedValue) => {
  expect(readForm({[field]: text})[field]).toBe(expectedValue);
});

test.each([
  ['name', 'ن'.repeat(101), 'too_long:100'],
  ['name', 'ـــ', 'required'],
  ['location', 'ن'.repeat(151), 'too_long:150'],
  ['clientId', '', 'choice_required'],
  ['contractValue', '', 'amount_required'],
  ['progress', '', 'invalid_progress'],
  ['progress', '101', 'invalid_progress'],
  ['progress', '7.5', 'invalid_progress'],
  ['progress', '-1', 'invalid_progress'],
  ['openingAmount', '-5', 'negative_amount'],
  ['vatRate', '', 'invalid_vat_rate'],
  ['vatRate', '101', 'invalid_vat_rate'],
])('rejects %s %j as %s', (field, text, expectedCode) => {
  expect(readIssue({[field]: text})).toEqual([field, expectedCode]);
});
