import {formatAmountInWords} from '~domain/amountInWords';
import {ar} from '~translations/ar';

import {formatDate} from './dates';
import {formatReceiptNumber} from './numbers';

/** The content of a receipt voucher, shared by its preview and its PDF. */
export const buildReceipt = ({payment, project, client, currency}) => ({
  number: formatReceiptNumber(payment.receiptNumber),
  date: formatDate(payment.date),
  amount: payment.amount,
  amountInWords: formatAmountInWords(payment.amount, currency),
  details: [
    {label: ar.receipt.payer, value: client.name},
    {label: ar.fields.projectId, value: project.name},
    {label: ar.fields.method, value: ar.paymentMethods[payment.method]},
    {label: ar.fields.chequeNumber, value: payment.method === 'cheque' && payment.chequeNumber},
    {label: ar.receipt.purpose, value: payment.note},
  ].filter(detail => detail.value),
});
