/** The settings that hold the last number of each series: receipts, and refund vouchers. */
export const RECEIPT_COUNTERS = ['lastReceiptNumber', 'lastRefundNumber'];

export const getReceiptCounter = payment =>
  payment.type === 'refund' ? 'lastRefundNumber' : 'lastReceiptNumber';

/** The highest number of the series `counter` that `ledger` has counted or holds on a payment. */
export const findLastReceiptNumber = (ledger, counter) =>
  ledger.payments
    .filter(payment => getReceiptCounter(payment) === counter)
    .reduce(
      (lastNumber, payment) => Math.max(lastNumber, payment.receiptNumber ?? 0),
      ledger.settings[counter] ?? 0,
    );
