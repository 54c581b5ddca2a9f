import {createSelector} from '@reduxjs/toolkit';

import {mapValues, sortNewestFirst} from '~domain/collections';
import {listRecentMonths} from '~domain/dates';
import {groupByMonth, listMonthlyTotals} from '~domain/report';
import {calculateOfficeTotals, countByStatus} from '~domain/totals';

import {selectAccountsByProjectId, selectClientAccountsById} from './accounts';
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

export const selectTotalsByProjectId = createSelector([selectAccountsByProjectId], accounts =>
  mapValues(accounts, account => account.totals),
);

export const selectOfficeTotals = createSelector([selectClientAccountsById], clientAccounts =>
  calculateOfficeTotals([...clientAccounts.values()].map(({totals}) => totals)),
);

export const selectUncollectedProjects = createSelector(
  [selectProjects, selectTotalsByProjectId],
  (projects, totalsByProjectId) =>
    projects
      .filter(project => totalsByProjectId.get(project.id).due > 0)
      .map(project => ({project, totals: totalsByProjectId.get(project.id)})),
);

const selectChartMonths = createSelector([selectToday], today =>
  listRecentMonths(today, CHART_MONTH_COUNT),
);

const selectLatestPayments = createSelector(
  [selectPayments, selectProjectsById, selectClientsById],
  (payments, projectsById, clientsById) =>
    sortNewestFirst(payments)
      .slice(0, LATEST_ENTRY_COUNT)
      .map(payment => {
        const project = projectsById.get(payment.projectId);
        return {payment, project, client: clientsById.get(project.clientId)};
      }),
);

const selectLatestExpenses = createSelector(
  [selectExpenses, selectProjectsById, selectCategoriesById],
  (expenses, projectsById, categoriesById) =>
    sortNewestFirst(expenses)
      .slice(0, LATEST_ENTRY_COUNT)
      .map(expense => ({
        expense,
        project: projectsById.get(expense.projectId),
        category: categoriesById.get(expense.categoryId),
      })),
);

export const selectDashboard = createSelector(
  [
    selectOfficeTotals,
    createSelector([selectProjects], countByStatus),
    createSelector(
      [
        selectChartMonths,
        createSelector([selectPayments], groupByMonth),
        createSelector([selectExpenses], groupByMonth),
      ],
      listMonthlyTotals,
    ),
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
