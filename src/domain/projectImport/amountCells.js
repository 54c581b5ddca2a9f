import {hasThreeDecimals, MAX_AMOUNT, parseAmount} from '../money';
import {cleanNumericText} from '../text';
import {getCellText, isBlankCell} from './cells';
import {findCurrencyCodes} from './currencyLabels';

// Captures the text before the number, the number, and the text after it. In a label such as
// "ر.س." the periods belong to the label.
const LABELLED_NUMBER_PATTERN =
  /^'?((?:[^\p{Nd}.,٫()−–-]\.?)*)(.*?)((?:\p{L}|\p{Sc}|\u20c1)\P{Nd}*)?$/su;

// Each captures an amount to two decimals, and its third decimal. A comma before fewer than seven
// digits is more likely a misplaced thousands separator, as in "1200,000".
const COMPUTED_AMOUNT_PATTERNS = [/^(.*\d[.٫]\d\d)(\d)\d*$/, /^(.*\d,\d\d)(\d)\d{4,}$/];
const PERIOD_GROUPED_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

const checkRange = amount => {
  if (amount < 0) {
    return {errorCode: 'negative_amount'};
  }
  return amount > MAX_AMOUNT ? {errorCode: 'amount_too_large'} : {value: Math.abs(amount)};
};

/** A spreadsheet keeps 15 significant digits, so it shows 1.005 as 1.01, unlike `toFixed`. */
const roundToHundredths = number => Math.round(Number((number * 100).toPrecision(15)));

/** "120.000" may be 120 or 120,000, except in a currency that is written with three decimals. */
const isAmbiguous = (text, currencyCode) =>
  PERIOD_GROUPED_PATTERN.test(text) && !hasThreeDecimals(currencyCode);

const roundComputedAmount = (text, currencyCode) => {
  const match = COMPUTED_AMOUNT_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  if (!match || isAmbiguous(text, currencyCode)) {
    return {errorCode: 'ambiguous_amount'};
  }
  const {amount, errorCode} = parseAmount(match[1]);
  return errorCode ? {errorCode} : checkRange(amount + (Number(match[2]) >= 5 ? 1 : 0));
};

const checkLabel = (label, currencyCode) => {
  const codes = findCurrencyCodes(label);
  if (codes.length === 0) {
    return 'not_a_number';
  }
  return currencyCode && !codes.includes(currencyCode) ? 'other_currency' : undefined;
};

/** Reads hundredths; a blank is 0. With a `currencyCode`, another currency's label is refused. */
export const readAmountCell = (cell, currencyCode) => {
  if (isBlankCell(cell)) {
    return {value: 0};
  }
  if (typeof cell === 'number') {
    return checkRange(roundToHundredths(cell));
  }
  const [, prefix, numberText, suffix = ''] = LABELLED_NUMBER_PATTERN.exec(getCellText(cell));
  const label = (prefix + suffix).trim();
  const labelErrorCode = label && checkLabel(label, currencyCode);
  if (labelErrorCode) {
    return {errorCode: labelErrorCode};
  }
  const {amount, errorCode} = isBlankCell(numberText) ? {amount: 0} : parseAmount(numberText);
  if (errorCode === 'too_many_decimals') {
    return roundComputedAmount(cleanNumericText(numberText), currencyCode);
  }
  return errorCode ? {errorCode} : {value: amount};
};
