import {ar} from '~translations/ar';
import {isolateNumber} from '~translations/bidi';

import {formatReceiptNumber} from './numbers';

export const formatPaymentMethod = ({method, chequeNumber}) =>
  method === 'cheque' && chequeNumber
    ? ar.payments.chequeWithNumber(isolateNumber(chequeNumber))
    : ar.paymentMethods[method];

export const formatReceiptReference = ({receiptNumber}) =>
  receiptNumber && ar.receipt.reference(formatReceiptNumber(receiptNumber));
