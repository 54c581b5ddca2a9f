import {createSelector} from '@reduxjs/toolkit';

import {buildStatement} from '~domain/statement';
import {buildReceipt} from '~formatting/receipt';

import {selectClientProjects} from './clients';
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
    selectClientsById,
    (state, {clientId}) => selectClientProjects(state, clientId),
    selectPayments,
    selectArgument,
  ],
  (settings, today, clientsById, clientProjects, payments, {clientId, projectId, monthRange}) => {
    const project = clientProjects.find(({id}) => id === projectId);
    return {
      settings,
      today,
      monthRange,
      clientName: clientsById.get(clientId).name,
      projectName: project?.name,
      statement: buildStatement(project ? [project] : clientProjects, payments, monthRange),
    };
  },
);
