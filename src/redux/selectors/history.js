import {createSelector} from '@reduxjs/toolkit';

import {isOfficeExpense} from '~domain/account';
import {createEntryIndex, searchEntries} from '~domain/entrySearch';
import {
  buildHistory,
  calculateRunningTotals,
  filterRows,
  listExpenseRows,
  listFigureRows,
  listPaymentRows,
} from '~domain/history';
import {listCategoryTotals} from '~domain/report';
import {listExpenseTexts, listPaymentTexts} from '~formatting/history';

import {
  selectArgument,
  selectCategoriesById,
  selectClientsById,
  selectCurrencyCode,
  selectExpenses,
  selectPayments,
  selectProjectsById,
} from './records';
import {selectReportEntries} from './reports';

const listOwnerNames = (entry, projectsById, clientsById) => {
  const project = projectsById.get(entry.projectId);
  return project ? [project.name, clientsById.get(project.clientId).name] : [];
};

const selectPaymentRows = createSelector([selectPayments], listPaymentRows);
const selectExpenseRows = createSelector([selectExpenses], listExpenseRows);

const selectPaymentIndex = createSelector(
  [selectPaymentRows, selectProjectsById, selectClientsById],
  (rows, projectsById, clientsById) =>
    createEntryIndex(rows, payment =>
      listOwnerNames(payment, projectsById, clientsById).concat(listPaymentTexts(payment)),
    ),
);

const selectExpenseIndex = createSelector(
  [selectExpenseRows, selectProjectsById, selectClientsById, selectCategoriesById],
  (rows, projectsById, clientsById, categoriesById) =>
    createEntryIndex(rows, expense =>
      listOwnerNames(expense, projectsById, clientsById).concat(
        listExpenseTexts(expense, categoriesById.get(expense.categoryId)),
      ),
    ),
);

/** Builds a selector of `(state, filters, query)`, which needs the index only for a query. */
const createMatchSelector = (selectRows, selectIndex) => {
  const selectSearchedRows = createSelector(
    [selectIndex, selectArgument, selectCurrencyCode],
    searchEntries,
  );
  return createSelector(
    [
      (state, _filters, query) => (query ? selectSearchedRows(state, query) : selectRows(state)),
      selectArgument,
    ],
    filterRows,
  );
};

export const selectPaymentHistory = createSelector(
  [createMatchSelector(selectPaymentRows, selectPaymentIndex)],
  buildHistory,
);

export const selectExpenseHistory = createSelector(
  [createMatchSelector(selectExpenseRows, selectExpenseIndex)],
  rows => ({
    ...buildHistory(rows),
    runningTotals: calculateRunningTotals(rows),
    categoryTotals: listCategoryTotals(rows.map(row => row.entry)),
  }),
);

/** The entries behind a figure of a report. The argument is `{monthRange, figure, projectId?}`. */
export const selectFigureHistory = createSelector(
  [(state, {monthRange}) => selectReportEntries(state, monthRange), selectArgument],
  ({payments, expenses}, {figure, projectId}) => {
    const isInScope = entry => !projectId || entry.projectId === projectId;
    const entries = {payments: payments.filter(isInScope), expenses: expenses.filter(isInScope)};
    return buildHistory(listFigureRows(entries, figure));
  },
);

export const selectHasOfficeExpenses = createSelector([selectExpenses], expenses =>
  expenses.some(isOfficeExpense),
);
