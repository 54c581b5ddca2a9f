import {buildExpense, buildPayment} from '~tests/support/factories';

import {
  buildHistory,
  calculateRunningTotals,
  filterRows,
  listExpenseRows,
  listFigureRows,
  listPaymentRows,
} from './history';

const PAYMENTS = [
  buildPayment({id: 'opening', type: 'opening', method: null, amount: 500, date: '2027-01-20'}),
  buildPayment({id: 'cash', amount: 115, vatAmount: 15, date: '2027-01-05'}),
  buildPayment({id: 'refund', type: 'refund', amount: 30, date: '2027-01-09'}),
  buildPayment({id: 'cheque', method: 'cheque', chequeStatus: 'pending', date: '2026-12-01'}),
];
const EXPENSES = [
  buildExpense({id: 'plans', amount: 46, vatAmount: 6, date: '2027-01-07'}),
  buildExpense({id: 'fuel', projectId: null, categoryId: 'transport', amount: 20}),
];

const listAmounts = rows => rows.map(({id, amount}) => [id, amount]);

test('payment rows run newest first with their effect on paid, and the opening balance is last', () => {
  expect(listAmounts(listPaymentRows(PAYMENTS))).toEqual([
    ['payment:refund', -30],
    ['payment:cash', 115],
    ['payment:cheque', 0],
    ['payment:opening', 500],
  ]);
});

test('a history sums each month, and the opening balance apart', () => {
  const {totalsByMonth, total} = buildHistory(listPaymentRows(PAYMENTS));

  expect([Object.fromEntries(totalsByMonth), total]).toEqual([
    {'2027-01': 85, '2026-12': 0, null: 500},
    585,
  ]);
});

test('the rows of the net run newest first, with their amounts less VAT', () => {
  expect(listAmounts(listFigureRows({payments: PAYMENTS, expenses: EXPENSES}, 'net'))).toEqual([
    ['payment:refund', -30],
    ['expense:plans', -40],
    ['expense:fuel', -20],
    ['payment:cash', 100],
  ]);
});

test.each([
  ['outputVat', [15]],
  ['inputVat', [6]],
  ['netVat', [-6, 15]],
  ['refundableVat', [6, -15]],
])('the rows of %s have the amounts %j', (figure, expectedAmounts) => {
  const rows = listFigureRows({payments: PAYMENTS, expenses: EXPENSES}, figure);

  expect(rows.map(row => row.amount)).toEqual(expectedAmounts);
});

test.each([
  [{}, ['expense:plans', 'expense:fuel']],
  [{projectId: 'project-1'}, ['expense:plans']],
  [{scope: 'projects'}, ['expense:plans']],
  [{scope: 'office'}, ['expense:fuel']],
  [{categoryId: 'transport'}, ['expense:fuel']],
])('the expense filter %j keeps %j', (filters, expectedIds) => {
  expect(filterRows(listExpenseRows(EXPENSES), filters).map(row => row.id)).toEqual(expectedIds);
});

test.each([
  [{method: 'cheque'}, ['payment:cheque']],
  [{monthRange: {from: '2027-01', to: '2027-01'}}, ['payment:refund', 'payment:cash']],
])('the payment filter %j keeps %j', (filters, expectedIds) => {
  expect(filterRows(listPaymentRows(PAYMENTS), filters).map(row => row.id)).toEqual(expectedIds);
});

test('a running total sums its row and the older ones', () => {
  expect(calculateRunningTotals([{amount: -30}, {amount: 100}, {amount: 5}])).toEqual([75, 105, 5]);
});
