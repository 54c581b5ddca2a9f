// Each selector returns undefined once its payment, client or project has been deleted.

import {createSelector} from '@reduxjs/toolkit';

import {sumField} from '~domain/collections';
import {buildStatement} from '~domain/statement';
import {buildPaymentRequest} from '~formatting/paymentRequest';
import {buildReceipt} from '~formatting/receipt';

import {selectClientAccount, selectDueCharges} from './accounts';
import {selectClientDues} from './collections';
import {
  buildPaymentItem,
  selectArgument,
  selectClientsById,
  selectPayments,
  selectProjectsById,
  selectSettings,
} from './records';
import {selectToday} from './session';

export const selectReceiptDocument = createSelector(
  [selectSettings, selectPayments, selectProjectsById, selectClientsById, selectArgument],
  (settings, payments, projectsById, clientsById, paymentId) => {
    const payment = payments.find(({id}) => id === paymentId);
    if (!payment?.receiptNumber) {
      return undefined;
    }
    const paymentItem = buildPaymentItem(payment, projectsById, clientsById);
    return {settings, receipt: buildReceipt({...paymentItem, currency: settings.currency})};
  },
);

/**
 * The argument is `{clientId, projectId, monthRange}`; without `projectId`, all the projects.
 * `projectName` is set when there is only one. `due` is today's, after the client's credit.
 */
export const selectStatementDocument = createSelector(
  [
    selectSettings,
    selectToday,
    (state, {clientId}) => selectClientAccount(state, clientId),
    (state, {clientId}) => selectDueCharges(state, clientId),
    selectArgument,
  ],
  (settings, today, clientAccount, dueCharges, {projectId, monthRange}) => {
    const isInScope = id => !projectId || id === projectId;
    const accounts = clientAccount?.accounts.filter(({project}) => isInScope(project.id));
    if (!accounts || (projectId && accounts.length === 0)) {
      return undefined;
    }
    const charges = dueCharges.filter(charge => isInScope(charge.projectId));
    return {
      settings,
      today,
      monthRange,
      clientName: clientAccount.client.name,
      projectName: accounts.length === 1 ? accounts[0].project.name : undefined,
      statement: buildStatement(accounts, monthRange, today),
      due: sumField(charges, 'openAmount'),
    };
  },
);

export const selectPaymentRequestDocument = createSelector(
  [selectSettings, selectToday, selectClientDues],
  (settings, today, dues) =>
    dues && {
      settings,
      today,
      clientName: dues.client.name,
      request: buildPaymentRequest(dues, settings.currency),
    },
);
