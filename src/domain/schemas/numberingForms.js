import * as v from 'valibot';

import {NEXT_NUMBER_FIELDS} from '../receiptCounters';
import {findHighestHeldNumber, MAX_RECEIPT_NUMBER, RECEIPT_COUNTERS} from '../receiptSeries';
import {cleanNumericText} from '../text';

// After the series' last number, the only valid value is the one past it.
const createNextNumberSchema = minNumber =>
  v.pipe(
    v.string(),
    v.transform(cleanNumericText),
    v.regex(/^\d+$/, 'invalid_receipt_number'),
    v.transform(Number),
    v.minValue(minNumber, `receipt_number_too_low:${minNumber}`),
    v.maxValue(Math.max(MAX_RECEIPT_NUMBER, minNumber), 'receipt_number_too_high'),
  );

const createNextNumbersSchema = getLastNumber =>
  v.object(
    Object.fromEntries(
      RECEIPT_COUNTERS.map(counter => [
        NEXT_NUMBER_FIELDS[counter],
        createNextNumberSchema(getLastNumber(counter) + 1),
      ]),
    ),
  );

/** A restore can only raise the counters. */
export const createRestoreFormSchema = backup =>
  createNextNumbersSchema(counter => backup.settings[counter]);

/** Settings can also correct a mistyped counter, down to the numbers that payments hold. */
export const createNumberingFormSchema = ledger =>
  createNextNumbersSchema(counter => findHighestHeldNumber(ledger, counter));
