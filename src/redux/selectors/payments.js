import {createSelector} from '@reduxjs/toolkit';

import {getPaymentType} from '~domain/account';
import {PAYMENT_METHODS} from '~domain/ledger';
import {listPaymentSuggestions} from '~domain/paymentSuggestions';
import {getPaymentVatRate} from '~domain/vat';

import {
  selectAccount,
  selectClientAccount,
  selectDueCharges,
  selectProjectDueCharges,
  selectSettledCharges,
} from './accounts';
import {selectPayments, selectProjectsById, selectSettings} from './records';

/** The method of the payment that was received last. */
export const selectLastPaymentMethod = state =>
  selectPayments(state).findLast(({type}) => (type ?? 'payment') === 'payment')?.method ??
  PAYMENT_METHODS[0];

/** The project of the client's oldest due charge, or else the one that was added last. */
export const selectPayableProjectId = (state, clientId) =>
  selectDueCharges(state, clientId)[0]?.projectId ??
  selectClientAccount(state, clientId)?.accounts.at(-1)?.project.id;

export const selectPaymentSuggestions = createSelector(
  [selectAccount, selectSettledCharges, selectProjectDueCharges, selectSettings],
  (account, settledCharges, dueCharges, settings) =>
    listPaymentSuggestions({
      account,
      settledCharges,
      dueCharges,
      vatRate: getPaymentVatRate(settings, account?.project),
    }),
);

/** Counts the numbered receipts and refund vouchers of a project, a client or the whole office. */
export const selectIssuedCounts = (state, {projectId, clientId}) => {
  const projectsById = selectProjectsById(state);
  const issuedPayments = selectPayments(state).filter(
    payment =>
      payment.receiptNumber &&
      (!projectId || payment.projectId === projectId) &&
      (!clientId || projectsById.get(payment.projectId).clientId === clientId),
  );
  const voucherCount = issuedPayments.filter(
    payment => getPaymentType(payment) === 'refund',
  ).length;
  return {receiptCount: issuedPayments.length - voucherCount, voucherCount};
};
