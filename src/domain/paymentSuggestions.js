import {ar} from '~translations/ar';

import {sumField} from './collections';

/**
 * @typedef {object} PaymentSuggestion
 * @property {string} title
 * @property {number} amount
 * @property {number} rechargedAmount The part of `amount` that repays fees, and so holds no VAT.
 * @property {string} note
 */

const MAX_NOTE_LENGTH = 120;

const suggestInstalment = ({record, openAmount}) => ({
  title: record.name,
  amount: openAmount,
  rechargedAmount: 0,
  note: record.name,
});

/** The note names the charges when each has a name and the list is short. */
const suggestAmountDue = dueCharges => {
  const names = dueCharges.map(({record}) => record?.name ?? record?.description);
  const note = names.join('، ');
  const fees = dueCharges.filter(charge => charge.type === 'recharged_expense');
  return {
    title: ar.payments.wholeAmountDue,
    amount: sumField(dueCharges, 'openAmount'),
    rechargedAmount: sumField(fees, 'openAmount'),
    note: names.every(Boolean) && note.length <= MAX_NOTE_LENGTH ? note : '',
  };
};

/**
 * The oldest unsettled instalment of a project's `settledCharges`, and the sum of its `dueCharges`.
 * A project with neither a schedule nor a recharged fee gets none.
 * @returns {PaymentSuggestion[]}
 */
export const listPaymentSuggestions = (settledCharges, dueCharges) => {
  if (!settledCharges.some(charge => charge.record)) {
    return [];
  }
  const instalment = settledCharges.find(
    charge => charge.type === 'instalment' && charge.openAmount > 0,
  );
  const amountDue = suggestAmountDue(dueCharges);
  return [
    instalment && suggestInstalment(instalment),
    amountDue.amount > 0 && amountDue.amount !== instalment?.openAmount && amountDue,
  ].filter(Boolean);
};
