// Amounts are hundredths and a rate is hundredths of a percent. The largest product below is
// 10^15, a safe integer, and each quotient is too far from a half for its rounding error to matter.

import {calculatePercentAmount, FULL_PERCENT} from './percent';

/** The VAT contained in `grossAmount`. */
export const calculateVatShare = (grossAmount, rate) =>
  Math.round((grossAmount * rate) / (FULL_PERCENT + rate));

/** `netAmount` with its VAT added. */
export const calculateGrossAmount = (netAmount, rate) =>
  netAmount + calculatePercentAmount(netAmount, rate);

// A form holds a VAT *override*: the share that the user set, or null while it follows the amount.

/** The override with which a form opens `entry`, which is undefined for a new one. */
export const getVatOverride = (entry, rate) => {
  if (!entry) {
    return null;
  }
  const vatAmount = entry.vatAmount ?? 0;
  const followsAmount = !entry.isVatFixed && vatAmount === calculateVatShare(entry.amount, rate);
  return followsAmount ? null : vatAmount;
};

/** The VAT fields of the record to store. One at its default is undefined, so it stays absent. */
export const resolveVatFields = (vatOverride, amount, rate) => ({
  vatAmount: (vatOverride ?? calculateVatShare(amount, rate)) || undefined,
  isVatFixed: vatOverride > 0 || (vatOverride === 0 && rate > 0) || undefined,
});

/**
 * The rate at which `entry` was saved, so that its share still follows its amount after the rate
 * has changed or VAT was turned off: `currentRate`, unless only another whole percentage fits.
 */
export const getSavedVatRate = (entry, currentRate) => {
  if (!entry?.vatAmount || getVatOverride(entry, currentRate) === null) {
    return currentRate;
  }
  const rate = Math.round((entry.vatAmount * 100) / (entry.amount - entry.vatAmount)) * 100;
  return rate <= FULL_PERCENT && getVatOverride(entry, rate) === null ? rate : currentRate;
};

/**
 * The rate that a payment's form applies: its project's while the office uses VAT. With VAT off, it
 * still applies to an `entry` that holds VAT, so that an edit keeps the share in step.
 */
export const getPaymentVatRate = (settings, project, entry) =>
  settings.vatRate > 0 || entry?.vatAmount > 0 ? (project?.vatRate ?? 0) : 0;

const STANDARD_RATES_BY_CURRENCY = {
  SAR: 15_00,
  AED: 5_00,
  BHD: 10_00,
  OMR: 5_00,
  EGP: 14_00,
  JOD: 16_00,
  YER: 5_00,
  LBP: 11_00,
  SDG: 17_00,
  TND: 19_00,
  DZD: 19_00,
  MAD: 20_00,
  MRU: 16_00,
  DJF: 10_00,
  GBP: 20_00,
  TRY: 20_00,
};

/** The standard rate where `currencyCode` is used; undefined where there is no single one. */
export const suggestVatRate = currencyCode => STANDARD_RATES_BY_CURRENCY[currencyCode];
