import {ENTRY_EFFECTS, getPaymentType} from './account';
import {sumField} from './collections';
import {calculateVatShare} from './vat';

/**
 * @typedef {object} PaymentSuggestion
 * @property {?string} instalmentName Null for the whole amount due.
 * @property {number} amount
 * @property {?number} vatOverride Null, unless a part of `amount` repays fees, which hold no VAT.
 * @property {string} note
 */

const MAX_NOTE_LENGTH = 120;

const sumOpenFees = charges =>
  sumField(
    charges.filter(charge => charge.type === 'recharged_expense'),
    'openAmount',
  );

/** By how much the user, or a suggestion, set the VAT of `payments` below their share at `rate`. */
const calculateExemptedVat = (payments, rate) =>
  payments
    .filter(payment => payment.isVatFixed)
    .reduce((total, payment) => {
      const {collected, pendingCheques} = ENTRY_EFFECTS[getPaymentType(payment)];
      const difference = calculateVatShare(payment.amount, rate) - (payment.vatAmount ?? 0);
      return total + (collected + pendingCheques) * difference;
    }, 0);

/** The note names the charges when each has a name and the list is short. */
const formatNote = charges => {
  const names = charges.map(({record}) => record?.name ?? record?.description);
  const note = names.join('، ');
  return names.every(Boolean) && note.length <= MAX_NOTE_LENGTH ? note : '';
};

/**
 * The oldest unsettled instalment of an account's `settledCharges`, and the sum of its `dueCharges`.
 * A project with neither a schedule nor a recharged fee gets none.
 * @returns {PaymentSuggestion[]}
 */
export const listPaymentSuggestions = ({account, settledCharges, dueCharges, vatRate}) => {
  if (!settledCharges.some(charge => charge.record)) {
    return [];
  }
  const settledFees = account.totals.recharged - sumOpenFees(settledCharges);
  const exemptedVat = Math.max(0, calculateExemptedVat(account.payments, vatRate));

  // Payments settle the oldest charge, whichever one the client meant. So a fee's exemption is
  // given once over all the payments, not to the payment that happens to settle the fee.
  const createSuggestion = (instalmentName, charges) => {
    const amount = sumField(charges, 'openAmount');
    const exemption = calculateVatShare(settledFees + sumOpenFees(charges), vatRate) - exemptedVat;
    const vatOverride =
      exemption > 0 ? Math.max(0, calculateVatShare(amount, vatRate) - exemption) : null;
    return {instalmentName, amount, vatOverride, note: formatNote(charges)};
  };

  const instalment = settledCharges.find(
    charge => charge.type === 'instalment' && charge.openAmount > 0,
  );
  const amountDue = createSuggestion(null, dueCharges);
  return [
    instalment && createSuggestion(instalment.record.name, [instalment]),
    amountDue.amount > 0 && amountDue.amount !== instalment?.openAmount && amountDue,
  ].filter(Boolean);
};
