import fc from 'fast-check';

import {assertProperty} from '~tests/support/properties';

import {formatAmount, formatPlainAmount, MAX_AMOUNT, parseAmount} from './money';

const amountArbitrary = fc.integer({min: 0, max: MAX_AMOUNT});

test.each([
  ['30000', 3000000],
  ['30,000', 3000000],
  ['19.99', 1999],
  ['80.60', 8060],
  ['١٢٥٠٫٧٥', 125075],
  ['١٬٢٥٠', 125000],
  ['۱۲۵۰', 125000],
  ['12,34', 1234],
  ['1,234', 123400],
  ['1,234.5', 123450],
  ['1.234,56', 123456],
  ['1 250', 125000],
  ['\u200f 500 ', 50000],
  ['.5', 50],
  ['0', 0],
  ['999,999,999.99', 99999999999],
  ['١،٢٥٠', 125000],
  ['1\u202f250,5', 125050],
  ['1.234.567', 123456700],
  ['5.', 500],
  ['1250\r\n', 125000],
  ['007', 700],
  ['١،٥', 150],
  ["1'234'567.5", 123456750],
  ['1 234 567.5', 123456750],
  ['1.234.567,5', 123456750],
  ['١٬٢٣٤٬٥٦٧,٥', 123456750],
  ["1'234'567,5", 123456750],
  ['1 234 567,5', 123456750],
  ['123.456.789', 12345678900],
])('parseAmount reads %j as %i hundredths', (text, expectedAmount) => {
  expect(parseAmount(text)).toEqual({amount: expectedAmount});
});

test.each([
  ['', 'required'],
  [' \u200e', 'required'],
  ['-5', 'negative_amount'],
  ['−٥', 'negative_amount'],
  ['5-', 'negative_amount'],
  ['(500)', 'negative_amount'],
  ['(5)', 'negative_amount'],
  ['12.345', 'too_many_decimals'],
  ['12.500', 'too_many_decimals'],
  ['0,500', 'too_many_decimals'],
  ['1٫234', 'too_many_decimals'],
  ['1234,567', 'too_many_decimals'],
  ['1000000000', 'amount_too_large'],
  ['1,23,4', 'not_a_number'],
  ['1,234,56', 'not_a_number'],
  ['1 234,567', 'too_many_decimals'],
  ['1,234 567', 'not_a_number'],
  ['100\t200', 'not_a_number'],
  ['100\n200', 'not_a_number'],
  ['100\r200', 'not_a_number'],
  ['100  200', 'not_a_number'],
  ['1 25', 'not_a_number'],
  ['1234.567,5', 'not_a_number'],
  ['1.234,5,6', 'not_a_number'],
  ['1234.567.890', 'not_a_number'],
  ['1.234.567.8', 'not_a_number'],
  ['1e5', 'not_a_number'],
  ['abc', 'not_a_number'],
  ['.', 'not_a_number'],
])('parseAmount rejects %j as %s', (text, expectedCode) => {
  expect(parseAmount(text)).toEqual({errorCode: expectedCode});
});

test.each([
  ['125.250', 'KWD', {amount: 12525}],
  ['1,125.500', 'BHD', {amount: 112550}],
  ['125.375', 'KWD', {errorCode: 'too_many_decimals'}],
  ['125.2500', 'KWD', {errorCode: 'too_many_decimals'}],
  ['125.250', 'SAR', {errorCode: 'too_many_decimals'}],
])('parseAmount reads %j in %s as %j', (text, currencyCode, expectedResult) => {
  expect(parseAmount(text, currencyCode)).toEqual(expectedResult);
});

test.each([
  [0, '0'],
  [5, '0.05'],
  [125000, '1,250'],
  [125050, '1,250.50'],
  [-50000, '-500'],
  [-12345678, '-123,456.78'],
  [MAX_AMOUNT, '999,999,999.99'],
])('formatAmount writes %i as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});

test.each([
  ['formatAmount', formatAmount],
  ['formatPlainAmount', formatPlainAmount],
])('parseAmount inverts %s', (_name, format) =>
  assertProperty([amountArbitrary], amount =>
    expect(parseAmount(format(amount))).toEqual({amount}),
  ),
);

test('Arabic-Indic digits and separators give the same amount', () =>
  assertProperty([amountArbitrary], amount => {
    const text = formatAmount(amount).replace(
      /./g,
      character => ({',': '٬', '.': '٫'})[character] ?? '٠١٢٣٤٥٦٧٨٩'[character],
    );
    expect(parseAmount(text)).toEqual({amount});
  }));
