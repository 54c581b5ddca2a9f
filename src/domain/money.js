import {getCurrency} from '~translations/currencies';

import {cleanNumericText, cleanText} from './text';

/** 999,999,999.99 in hundredths. Every amount in the app is an integer count of hundredths. */
export const MAX_AMOUNT = 99_999_999_999;

const NEGATIVE_PATTERN = /^[-−–] ?[\d.,٫]|\d ?[-−–]$|^\(.*\d.*\)$/;

// What separates two pasted cells or lines, where one number would have at most a single space.
const VALUE_SEPARATOR = /[\t\n]|\s\s/;

// Each pattern captures the whole part and the fraction; the first match wins. A number groups its
// thousands with one separator throughout. A lone comma before 3 digits groups thousands. A lone
// period never does, so "12.345" has 3 decimals.
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:(?:[,٬]\d{3})+|(?:'\d{3})+|(?: \d{3})+))(?:[.٫](\d*))?$/, // 1,234.56
  /^([1-9]\d{0,2}(?:(?:\.\d{3})+|(?:٬\d{3})+|(?:'\d{3})+|(?: \d{3})+))[,٫](\d*)$/, // 1.234,56
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})()$/, // 1.234.567
  /^(\d*)(?:[.,٫](\d*))?$/, // 1234.56 and 1234,56
];

/** A currency of 1,000 subunits is written with 3 decimals. False without a `currencyCode`. */
export const hasThreeDecimals = currencyCode =>
  Boolean(currencyCode) && getCurrency(currencyCode).subunitsPerUnit === 1000;

/** Amounts are hundredths, so only a third decimal of 0 can be dropped. */
const trimFraction = (fraction, currencyCode) =>
  hasThreeDecimals(currencyCode) ? fraction.replace(/^(\d\d)0$/, '$1') : fraction;

/** Returns `{amount}` in hundredths, or `{errorCode}`. Zero is valid; `currencyCode` is optional. */
export const parseAmount = (text, currencyCode) => {
  const numericText = cleanNumericText(text).replace(/،/g, ',');
  if (numericText === '') {
    return {errorCode: 'required'};
  }
  if (NEGATIVE_PATTERN.test(numericText)) {
    return {errorCode: 'negative_amount'};
  }
  const pattern = AMOUNT_PATTERNS.find(candidate => candidate.test(numericText));
  if (!pattern || !/\d/.test(numericText) || VALUE_SEPARATOR.test(cleanText(text))) {
    return {errorCode: 'not_a_number'};
  }
  const [, wholePart, typedFraction = ''] = pattern.exec(numericText);
  const fraction = trimFraction(typedFraction, currencyCode);
  if (fraction.length > 2) {
    return {errorCode: 'too_many_decimals'};
  }
  const amount = Number(wholePart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return amount > MAX_AMOUNT ? {errorCode: 'amount_too_large'} : {amount};
};

export const splitAmount = amount => {
  const hundredths = Math.abs(amount) % 100;
  return {units: (Math.abs(amount) - hundredths) / 100, hundredths};
};

/** Formats 125050 as "1250.50" and 125000 as "1250". */
export const formatPlainAmount = amount => {
  const {units, hundredths} = splitAmount(amount);
  const fraction = hundredths === 0 ? '' : `.${String(hundredths).padStart(2, '0')}`;
  return `${amount < 0 ? '-' : ''}${units}${fraction}`;
};

/** Formats 125050 as "1,250.50" and 125000 as "1,250". */
export const formatAmount = amount => formatPlainAmount(amount).replace(/\B(?=(\d{3})+\b)/g, ',');
