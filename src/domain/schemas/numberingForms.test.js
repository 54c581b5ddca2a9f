import {buildLedger, buildPayment} from '~tests/support/factories';
import {createFormParser} from '~tests/support/formSchemas';

import {createNumberingFormSchema, createRestoreFormSchema} from './numberingForms';

const LEDGER = buildLedger({
  settings: {lastReceiptNumber: 20},
  payments: [buildPayment({receiptNumber: 10})],
});
const VALID_INPUT = {nextReceiptNumber: '٢١', nextRefundNumber: '1'};

describe('the numbering form', () => {
  const {readForm, readIssue} = createFormParser(createNumberingFormSchema(LEDGER), VALID_INPUT);

  test.each([
    ['١١', 11],
    ['999999999', 999_999_999],
  ])('reads %j as %i', (nextReceiptNumber, expectedNumber) => {
    expect(readForm({nextReceiptNumber}).nextReceiptNumber).toBe(expectedNumber);
  });

  test.each([
    ['10', 'receipt_number_too_low:11'],
    ['1000000000', 'receipt_number_too_high'],
    ['12.5', 'invalid_receipt_number'],
  ])('rejects %j as %s', (nextReceiptNumber, expectedCode) => {
    expect(readIssue({nextReceiptNumber})).toEqual(['nextReceiptNumber', expectedCode]);
  });
});

test("a restore rejects a number that the backup's counter has reached", () => {
  const {readIssue} = createFormParser(createRestoreFormSchema(LEDGER), VALID_INPUT);

  expect(readIssue({nextReceiptNumber: '20'})).toEqual([
    'nextReceiptNumber',
    'receipt_number_too_low:21',
  ]);
});
