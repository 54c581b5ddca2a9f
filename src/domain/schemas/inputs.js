import * as v from 'valibot';

import {getMaxEntryDate} from '../dates';
import {parseAmount} from '../money';
import {hasVisibleCharacter} from '../text';
import {dateSchema, referenceNumberSchema} from './fields';

// An input schema converts typed text, then applies the record's own field rules.

const PHONE_PATTERN = /^\(?\+?[\d ().‐‑–-]*\d[\d ().‐‑–-]*$/;

export const createAmountInputSchema = amountSchema =>
  v.pipe(
    v.string(),
    v.rawTransform(({dataset, addIssue, NEVER}) => {
      const {amount, errorCode} = parseAmount(dataset.value);
      if (errorCode) {
        addIssue({message: errorCode === 'required' ? 'amount_required' : errorCode});
        return NEVER;
      }
      return amount;
    }),
    amountSchema,
  );

/** Stricter than a record's own rule, under which the names in released files must stay valid. */
export const createNameInputSchema = nameSchema =>
  v.pipe(nameSchema, v.check(hasVisibleCharacter, 'required'));

export const createDateInputSchema = today =>
  v.pipe(dateSchema, v.maxValue(getMaxEntryDate(today), 'date_too_late'));

export const phoneInputSchema = v.pipe(
  referenceNumberSchema,
  v.check(phone => phone === null || PHONE_PATTERN.test(phone), 'invalid_phone'),
);
