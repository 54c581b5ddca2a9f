import {
  buildAdjustment,
  buildCategory,
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
} from '~tests/support/factories';

import {findIntegrityIssue} from './integrity';

const RECORD_BUILDERS = [
  ['instalments', buildInstalment],
  ['adjustments', buildAdjustment],
  ['payments', buildPayment],
  ['expenses', buildExpense],
];

describe.each(RECORD_BUILDERS)('in %s', (collection, buildRecord) => {
  const findIssue = records => findIntegrityIssue(buildLedger({[collection]: records}));

  test('a repeated id is reported', () => {
    expect(findIssue([buildRecord(), buildRecord()])).toEqual({
      errorCode: 'duplicate_id',
      path: `${collection}.1.id`,
    });
  });

  test('an unknown project is reported', () => {
    expect(findIssue([buildRecord({projectId: 'unknown'})])).toEqual({
      errorCode: 'unknown_reference',
      path: `${collection}.0.projectId`,
    });
  });

  test('a sum past 2^53 is reported', () => {
    const records = [buildRecord({amount: Number.MAX_SAFE_INTEGER}), buildRecord({id: 'second'})];

    expect(findIssue(records)).toEqual({errorCode: 'total_too_large', path: ''});
  });
});

test('contract values and their changes count as one sum', () => {
  const ledger = buildLedger({
    projects: [buildProject({contractValue: Number.MAX_SAFE_INTEGER})],
    adjustments: [buildAdjustment()],
  });

  expect(findIntegrityIssue(ledger).errorCode).toBe('total_too_large');
});

test('an expense may have no project', () => {
  expect(
    findIntegrityIssue(buildLedger({expenses: [buildExpense({projectId: null})]})),
  ).toBeUndefined();
});

test('a payment must have a project', () => {
  expect(
    findIntegrityIssue(buildLedger({payments: [buildPayment({projectId: null})]})).errorCode,
  ).toBe('unknown_reference');
});

test.each([
  ['payment', 'duplicate_receipt_number'],
  ['refund', undefined],
])("a %s with another payment's receipt number gives %s", (type, expectedCode) => {
  const payments = [
    buildPayment({receiptNumber: 1}),
    buildPayment({id: 'second', type, receiptNumber: 1}),
  ];

  expect(findIntegrityIssue(buildLedger({payments}))?.errorCode).toBe(expectedCode);
});

test('category names are compared after search normalization', () => {
  const expenseCategories = [buildCategory(), buildCategory({id: 'second', name: 'طباعه'})];

  expect(findIntegrityIssue(buildLedger({expenseCategories})).errorCode).toBe('duplicate_category');
});
