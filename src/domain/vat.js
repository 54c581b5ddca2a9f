// Amounts are hundredths and a rate is hundredths of a percent. The largest product below is
// 10^15, a safe integer, and each quotient is too far from a half for its rounding error to matter.

const FULL_RATE = 100_00;

/** The VAT contained in `grossAmount`. */
export const calculateVatShare = (grossAmount, rate) =>
  Math.round((grossAmount * rate) / (FULL_RATE + rate));

/** `netAmount` with its VAT added. */
export const calculateGrossAmount = (netAmount, rate) =>
  netAmount + Math.round((netAmount * rate) / FULL_RATE);

// A form holds a VAT *override*: the share that the user set, or null while it follows the amount.

/** The override with which a form opens `entry`, which is undefined for a new one. */
export const getVatOverride = (entry, rate) => {
  const vatAmount = entry?.vatAmount ?? 0;
  return !entry || vatAmount === calculateVatShare(entry.amount, rate) ? null : vatAmount;
};

/** The `vatAmount` to store. Without VAT it is undefined, so that the field stays absent. */
export const resolveVatAmount = (vatOverride, amount, rate) =>
  (vatOverride ?? calculateVatShare(amount, rate)) || undefined;

/**
 * The rate that a payment's form applies: its project's while the office uses VAT. With VAT off, it
 * still applies to an `entry` that holds VAT, so that an edit keeps the share in step.
 */
export const getPaymentVatRate = (settings, project, entry) =>
  settings.vatRate > 0 || entry?.vatAmount > 0 ? (project?.vatRate ?? 0) : 0;
