import {createSelector} from '@reduxjs/toolkit';

import {findLatestEntries} from '~domain/collections';
import {listRecentMonths} from '~domain/dates';
import {
  calculateProjectTotals,
  combineProjectTotals,
  countByStatus,
  indexEntries,
  listMonthlyTotals,
} from '~domain/totals';

import {
  selectCategoriesById,
  selectClientsById,
  selectExpenses,
  selectPayments,
  selectProjects,
  selectProjectsById,
} from './records';
import {selectToday} from './session';

const CHART_MONTH_COUNT = 12;
const LATEST_ENTRY_COUNT = 5;

export const selectPaymentIndex = createSelector([selectPayments], indexEntries);
export const selectExpenseIndex = createSelector([selectExpenses], indexEntries);

export const selectTotalsByProjectId = createSelector(
  [selectProjects, selectPaymentIndex, selectExpenseIndex],
  (projects, paymentIndex, expenseIndex) =>
    new Map(
      projects.map(project => [
        project.id,
        calculateProjectTotals(project, paymentIndex, expenseIndex),
      ]),
    ),
);

const selectOfficeTotals = createSelector([selectTotalsByProjectId], totalsByProjectId =>
  combineProjectTotals([...totalsByProjectId.values()]),
);

export const selectUncollectedProjects = createSelector(
  [selectProjects, selectTotalsByProjectId],
  (projects, totalsByProjectId) =>
    projects
      .filter(project => totalsByProjectId.get(project.id).uncollected > 0)
      .map(project => ({project, totals: totalsByProjectId.get(project.id)})),
);

const selectChartMonths = createSelector([selectToday], today =>
  listRecentMonths(today, CHART_MONTH_COUNT),
);

const selectLatestPayments = createSelector(
  [selectPayments, selectProjectsById, selectClientsById],
  (payments, projectsById, clientsById) =>
    findLatestEntries(payments, LATEST_ENTRY_COUNT).map(payment => {
      const project = projectsById.get(payment.projectId);
      return {payment, project, client: clientsById.get(project.clientId)};
    }),
);

const selectLatestExpenses = createSelector(
  [selectExpenses, selectProjectsById, selectCategoriesById],
  (expenses, projectsById, categoriesById) =>
    findLatestEntries(expenses, LATEST_ENTRY_COUNT).map(expense => ({
      expense,
      project: projectsById.get(expense.projectId),
      category: categoriesById.get(expense.categoryId),
    })),
);

export const selectDashboard = createSelector(
  [
    selectOfficeTotals,
    createSelector([selectProjects], countByStatus),
    createSelector([selectChartMonths, selectPaymentIndex, selectExpenseIndex], listMonthlyTotals),
    selectUncollectedProjects,
    selectLatestPayments,
    selectLatestExpenses,
  ],
  (totals, statusCounts, monthlyTotals, uncollectedProjects, latestPayments, latestExpenses) => ({
    totals,
    statusCounts,
    monthlyTotals,
    uncollectedCount: uncollectedProjects.length,
    latestPayments,
    latestExpenses,
  }),
);
