import {buildExpense, buildPayment} from '~tests/support/factories';

import {
  calculateNetVat,
  calculateOfficeReport,
  groupByMonth,
  listCategoryTotals,
  listMonthlyTotals,
  listProjectReports,
} from './report';

test('the net VAT is negative when the input VAT exceeds the output VAT', () => {
  expect(calculateNetVat({outputVat: 30, inputVat: 45})).toBe(-15);
});

test('listProjectReports puts the highest net first', () => {
  const payments = [
    buildPayment({projectId: 'middle', amount: 50}),
    buildPayment({projectId: 'highest', amount: 90}),
  ];
  const expenses = [buildExpense({projectId: 'lowest', amount: 20})];

  expect(listProjectReports({payments, expenses})).toMatchObject([
    {projectId: 'highest', report: {net: 90}},
    {projectId: 'middle', report: {net: 50}},
    {projectId: 'lowest', report: {net: -20}},
  ]);
});

test('listProjectReports leaves out office expenses', () => {
  const expenses = [buildExpense({projectId: null})];

  expect(listProjectReports({payments: [], expenses})).toEqual([]);
});

test("the office's report holds only the expenses without a project", () => {
  const expenses = [buildExpense({projectId: null, amount: 115, vatAmount: 15}), buildExpense()];

  expect(calculateOfficeReport(expenses)).toEqual({
    collected: 0,
    projectExpenses: 0,
    officeExpenses: 115,
    outputVat: 0,
    inputVat: 15,
    net: -100,
  });
});

test('listCategoryTotals sums each category, the highest first', () => {
  const expenses = [
    buildExpense({categoryId: 'printing', amount: 50}),
    buildExpense({categoryId: 'transport', amount: 30}),
    buildExpense({categoryId: 'transport', amount: 40}),
  ];

  expect(listCategoryTotals(expenses)).toEqual([
    {categoryId: 'transport', total: 70},
    {categoryId: 'printing', total: 50},
  ]);
});

test('listMonthlyTotals sums each month, and gives 0 for one without entries', () => {
  const paymentsByMonth = groupByMonth([
    buildPayment({amount: 90, date: '2027-01-01'}),
    buildPayment({amount: 20, date: '2027-01-31', type: 'refund'}),
  ]);
  const expensesByMonth = groupByMonth([buildExpense({amount: 30, date: '2026-12-31'})]);

  expect(listMonthlyTotals(['2026-12', '2027-01'], paymentsByMonth, expensesByMonth)).toEqual([
    {month: '2026-12', collected: 0, expenses: 30},
    {month: '2027-01', collected: 70, expenses: 0},
  ]);
});
