/** The settings that hold the last number of each series: receipts, and refund vouchers. */
export const RECEIPT_COUNTERS = ['lastReceiptNumber', 'lastRefundNumber'];

export const MAX_RECEIPT_NUMBER = 999_999_999;

export const getReceiptCounter = payment =>
  payment.type === 'refund' ? 'lastRefundNumber' : 'lastReceiptNumber';

/** Builds `{lastReceiptNumber, lastRefundNumber}` from `getValue(counter)`. */
export const mapCounters = getValue =>
  Object.fromEntries(RECEIPT_COUNTERS.map(counter => [counter, getValue(counter)]));

/** The highest number of the series `counter` that a payment holds, or 0. */
export const findHighestHeldNumber = (ledger, counter) =>
  ledger.payments
    .filter(payment => getReceiptCounter(payment) === counter)
    .reduce((highestNumber, payment) => Math.max(highestNumber, payment.receiptNumber ?? 0), 0);

/** For each series, the highest number in `ledger`'s settings, its payments and `counters`. */
export const findHighestCounters = (ledger, counters) =>
  mapCounters(counter =>
    Math.max(
      ledger.settings[counter] ?? 0,
      findHighestHeldNumber(ledger, counter),
      counters[counter],
    ),
  );
