import {createSelector} from '@reduxjs/toolkit';

import {indexById} from '~domain/collections';

export const selectLedger = state => state.ledger;
export const selectSettings = state => state.ledger.settings;
export const selectCurrencyCode = state => state.ledger.settings.currency;
export const selectClients = state => state.ledger.clients;
export const selectProjects = state => state.ledger.projects;
export const selectInstalments = state => state.ledger.instalments;
export const selectAdjustments = state => state.ledger.adjustments;
export const selectPayments = state => state.ledger.payments;
export const selectCategories = state => state.ledger.expenseCategories;
export const selectExpenses = state => state.ledger.expenses;

/** The input selector of a parameterized selector. */
export const selectArgument = (_state, argument) => argument;

export const selectClientsById = createSelector([selectClients], indexById);
export const selectProjectsById = createSelector([selectProjects], indexById);
export const selectCategoriesById = createSelector([selectCategories], indexById);

/** `{payment, project, client}`, from the results of `selectProjectsById` and `selectClientsById`. */
export const buildPaymentItem = (payment, projectsById, clientsById) => {
  const project = projectsById.get(payment.projectId);
  return {payment, project, client: clientsById.get(project.clientId)};
};
