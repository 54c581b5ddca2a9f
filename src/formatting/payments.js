import {ar} from '~translations/ar';
import {isolateNumber} from '~translations/bidi';

import {formatReceiptNumber} from './numbers';
import {formatList} from './text';

export const formatPaymentMethod = ({method, chequeNumber}) =>
  method === 'cheque' && chequeNumber
    ? ar.payments.chequeWithNumber(isolateNumber(chequeNumber))
    : ar.paymentMethods[method];

/** How a payment was made, after its type when it is not an ordinary one. */
export const formatPaymentTitle = payment => {
  if (payment.type === 'opening') {
    return ar.entryTypes.opening;
  }
  return formatList(
    payment.type === 'refund' && ar.entryTypes.refund,
    formatPaymentMethod(payment),
  );
};

/** The wording of a payment or a refund, whose `receipt` is a voucher. */
export const getPaymentStrings = ({type}) => (type === 'refund' ? ar.refunds : ar.payments);

/** Names the payment's receipt, or the refund's voucher, once it has been issued. */
export const formatReceiptReference = payment =>
  payment.receiptNumber &&
  getPaymentStrings(payment).receipt.reference(formatReceiptNumber(payment.receiptNumber));

/** The undo message for a change of `cheque` to its `chequeStatus`. */
export const formatChequeStatusChange = (cheque, formatMoney) =>
  ar.cheques.statusChanged[cheque.chequeStatus ?? 'cleared'](
    `${formatPaymentMethod(cheque)} ${ar.cheques.ofAmount(formatMoney(cheque.amount))}`,
  );
