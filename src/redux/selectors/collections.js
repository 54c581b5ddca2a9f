import {createSelector} from '@reduxjs/toolkit';

import {getPaymentType} from '~domain/account';
import {groupBy, sortNewestFirst, sortOldestFirst, sumField} from '~domain/collections';
import {listDueCharges} from '~domain/dues';
import {
  countDaysLate,
  findLastPaymentDate,
  groupByExpectedMonth,
  listUpcomingCharges,
} from '~domain/receivables';

import {selectClientAccount, selectClientAccountsById} from './accounts';
import {buildPaymentItem, selectClientsById, selectPayments, selectProjectsById} from './records';
import {selectToday} from './session';

/**
 * @typedef {object} ClientDues What a client is asked for today.
 * @property {object} client
 * @property {object} totals
 * @property {{charge: object, project: object}[]} lines Their open amounts add up to `totals.due`.
 * @property {number} daysLate
 * @property {?string} lastPaymentDate
 */

/** @returns {ClientDues} */
const buildClientDues = ({client, accounts, totals}, projectsById, today) => {
  const charges = listDueCharges(accounts, totals.credit, today);
  return {
    client,
    totals,
    lines: charges.map(charge => ({charge, project: projectsById.get(charge.projectId)})),
    daysLate: countDaysLate(charges, today),
    lastPaymentDate: findLastPaymentDate(accounts, today),
  };
};

export const selectClientDues = createSelector(
  [selectClientAccount, selectProjectsById, selectToday],
  (clientAccount, projectsById, today) =>
    clientAccount && buildClientDues(clientAccount, projectsById, today),
);

export const selectDueClientAccounts = createSelector([selectClientAccountsById], clientAccounts =>
  [...clientAccounts.values()].filter(({totals}) => totals.due > 0),
);

/** The `ClientDues` of everyone who owes: the longest overdue first, then the largest amount. */
export const selectDueList = createSelector(
  [selectDueClientAccounts, selectProjectsById, selectToday],
  (clientAccounts, projectsById, today) =>
    clientAccounts
      .map(clientAccount => buildClientDues(clientAccount, projectsById, today))
      .sort(
        (first, second) => second.daysLate - first.daysLate || second.totals.due - first.totals.due,
      ),
);

/** `pending` is oldest first and `bounced` newest first, as `{payment, project, client}` items. */
export const selectCheques = createSelector(
  [selectPayments, selectProjectsById, selectClientsById],
  (payments, projectsById, clientsById) => {
    const paymentsByType = groupBy(payments, getPaymentType);
    const buildItem = payment => buildPaymentItem(payment, projectsById, clientsById);
    return {
      pending: sortOldestFirst(paymentsByType.get('pending_cheque') ?? []).map(buildItem),
      bounced: sortNewestFirst(paymentsByType.get('bounced_cheque') ?? []).map(buildItem),
    };
  },
);

/** Each item of `months` is a `charge` or a pending cheque's `payment`, with its date and amount. */
export const selectUpcoming = createSelector(
  [selectClientAccountsById, selectCheques, selectProjectsById, selectToday],
  (clientAccounts, cheques, projectsById, today) => {
    const chargeItems = [...clientAccounts.values()].flatMap(clientAccount =>
      listUpcomingCharges(clientAccount, today).map(charge => ({
        charge,
        project: projectsById.get(charge.projectId),
        client: clientAccount.client,
        date: charge.date,
        amount: charge.openAmount,
      })),
    );
    const chequeItems = cheques.pending.map(item => ({
      ...item,
      date: item.payment.date,
      amount: item.payment.amount,
    }));
    const items = [...chargeItems, ...chequeItems];
    return {
      months: groupByExpectedMonth(items, today),
      itemCount: items.length,
      total: sumField(items, 'amount'),
    };
  },
);
