import {parseAmount} from './money';

// A VAT rate and a share of a contract are both counted in hundredths of a percent.

export const FULL_PERCENT = 100_00;

export const calculatePercentAmount = (amount, percent) =>
  Math.round((amount * percent) / FULL_PERCENT);

/** Reads "15", "١٥٪" or "7.5 %", with two decimals like an amount; undefined for other text. */
export const parsePercent = text => parseAmount(text.replace(/[%٪]/, '')).amount;
