import {MAX_AMOUNT, parseAmount} from '../money';
import {getNumericText, isBlankCell} from './cells';
import {findCurrencyCodes} from './currencyLabels';

// Captures the text before the number, the number, and the text after it. In a label such as
// "ر.س." the periods belong to the label.
const LABELLED_NUMBER_PATTERN = /^((?:[^\d.,٫()−–-]\.?)*)(.*?)((?:\p{L}|\p{Sc}|\u20c1)\D*)?$/u;

// More than two decimals, except "12.345" and "12,345", whose separator may group thousands.
const COMPUTED_AMOUNT_PATTERN = /^(?![1-9]\d{0,2}[.,]\d{3}$)(.*\d[.,٫]\d\d)(\d)\d*$/;

const checkRange = amount => {
  if (amount < 0) {
    return {errorCode: 'negative_amount'};
  }
  return amount > MAX_AMOUNT ? {errorCode: 'amount_too_large'} : {value: Math.abs(amount)};
};

/** A spreadsheet keeps 15 significant digits, so it shows 1.005 as 1.01, unlike `toFixed`. */
const roundToHundredths = number => Math.round(Number((number * 100).toPrecision(15)));

const parseNumberText = text => {
  const {amount, errorCode} = parseAmount(text);
  if (!errorCode) {
    return {value: amount};
  }
  const [, twoDecimals, thirdDecimal] = COMPUTED_AMOUNT_PATTERN.exec(text) ?? [];
  if (errorCode !== 'too_many_decimals' || !twoDecimals) {
    return {errorCode};
  }
  const truncated = parseAmount(twoDecimals);
  return truncated.errorCode
    ? {errorCode: truncated.errorCode}
    : checkRange(truncated.amount + (Number(thirdDecimal) >= 5 ? 1 : 0));
};

/** Reads hundredths; a blank is 0. With a `currencyCode`, another currency's label is refused. */
export const readAmountCell = (cell, currencyCode) => {
  if (isBlankCell(cell)) {
    return {value: 0};
  }
  if (typeof cell === 'number') {
    return checkRange(roundToHundredths(cell));
  }
  const [, prefix, numberText, suffix = ''] = LABELLED_NUMBER_PATTERN.exec(getNumericText(cell));
  const label = (prefix + suffix).trim();
  if (label !== '') {
    const codes = findCurrencyCodes(label);
    if (codes.length === 0) {
      return {errorCode: 'not_a_number'};
    }
    if (currencyCode && !codes.includes(currencyCode)) {
      return {errorCode: 'other_currency'};
    }
  }
  return isBlankCell(numberText) ? {value: 0} : parseNumberText(numberText.trim());
};
