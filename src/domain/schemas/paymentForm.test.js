import {buildPayment} from '~tests/support/factories';
import {createFormParser} from '~tests/support/formSchemas';

import {createPaymentFormSchema, createRefundFormSchema} from './paymentForm';

const TODAY = '2027-01-10';
const CHEQUE_INPUT = {
  amount: '115',
  projectId: 'project-1',
  method: 'cheque',
  chequeNumber: '',
  chequeStatus: null,
  date: TODAY,
  receivedDate: TODAY,
  vatOverride: null,
  note: '',
};

const createParser = editedPayment =>
  createFormParser(
    createPaymentFormSchema({today: TODAY, getVatRate: () => 15_00, editedPayment}),
    CHEQUE_INPUT,
  );
const {readForm, readIssue} = createParser();

test.each([
  ['chequeNumber', ' ٠٠٥٥٢١ ', '005521'],
  ['date', '2028-01-10', '2028-01-10'],
])('reads %s %j as %j', (field, text, expectedValue) => {
  expect(readForm({[field]: text})[field]).toBe(expectedValue);
});

test.each([
  ['amount', '0.00', 'zero_amount'],
  ['date', '2028-01-11', 'date_too_late'],
  ['vatOverride', 115_01, 'vat_above_amount'],
])('rejects %s %j as %s', (field, value, expectedCode) => {
  expect(readIssue({[field]: value})).toEqual([field, expectedCode]);
});

test('rejects a cheque received after today', () => {
  expect(readIssue({date: '2027-03-01', receivedDate: '2027-01-11'})).toEqual([
    'receivedDate',
    'received_after_today',
  ]);
});

test('a payment that is not a cheque drops every cheque field', () => {
  const fields = readForm({
    method: 'cash',
    chequeNumber: '5521',
    chequeStatus: 'pending',
    date: '2027-03-01',
  });

  expect(fields).toMatchObject({
    chequeNumber: null,
    chequeStatus: undefined,
    receivedDate: undefined,
  });
});

test('a post-dated cheque keeps its day of receipt after its own date has passed', () => {
  const dates = {date: '2027-01-01', receivedDate: '2026-12-01'};
  const parser = createParser(buildPayment({method: 'cheque', ...dates}));

  expect(parser.readForm(dates).receivedDate).toBe('2026-12-01');
});

test('a cheque dated today stores its VAT, and neither a status nor a day of receipt', () => {
  expect(readForm()).toEqual({
    amount: 115_00,
    vatAmount: 15_00,
    projectId: 'project-1',
    method: 'cheque',
    chequeNumber: null,
    date: TODAY,
    note: null,
  });
});

test('a post-dated cheque is stored as pending, with its day of receipt', () => {
  expect(readForm({date: '2027-03-01'})).toMatchObject({
    chequeStatus: 'pending',
    receivedDate: TODAY,
  });
});

describe('a refund', () => {
  const parser = createFormParser(
    createRefundFormSchema({today: TODAY, getVatRate: () => 15_00, paidAmount: 115_00}),
    CHEQUE_INPUT,
  );

  test('may return all that was paid', () => {
    expect(parser.readForm()).toMatchObject({type: 'refund', amount: 115_00, vatAmount: 15_00});
  });

  test('above what was paid is rejected', () => {
    expect(parser.readIssue({amount: '115.01'})).toEqual(['amount', 'refund_above_paid']);
  });
});
