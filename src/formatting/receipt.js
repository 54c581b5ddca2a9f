import {getPaymentType} from '~domain/account';
import {formatAmountInWords} from '~domain/amountInWords';
import {ar} from '~translations/ar';

import {formatDate} from './dates';
import {formatReceiptNumber} from './numbers';
import {getPaymentStrings} from './payments';

const NOTICES_BY_TYPE = {
  pending_cheque: {tone: 'info', message: ar.receipt.pendingNotice},
  bounced_cheque: {tone: 'danger', message: ar.receipt.bouncedNotice},
};

/** The content of a payment's receipt or a refund's voucher, shared by its preview and its PDF. */
export const buildReceipt = ({payment, project, client, currency}) => {
  const type = getPaymentType(payment);
  const isRefund = type === 'refund';
  const {party, disclaimer} = isRefund ? ar.receipt.refund : ar.receipt.payment;
  const {chequeNumber, receivedDate} = payment.method === 'cheque' ? payment : {};
  return {
    isRefund,
    title: getPaymentStrings(payment).receipt.title,
    number: formatReceiptNumber(payment.receiptNumber),
    date: formatDate(receivedDate ?? payment.date),
    amount: payment.amount,
    amountInWords: formatAmountInWords(payment.amount, currency),
    notice: NOTICES_BY_TYPE[type],
    details: [
      {label: party, value: client.name},
      {label: ar.fields.projectId, value: project.name},
      {label: ar.fields.method, value: ar.paymentMethods[payment.method]},
      {label: ar.fields.chequeNumber, value: chequeNumber},
      {label: ar.cheques.date, value: receivedDate && formatDate(payment.date)},
      {label: ar.receipt.purpose, value: payment.note},
    ].filter(detail => detail.value),
    disclaimer,
  };
};
