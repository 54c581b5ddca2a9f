import {buildLedger, buildPayment, NOW} from '~tests/support/factories';

import {MAX_RECEIPT_NUMBER} from '../receiptSeries';
import {issueReceipt} from './receipts';

const LEDGER = buildLedger({
  settings: {lastReceiptNumber: 10, lastRefundNumber: 3},
  payments: [buildPayment(), buildPayment({id: 'refund', type: 'refund'})],
});

const issueNumber = (ledger, id, deviceCounters = {}) =>
  issueReceipt(ledger, {id, deviceCounters}, {now: NOW});

test('a payment takes the next receipt number', () => {
  expect(issueNumber(LEDGER, 'payment-1')).toMatchObject({
    payments: [{receiptNumber: 11}, {}],
    settings: {lastReceiptNumber: 11, lastRefundNumber: 3},
  });
});

test('a refund takes the next number of its own series', () => {
  expect(issueNumber(LEDGER, 'refund')).toMatchObject({
    payments: [{}, {receiptNumber: 4}],
    settings: {lastReceiptNumber: 10, lastRefundNumber: 4},
  });
});

test('a payment keeps the number that it has', () => {
  const ledger = issueNumber(LEDGER, 'payment-1');

  expect(issueNumber(ledger, 'payment-1')).toBe(ledger);
});

test.each([
  [9, 11],
  [20, 21],
  [MAX_RECEIPT_NUMBER - 1, MAX_RECEIPT_NUMBER],
])('a device counter at %i gives the number %i', (lastReceiptNumber, expectedNumber) => {
  expect(issueNumber(LEDGER, 'payment-1', {lastReceiptNumber}).payments[0].receiptNumber).toBe(
    expectedNumber,
  );
});

test('a receipt is refused after the last number', () => {
  expect(() => issueNumber(LEDGER, 'payment-1', {lastReceiptNumber: MAX_RECEIPT_NUMBER})).toThrow(
    expect.objectContaining({errorCode: 'receipt_numbers_exhausted'}),
  );
});
