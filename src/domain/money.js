import {cleanNumericText} from './text';

/** 999,999,999.99 in hundredths. Every amount in the app is an integer count of hundredths. */
export const MAX_AMOUNT = 99_999_999_999;

const NEGATIVE_PATTERN = /^[-−–] ?[\d.,٫]|\d ?[-−–]$|^\(.*\d.*\)$/;

// Each pattern captures the whole part and the fraction; the first match wins. A lone comma
// before 3 digits groups thousands. A lone period never does, so "12.345" has 3 decimals.
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:[,٬' ]\d{3})+)(?:[.٫](\d*))?$/, // 1,234.56
  /^([1-9]\d{0,2}(?:[.٬' ]\d{3})+)[,٫](\d*)$/, // 1.234,56
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})()$/, // 1.234.567
  /^(\d*)(?:[.,٫](\d*))?$/, // 1234.56 and 1234,56
];

/** Returns `{amount}` in hundredths, or `{errorCode}`. Zero is valid. */
export const parseAmount = text => {
  const numericText = cleanNumericText(text).replace(/،/g, ',');
  if (numericText === '') {
    return {errorCode: 'required'};
  }
  if (NEGATIVE_PATTERN.test(numericText)) {
    return {errorCode: 'negative_amount'};
  }
  const pattern = AMOUNT_PATTERNS.find(candidate => candidate.test(numericText));
  if (!pattern || !/\d/.test(numericText)) {
    return {errorCode: 'not_a_number'};
  }
  const [, wholePart, fraction = ''] = pattern.exec(numericText);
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
