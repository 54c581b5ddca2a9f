import fc from 'fast-check';

import {assertProperty} from '~tests/support/properties';

import {MAX_AMOUNT} from './money';
import {
  calculateGrossAmount,
  calculateVatShare,
  getPaymentVatRate,
  getSavedVatRate,
  getVatOverride,
  resolveVatFields,
  suggestVatRate,
} from './vat';

const anyAmount = fc.oneof(
  fc.integer({min: 1, max: MAX_AMOUNT}),
  fc.integer({min: MAX_AMOUNT - 100_000, max: MAX_AMOUNT}),
);
const anyRate = fc.integer({min: 0, max: 100_00});

test.each([
  [34_500_00, 15_00, 4_500_00],
  [MAX_AMOUNT, 15_00, 130_434_782_61],
  [1, 100_00, 1],
  [100_00, 0, 0],
])('the share of %i at rate %i is %i', (amount, rate, expectedShare) => {
  expect(calculateVatShare(amount, rate)).toBe(expectedShare);
});

test('the share equals the one in integer arithmetic', () =>
  assertProperty(
    [anyAmount, anyRate],
    (amount, rate) => {
      const divisor = BigInt(100_00 + rate);
      const expectedShare = (2n * BigInt(amount) * BigInt(rate) + divisor) / (2n * divisor);

      expect(calculateVatShare(amount, rate)).toBe(Number(expectedShare));
    },
    2000,
  ));

test('a gross amount less its share is the net amount that it came from', () =>
  assertProperty([anyAmount, anyRate], (netAmount, rate) => {
    const grossAmount = calculateGrossAmount(netAmount, rate);

    expect(grossAmount - calculateVatShare(grossAmount, rate)).toBe(netAmount);
  }));

test('a form that is saved unchanged keeps any stored share at any rate', () =>
  assertProperty([anyAmount, anyAmount, anyRate], (first, second, currentRate) => {
    const entry = {amount: Math.max(first, second), vatAmount: Math.min(first, second)};
    const rate = getSavedVatRate(entry, currentRate);

    expect(getVatOverride(entry, rate) ?? calculateVatShare(entry.amount, rate)).toBe(
      entry.vatAmount,
    );
  }));

test.each([
  ['an earlier rate', {amount: 1_050_00, vatAmount: 50_00}, 5_00],
  ['a share that the user set', {amount: 41_000_00, vatAmount: 4_500_00}, 15_00],
  ['a share equal to the amount', {amount: 100, vatAmount: 100}, 15_00],
  ['no share', {amount: 100}, 15_00],
  ['a new entry', undefined, 15_00],
  ['a small share that also fits another rate', {amount: 10, vatAmount: 1}, 15_00],
  ['a share at 100 percent', {amount: 200_00, vatAmount: 100_00}, 100_00],
  ['a share above 100 percent', {amount: 300_00, vatAmount: 200_00}, 15_00],
])('getSavedVatRate for %s', (_title, entry, expectedRate) => {
  expect(getSavedVatRate(entry, 15_00)).toBe(expectedRate);
});

test('a new entry has no override', () => {
  expect(getVatOverride(undefined, 15_00)).toBeNull();
});

test.each([
  [null, 15_00, {vatAmount: 15}],
  [7, 15_00, {vatAmount: 7, isVatFixed: true}],
  [0, 15_00, {isVatFixed: true}],
  [0, 0, {}],
  [null, 0, {}],
])('the override %s of 115 at rate %i is stored as %j', (vatOverride, rate, expectedFields) => {
  expect(resolveVatFields(vatOverride, 115, rate)).toEqual(expectedFields);
});

test.each([
  ['VAT on', 15_00, {vatRate: 5_00}, undefined, 5_00],
  ['VAT on and a project without a rate', 15_00, {}, undefined, 0],
  ['VAT on and no project', 15_00, undefined, undefined, 0],
  ['VAT off', 0, {vatRate: 5_00}, undefined, 0],
  ['VAT off and an entry without VAT', 0, {vatRate: 5_00}, {vatAmount: 0}, 0],
  ['VAT off and an entry with VAT', 0, {vatRate: 5_00}, {vatAmount: 1}, 5_00],
])('getPaymentVatRate with %s', (_title, vatRate, project, entry, expectedRate) => {
  expect(getPaymentVatRate({vatRate}, project, entry)).toBe(expectedRate);
});

test.each([
  ['SAR', 15_00],
  ['USD', undefined],
])('the suggested rate for %s is %s', (currencyCode, expectedRate) => {
  expect(suggestVatRate(currencyCode)).toBe(expectedRate);
});
