import fc from 'fast-check';

import {sumField} from '~domain/collections';
import {listMonths} from '~domain/periods';
import {
  buildExpense,
  buildLedger,
  buildPayment,
  buildProject,
  buildState,
} from '~tests/support/factories';
import {readQuarter} from '~tests/support/fixtures';
import {assertProperty} from '~tests/support/properties';

import {selectExpenseHistory, selectFigureHistory, selectPaymentHistory} from './history';
import {selectReport, selectReportDocument} from './reports';
import {selectOfficeTotals} from './totals';

const PROJECT_IDS = ['a', 'b', 'c'];
const MONTHS = listMonths({from: '2026-10', to: '2027-03'});
const PAYMENT_KINDS = [
  {},
  {type: 'refund'},
  {type: 'opening', method: null},
  ...['cleared', 'pending', 'bounced'].map(chequeStatus => ({method: 'cheque', chequeStatus})),
];

const monthArbitrary = fc.constantFrom(...MONTHS);

const entryArbitrary = fc
  .tuple(
    fc.uuid(),
    monthArbitrary,
    fc.constantFrom('01', '28'),
    fc.integer({min: 1, max: 99_999_999_999}),
    fc.constantFrom(0, 0.13, 1),
  )
  .map(([id, month, day, amount, vatShare]) => ({
    id,
    date: `${month}-${day}`,
    amount,
    vatAmount: Math.round(amount * vatShare),
  }));

const paymentArbitrary = fc
  .tuple(entryArbitrary, fc.constantFrom(...PROJECT_IDS), fc.constantFrom(...PAYMENT_KINDS))
  .map(([entry, projectId, kind]) => buildPayment({...entry, projectId, ...kind}));

const expenseArbitrary = fc
  .tuple(
    entryArbitrary,
    fc.constantFrom(null, ...PROJECT_IDS),
    fc.constantFrom('printing', 'transport'),
  )
  .map(([entry, projectId, categoryId]) => buildExpense({...entry, projectId, categoryId}));

const stateArbitrary = fc
  .record({payments: fc.array(paymentArbitrary), expenses: fc.array(expenseArbitrary)})
  .map(entries =>
    buildState(buildLedger({projects: PROJECT_IDS.map(id => buildProject({id})), ...entries})),
  );

const periodArbitrary = fc
  .tuple(monthArbitrary, monthArbitrary)
  .map(months => months.sort())
  .map(([from, to]) => ({from, to}));

const assertForAnyPeriod = predicate =>
  assertProperty([stateArbitrary, periodArbitrary], predicate);

test('selectReport gives the figures of the worked quarter', () => {
  const {ledger, expected} = readQuarter();

  expect(selectReport(buildState(ledger), expected.monthRange)).toEqual(expected.report);
});

test('a project whose only entry is a bounced cheque is not ranked', () => {
  const state = buildState(readQuarter().ledger);

  const {projects} = selectReportDocument(state, {from: '2026-11', to: '2026-11'});

  expect(projects).toMatchObject([{id: 'staged', amount: -10_000_00}]);
});

test('the reports of the months add up to the period', () =>
  assertForAnyPeriod((state, monthRange) => {
    const reports = listMonths(monthRange).map(month =>
      selectReport(state, {from: month, to: month}),
    );

    Object.entries(selectReport(state, monthRange)).forEach(([field, amount]) =>
      expect(sumField(reports, field)).toBe(amount),
    );
  }));

test('the monthly totals add up to the period', () =>
  assertForAnyPeriod((state, monthRange) => {
    const {report, monthlyTotals} = selectReportDocument(state, monthRange);

    expect(sumField(monthlyTotals, 'collected')).toBe(report.collected);
    expect(sumField(monthlyTotals, 'expenses')).toBe(
      report.projectExpenses + report.officeExpenses,
    );
  }));

test("the projects' nets, less office expenses without their VAT, add up to the net", () =>
  assertForAnyPeriod((state, monthRange) => {
    const {report, projects, officeReport} = selectReportDocument(state, monthRange);

    expect(sumField(projects, 'amount') - report.officeExpenses + officeReport.inputVat).toBe(
      report.net,
    );
  }));

test('the categories add up to all the expenses', () =>
  assertForAnyPeriod((state, monthRange) => {
    const {report, categories} = selectReportDocument(state, monthRange);

    expect(sumField(categories, 'amount')).toBe(report.projectExpenses + report.officeExpenses);
  }));

describe('the total of a history', () => {
  test("equals each of the report's figures", () =>
    assertForAnyPeriod((state, monthRange) => {
      const getFigureTotal = figure => selectFigureHistory(state, {monthRange, figure}).total;

      expect({
        collected: selectPaymentHistory(state, {monthRange}).total,
        projectExpenses: selectExpenseHistory(state, {monthRange, scope: 'projects'}).total,
        officeExpenses: selectExpenseHistory(state, {monthRange, scope: 'office'}).total,
        outputVat: getFigureTotal('outputVat'),
        inputVat: getFigureTotal('inputVat'),
        net: getFigureTotal('net'),
      }).toEqual(selectReport(state, monthRange));
    }));

  test("equals each project's net", () =>
    assertForAnyPeriod((state, monthRange) =>
      selectReportDocument(state, monthRange).projects.forEach(({id, amount}) =>
        expect(selectFigureHistory(state, {monthRange, figure: 'net', projectId: id}).total).toBe(
          amount,
        ),
      ),
    ));

  test("equals the office's paid total, with no filter", () =>
    assertProperty([stateArbitrary], state =>
      expect(selectPaymentHistory(state, {}).total).toBe(selectOfficeTotals(state).paid),
    ));
});
