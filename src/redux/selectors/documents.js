import {createSelector} from '@reduxjs/toolkit';

import {buildStatement} from '~domain/statement';
import {buildReceipt} from '~formatting/receipt';

import {selectClientAccount} from './accounts';
import {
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
    const project = projectsById.get(payment.projectId);
    const client = clientsById.get(project.clientId);
    return {
      settings,
      receipt: buildReceipt({payment, project, client, currency: settings.currency}),
    };
  },
);

/** The argument is `{clientId, projectId, monthRange}`; without `projectId`, all the projects. */
export const selectStatementDocument = createSelector(
  [
    selectSettings,
    selectToday,
    (state, {clientId}) => selectClientAccount(state, clientId),
    selectArgument,
  ],
  (settings, today, {client, accounts}, {projectId, monthRange}) => {
    const account = accounts.find(({project}) => project.id === projectId);
    return {
      settings,
      today,
      monthRange,
      clientName: client.name,
      projectName: account?.project.name,
      statement: buildStatement(account ? [account] : accounts, monthRange),
    };
  },
);
