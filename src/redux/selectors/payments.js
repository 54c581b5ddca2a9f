import {createSelector} from '@reduxjs/toolkit';

import {PAYMENT_METHODS} from '~domain/ledger';
import {listPaymentSuggestions} from '~domain/paymentSuggestions';

import {selectClientAccount, selectDueCharges, selectSettledCharges} from './accounts';
import {selectArgument, selectPayments, selectProjectsById} from './records';

/** The method of the payment that was received last. */
export const selectLastPaymentMethod = state =>
  selectPayments(state).findLast(({type}) => (type ?? 'payment') === 'payment')?.method ??
  PAYMENT_METHODS[0];

/** The project of the client's oldest due charge, or else the one that was added last. */
export const selectPayableProjectId = (state, clientId) =>
  selectDueCharges(state, clientId)[0]?.projectId ??
  selectClientAccount(state, clientId)?.accounts.at(-1)?.project.id;

const selectOwnerDueCharges = (state, projectId) =>
  selectDueCharges(state, selectProjectsById(state).get(projectId)?.clientId);

export const selectPaymentSuggestions = createSelector(
  [selectSettledCharges, selectOwnerDueCharges, selectArgument],
  (settledCharges, dueCharges, projectId) =>
    listPaymentSuggestions(
      settledCharges,
      dueCharges.filter(charge => charge.projectId === projectId),
    ),
);
