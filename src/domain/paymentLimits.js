import {getPaymentType, sumEntries} from './account';

/** The account's payment figures without `editedPayment`, which may belong to another project. */
export const calculateTotalsBeforePayment = ({project, totals}, editedPayment) => {
  const ownPayments = editedPayment?.projectId === project.id ? [editedPayment] : [];
  const {paid, pendingCheques} = sumEntries(ownPayments, getPaymentType);
  return {
    paid: totals.paid - paid,
    remaining: totals.remaining + paid,
    pendingCheques: totals.pendingCheques - pendingCheques,
  };
};
