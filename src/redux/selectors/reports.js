import {createSelector} from '@reduxjs/toolkit';

import {getEnclosingPeriod, getPreviousPeriod, listMonths} from '~domain/periods';
import {
  calculateOfficeReport,
  calculateReport,
  filterReportEntries,
  groupByMonth,
  listCategoryTotals,
  listMonthlyTotals,
  listProjectReports,
} from '~domain/report';

import {
  selectArgument,
  selectCategoriesById,
  selectClientsById,
  selectExpenses,
  selectPayments,
  selectProjectsById,
  selectSettings,
} from './records';
import {selectToday} from './session';

// The argument of these selectors is a `monthRange`.

export const selectReportEntries = createSelector(
  [selectPayments, selectExpenses, selectArgument],
  filterReportEntries,
);

export const selectReport = createSelector([selectReportEntries], ({payments, expenses}) =>
  calculateReport(payments, expenses),
);

const selectPreviousPeriod = createSelector([selectArgument], getPreviousPeriod);

/** Each `{id, name, clientName, amount, report}`, where `amount` is the net; the highest first. */
export const selectProjectRanking = createSelector(
  [selectReportEntries, selectProjectsById, selectClientsById],
  (entries, projectsById, clientsById) =>
    listProjectReports(entries).map(({projectId, report}) => {
      const {id, name, clientId} = projectsById.get(projectId);
      return {id, name, clientName: clientsById.get(clientId).name, amount: report.net, report};
    }),
);

/** Each `{id, name, category, amount}`, the highest first. */
export const selectCategoryRanking = createSelector(
  [selectReportEntries, selectCategoriesById],
  ({expenses}, categoriesById) =>
    listCategoryTotals(expenses).map(({categoryId, total}) => {
      const category = categoriesById.get(categoryId);
      return {id: categoryId, name: category.name, category, amount: total};
    }),
);

const selectMonthlyTotals = createSelector(
  [selectReportEntries, selectArgument],
  ({payments, expenses}, monthRange) =>
    listMonthlyTotals(listMonths(monthRange), groupByMonth(payments), groupByMonth(expenses)),
);

/** Everything that the Reports screen and its PDF show. */
export const selectReportDocument = createSelector(
  [
    selectSettings,
    selectToday,
    selectArgument,
    selectReportEntries,
    selectReport,
    selectPreviousPeriod,
    (state, monthRange) => selectReport(state, selectPreviousPeriod(state, monthRange)),
    selectProjectRanking,
    selectCategoryRanking,
    selectMonthlyTotals,
  ],
  (
    settings,
    today,
    monthRange,
    {payments, expenses},
    report,
    previousPeriod,
    previousReport,
    projects,
    categories,
    monthlyTotals,
  ) => ({
    settings,
    today,
    monthRange,
    isEmpty: payments.length + expenses.length === 0,
    hasVat: settings.vatRate > 0 || report.outputVat !== 0 || report.inputVat !== 0,
    report,
    officeReport: calculateOfficeReport(expenses),
    previous: {monthRange: previousPeriod, net: previousReport.net},
    projects,
    categories,
    monthlyTotals,
  }),
);

/** The months from the first reported entry to the last one, and to today. */
export const selectLedgerPeriod = state => {
  const {payments, expenses} = selectReportEntries(state, undefined);
  return getEnclosingPeriod([...payments, ...expenses], selectToday(state));
};
