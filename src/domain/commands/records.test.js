import {
  buildAdjustment,
  buildExpense,
  buildInstalment,
  buildLedger,
  buildPayment,
  buildProject,
  NOW,
} from '~tests/support/factories';

import {deleteRecord, saveExpense, savePayment} from './records';

const CONTEXT = {now: NOW};
const OFFICE_EXPENSE = buildExpense({id: 'rent', projectId: null});
const OTHER_PAYMENT = buildPayment({id: 'payment-2', projectId: 'project-2'});
const LEDGER = buildLedger({
  projects: [buildProject(), buildProject({id: 'project-2'})],
  instalments: [buildInstalment()],
  adjustments: [buildAdjustment()],
  payments: [buildPayment(), OTHER_PAYMENT],
  expenses: [buildExpense(), OFFICE_EXPENSE],
});

const matchErrorCode = errorCode => expect.objectContaining({errorCode});

test("deleting a project deletes its records, and no other project's or the office's", () => {
  expect(deleteRecord(LEDGER, {collection: 'projects', id: 'project-1'})).toEqual({
    ...LEDGER,
    projects: [LEDGER.projects[1]],
    instalments: [],
    adjustments: [],
    payments: [OTHER_PAYMENT],
    expenses: [OFFICE_EXPENSE],
  });
});

test.each([
  ['clients', 'client-1', 'client_has_projects'],
  ['expenseCategories', 'printing', 'category_in_use'],
  ['payments', 'unknown', 'missing_record'],
])('deleting from %s the id %s is refused with %s', (collection, id, errorCode) => {
  expect(() => deleteRecord(LEDGER, {collection, id})).toThrow(matchErrorCode(errorCode));
});

test('an edit changes only its own fields of its own record', () => {
  expect(savePayment(LEDGER, {id: 'payment-1', amount: 5}, CONTEXT).payments).toEqual([
    buildPayment({amount: 5}),
    OTHER_PAYMENT,
  ]);
});

test('a record of an unknown project is refused', () => {
  expect(() => savePayment(LEDGER, buildPayment({projectId: 'unknown'}), CONTEXT)).toThrow(
    matchErrorCode('missing_record'),
  );
});

test.each([
  ['VAT above its amount', {amount: 100, vatAmount: 101}, 'vat_above_amount'],
  ['no method', {method: null}, 'missing_field'],
  ['an opening type and a method', {type: 'opening'}, 'invalid_value'],
  [
    'an opening type and a receipt',
    {type: 'opening', method: null, receiptNumber: 1},
    'invalid_value',
  ],
])('a payment with %s is refused', (_description, fields, errorCode) => {
  expect(() => savePayment(LEDGER, buildPayment(fields), CONTEXT)).toThrow(errorCode);
});

test.each([
  ['no project', {projectId: null}],
  ['VAT', {vatAmount: 1}],
])('a recharged expense with %s is refused', (_description, fields) => {
  expect(() => saveExpense(LEDGER, buildExpense({isRecharged: true, ...fields}), CONTEXT)).toThrow(
    'invalid_recharge',
  );
});

test('an office expense is saved without a project', () => {
  expect(saveExpense(buildLedger(), OFFICE_EXPENSE, CONTEXT).expenses).toEqual([OFFICE_EXPENSE]);
});

test("deleting a payment that shares a project's id deletes nothing else", () => {
  const ledger = {...LEDGER, payments: [buildPayment({id: 'project-1'})]};

  expect(deleteRecord(ledger, {collection: 'payments', id: 'project-1'})).toEqual({
    ...LEDGER,
    payments: [],
  });
});

test.each([[{type: 'payment'}], [{method: 'cheque', chequeStatus: 'cleared'}]])(
  'a payment with the explicit default %j is saved',
  fields => {
    expect(savePayment(LEDGER, buildPayment(fields), CONTEXT).payments[0]).toMatchObject(fields);
  },
);

test('a payment that is all VAT is saved', () => {
  const payment = buildPayment({amount: 100, vatAmount: 100});

  expect(savePayment(LEDGER, payment, CONTEXT).payments[0]).toEqual(payment);
});
