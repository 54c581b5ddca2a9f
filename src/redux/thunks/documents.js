import {renderPaymentRequestHtml} from '~services/documents/paymentRequestHtml';
import {renderReceiptHtml} from '~services/documents/receiptHtml';
import {renderStatementHtml} from '~services/documents/statementHtml';

import {createExportThunk} from './files';

const RANDOM_SUFFIX_LENGTH = 6;

export const exportReceipt = document => {
  const {isRefund, number} = document.receipt;
  const fileName = `${isRefund ? 'voucher' : 'receipt'}-${number}.pdf`;
  return createExportThunk(exporter => exporter.writePdf(fileName, renderReceiptHtml, document));
};

// A random suffix tells a day's documents apart, since a file name may hold no client's name.
const exportUnnumbered = (prefix, renderHtml, document) =>
  createExportThunk((exporter, _state, {createId}) => {
    const suffix = createId().slice(-RANDOM_SUFFIX_LENGTH);
    return exporter.writePdf(`${prefix}-${document.today}-${suffix}.pdf`, renderHtml, document);
  });

export const exportStatement = document =>
  exportUnnumbered('statement', renderStatementHtml, document);

export const exportPaymentRequest = document =>
  exportUnnumbered('payment-request', renderPaymentRequestHtml, document);
