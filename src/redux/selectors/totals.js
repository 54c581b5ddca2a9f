import {createSelector} from '@reduxjs/toolkit';

import {getPaymentType} from '~domain/account';
import {mapValues} from '~domain/collections';
import {listRecentMonths} from '~domain/dates';
import {listLatestEntries} from '~domain/latestEntries';
import {groupByMonth, listMonthlyTotals} from '~domain/report';
import {calculateOfficeTotals, countByStatus} from '~domain/totals';

import {selectAccountsByProjectId, selectClientAccountsById} from './accounts';
import {selectCheques, selectDueClientAccounts} from './collections';
import {
  buildPaymentItem,
  selectClientsById,
  selectExpenses,
  selectInstalments,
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

const selectChartMonths = createSelector([selectToday], today =>
  listRecentMonths(today, CHART_MONTH_COUNT),
);

const createChartSelector = selectEntries =>
  createSelector([selectEntries, selectChartMonths], (entries, [firstMonth]) =>
    groupByMonth(entries.filter(entry => entry.date >= firstMonth)),
  );

const selectChartTotals = createSelector(
  [selectChartMonths, createChartSelector(selectPayments), createChartSelector(selectExpenses)],
  listMonthlyTotals,
);

// An opening balance has no date of payment, so it is never among the latest payments.
const selectDatedPayments = createSelector([selectPayments], payments =>
  payments.filter(payment => getPaymentType(payment) !== 'opening'),
);

export const selectLatestPayments = createSelector(
  [selectDatedPayments, selectProjectsById, selectClientsById, selectToday],
  (payments, projectsById, clientsById, today) =>
    listLatestEntries(payments, today, LATEST_ENTRY_COUNT).map(payment =>
      buildPaymentItem(payment, projectsById, clientsById),
    ),
);

export const selectLatestExpenses = createSelector(
  [selectExpenses, selectProjectsById, selectToday],
  (expenses, projectsById, today) =>
    listLatestEntries(expenses, today, LATEST_ENTRY_COUNT).map(expense => ({
      expense,
      project: projectsById.get(expense.projectId),
    })),
);

const selectCollectionCounts = createSelector(
  [selectDueClientAccounts, selectCheques, selectInstalments, selectToday],
  (dueClientAccounts, {pending, bounced}, instalments, today) => ({
    dueClients: dueClientAccounts.length,
    instalments: instalments.length,
    pendingCheques: pending.length,
    maturedCheques: pending.filter(({payment}) => payment.date <= today).length,
    bouncedCheques: bounced.length,
  }),
);

const selectStatusCounts = createSelector([selectProjects], countByStatus);

const selectHasExpenses = state => selectExpenses(state).length > 0;

export const selectDashboard = createSelector(
  [
    selectOfficeTotals,
    selectStatusCounts,
    selectChartTotals,
    selectCollectionCounts,
    selectHasExpenses,
  ],
  (totals, statusCounts, monthlyTotals, collectionCounts, hasExpenses) => ({
    totals,
    statusCounts,
    monthlyTotals,
    collectionCounts,
    hasExpenses,
  }),
);
