import {renderPaymentRequestHtml} from '~services/documents/paymentRequestHtml';
import {renderReceiptHtml} from '~services/documents/receiptHtml';
import {renderReportHtml} from '~services/documents/reportHtml';
import {renderStatementHtml} from '~services/documents/statementHtml';

import {createExportThunk} from './files';

const RANDOM_SUFFIX_LENGTH = 6;

export const exportReceipt = document => {
  const {isRefund, number} = document.receipt;
  const fileName = `${isRefund ? 'voucher' : 'receipt'}-${number}.pdf`;
  return createExportThunk(exporter => exporter.writePdf(fileName, renderReceiptHtml, document));
};

// A random suffix makes the names of one day unique, since a file name may hold no client's name.
const exportUnnumberedDocument = (prefix, renderHtml, document) =>
  createExportThunk((exporter, _state, {createId}) => {
    const suffix = createId().slice(-RANDOM_SUFFIX_LENGTH);
    return exporter.writePdf(`${prefix}-${document.today}-${suffix}.pdf`, renderHtml, document);
  });

export const exportStatement = document =>
  exportUnnumberedDocument('statement', renderStatementHtml, document);

export const exportPaymentRequest = document =>
  exportUnnumberedDocument('payment-request', renderPaymentRequestHtml, document);

export const exportReport = reportDocument => {
  const {from, to} = reportDocument.monthRange;
  const fileName = from === to ? `report-${from}.pdf` : `report-${from}-to-${to}.pdf`;
  return createExportThunk(exporter =>
    exporter.writePdf(fileName, renderReportHtml, reportDocument),
  );
};
