import {createSelector} from '@reduxjs/toolkit';

import {getAdjustmentType, getExpenseType, getPaymentType} from '~domain/account';
import {groupBy, mapValues} from '~domain/collections';
import {listDueCharges, settleCharges} from '~domain/dues';
import {buildAccount, calculateClientTotals, groupByProject, indexEntries} from '~domain/totals';

import {
  selectAdjustments,
  selectArgument,
  selectClientsById,
  selectExpenses,
  selectInstalments,
  selectPayments,
  selectProjectsById,
} from './records';
import {selectToday} from './session';

// One index per collection, so that a write rebuilds only the one that it changed.
const createIndexSelector = (selectRecords, getType) =>
  createSelector([selectRecords], records => indexEntries(records, getType));

/** Maps each project's id to its `Account`. */
export const selectAccountsByProjectId = createSelector(
  [
    selectProjectsById,
    selectToday,
    createSelector([selectInstalments], groupByProject),
    createIndexSelector(selectAdjustments, getAdjustmentType),
    createIndexSelector(selectPayments, getPaymentType),
    createIndexSelector(selectExpenses, getExpenseType),
  ],
  (projectsById, today, instalments, adjustments, payments, expenses) => {
    const indexes = {instalments, adjustments, payments, expenses};
    return mapValues(projectsById, project => buildAccount(project, indexes, today));
  },
);

export const selectAccount = (state, projectId) => selectAccountsByProjectId(state).get(projectId);

/** The project's charges, as `settleCharges` lists them. */
export const selectSettledCharges = createSelector(
  [selectAccount, selectToday],
  (account, today) => (account ? settleCharges(account, today) : []),
);

/** Maps each client's id to `{client, accounts, totals}`. */
export const selectClientAccountsById = createSelector(
  [selectClientsById, selectAccountsByProjectId],
  (clientsById, accountsByProjectId) => {
    const accountsByClientId = groupBy(
      [...accountsByProjectId.values()],
      account => account.project.clientId,
    );
    return mapValues(clientsById, client => {
      const accounts = accountsByClientId.get(client.id) ?? [];
      return {client, accounts, totals: calculateClientTotals(accounts.map(({totals}) => totals))};
    });
  },
);

export const selectClientAccount = (state, clientId) =>
  selectClientAccountsById(state).get(clientId);

/** The charges that add up to the client's `due`, as `listDueCharges` lists them. */
export const selectDueCharges = createSelector(
  [selectClientAccount, selectToday],
  (clientAccount, today) =>
    clientAccount ? listDueCharges(clientAccount.accounts, clientAccount.totals.credit, today) : [],
);

/** The project's part of `selectDueCharges` for its client, so it is after the client's credit. */
export const selectProjectDueCharges = createSelector(
  [
    (state, projectId) =>
      selectDueCharges(state, selectProjectsById(state).get(projectId)?.clientId),
    selectArgument,
  ],
  (charges, projectId) => charges.filter(charge => charge.projectId === projectId),
);
