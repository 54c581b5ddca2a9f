import * as v from 'valibot';

import {DATE_PATTERN, isRealDate, isRealTimestamp, toUtcTimestamp} from '../dates';
import {MAX_AMOUNT} from '../money';
import {cleanLine, cleanNumericText, cleanText} from '../text';

// Each validation message is an error code, which the translations turn into a sentence.
// A code with a limit carries it after a colon: "too_long:80".

const NON_BLANK_CHARACTER = /[^\s\u200c\u200d]/;

// A code point takes at most two UTF-16 units, so longer text is refused without a scan.
const isWithinLength = (text, maxLength) =>
  text.length <= maxLength || (text.length <= maxLength * 2 && [...text].length <= maxLength);

export const createTextSchema = (maxLength, cleanValue = cleanText) =>
  v.pipe(
    v.string('invalid_value'),
    v.transform(cleanValue),
    v.check(text => isWithinLength(text, maxLength), `too_long:${maxLength}`),
  );

export const createNameSchema = maxLength =>
  v.pipe(createTextSchema(maxLength, cleanLine), v.regex(NON_BLANK_CHARACTER, 'required'));

/** Absent and blank text both become null. */
export const createOptionalTextSchema = (maxLength, cleanValue) =>
  v.nullish(
    v.pipe(
      createTextSchema(maxLength, cleanValue),
      v.transform(text => text || null),
    ),
    null,
  );

export const referenceNumberSchema = createOptionalTextSchema(30, cleanNumericText);

export const idSchema = v.pipe(v.string('invalid_value'), v.nonEmpty('choice_required'));

export const dateSchema = v.pipe(
  v.string('invalid_date_format'),
  v.regex(DATE_PATTERN, 'invalid_date_format'),
  v.check(isRealDate, 'invalid_date'),
);

export const timestampSchema = v.pipe(
  v.string('invalid_timestamp'),
  v.check(isRealTimestamp, 'invalid_timestamp'),
  v.transform(toUtcTimestamp),
);

export const amountSchema = v.pipe(
  v.number('invalid_value'),
  v.integer('fractional_amount'),
  v.minValue(0, 'negative_amount'),
  v.maxValue(MAX_AMOUNT, 'amount_too_large'),
);

export const positiveAmountSchema = v.pipe(amountSchema, v.minValue(1, 'zero_amount'));

export const createIntegerSchema = (minValue, maxValue, errorCode) =>
  v.pipe(
    v.number(errorCode),
    v.integer(errorCode),
    v.minValue(minValue, errorCode),
    v.maxValue(maxValue, errorCode),
  );
