import {updateSettings} from './commands/settings';
import {findHighestCounters, mapCounters, RECEIPT_COUNTERS} from './receiptSeries';

// The ledger stores each series' last number, and a form shows the number after it.

export const NEXT_NUMBER_FIELDS = {
  lastReceiptNumber: 'nextReceiptNumber',
  lastRefundNumber: 'nextRefundNumber',
};

/** Raises each counter to the highest number in `ledger`, or to the one in `counters`. */
export const raiseCounters = (ledger, counters) =>
  updateSettings(ledger, findHighestCounters(ledger, counters));

/** The initial text of the next-number fields. There are none without `ledger`. */
export const getNextNumberValues = ledger =>
  ledger &&
  Object.fromEntries(
    RECEIPT_COUNTERS.map(counter => [
      NEXT_NUMBER_FIELDS[counter],
      String(ledger.settings[counter] + 1),
    ]),
  );

export const applyNextNumbers = (ledger, values) =>
  updateSettings(
    ledger,
    mapCounters(counter => values[NEXT_NUMBER_FIELDS[counter]] - 1),
  );

export const lowersCounter = (ledger, values) =>
  RECEIPT_COUNTERS.some(counter => values[NEXT_NUMBER_FIELDS[counter]] <= ledger.settings[counter]);
