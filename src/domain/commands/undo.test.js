import fc from 'fast-check';

import {buildExpense, buildLedger, buildPayment} from '~tests/support/factories';
import {assertProperty} from '~tests/support/properties';

import {findRemovedRecords, restoreRecords} from './undo';

test('restoreRecords inverts the removal of any payments', () =>
  assertProperty([fc.array(fc.boolean())], keepFlags => {
    const payments = keepFlags.map((_, index) => buildPayment({id: `payment-${index}`}));
    const ledger = buildLedger({payments});
    const nextLedger = {...ledger, payments: payments.filter((_, index) => keepFlags[index])};

    const removedRecords = findRemovedRecords(ledger, nextLedger);

    expect(restoreRecords(nextLedger, {removedRecords})).toEqual(ledger);
  }));

describe.each([
  ['payments', buildPayment()],
  ['expenses', buildExpense()],
])('restoreRecords into %s', (collection, record) => {
  const removedRecords = [{collection, index: 0, record}];

  test('rejects an id that is already in use', () => {
    const ledger = buildLedger({[collection]: [record]});

    expect(() => restoreRecords(ledger, {removedRecords})).toThrow('duplicate_id');
  });

  test('rejects an entry whose project is missing', () => {
    const ledger = buildLedger({projects: []});

    expect(() => restoreRecords(ledger, {removedRecords})).toThrow('unknown_reference');
  });
});

test('restoreRecords rejects a receipt number that another payment has', () => {
  const ledger = buildLedger({payments: [buildPayment({id: 'payment-2', receiptNumber: 1})]});
  const record = buildPayment({receiptNumber: 1});
  const removedRecords = [{collection: 'payments', index: 0, record}];

  expect(() => restoreRecords(ledger, {removedRecords})).toThrow('duplicate_receipt_number');
});
