// The account model: what each kind of record does to a project's figures. Totals, statements,
// reports and exports all derive from `ENTRY_EFFECTS`.

/**
 * @typedef {'contract'|'addition'|'discount'|'cancellation'|'payment'|'opening'|'refund'|
 *   'pending_cheque'|'bounced_cheque'|'expense'|'recharged_expense'} EntryType
 */

/**
 * @typedef {object} EntrySums Amounts in hundredths, VAT included.
 * @property {number} contractValue
 * @property {number} paid Counted payments and opening balances, less refunds.
 * @property {number} collected The part of `paid` that belongs to a period: no opening balance.
 * @property {number} pendingCheques
 * @property {number} expenses
 * @property {number} recharged The part of `expenses` that the client owes.
 * @property {number} paidVat
 * @property {number} collectedVat
 * @property {number} expensesVat
 */

const createEffect = factors => ({
  contractValue: 0,
  paid: 0,
  collected: 0,
  pendingCheques: 0,
  expenses: 0,
  recharged: 0,
  ...factors,
});

/** For each entry type, the factor by which its amount enters each sum. */
export const ENTRY_EFFECTS = {
  contract: createEffect({contractValue: 1}),
  addition: createEffect({contractValue: 1}),
  discount: createEffect({contractValue: -1}),
  cancellation: createEffect({contractValue: -1}),
  payment: createEffect({paid: 1, collected: 1}),
  opening: createEffect({paid: 1}),
  refund: createEffect({paid: -1, collected: -1}),
  pending_cheque: createEffect({pendingCheques: 1}),
  bounced_cheque: createEffect({}),
  expense: createEffect({expenses: 1}),
  recharged_expense: createEffect({expenses: 1, recharged: 1}),
};

const TYPES_BY_CHEQUE_STATUS = {pending: 'pending_cheque', bounced: 'bounced_cheque'};

/** @returns {EntryType} */
export const getPaymentType = ({type, method, chequeStatus}) => {
  if (type === 'refund' || type === 'opening') {
    return type;
  }
  return (method === 'cheque' && TYPES_BY_CHEQUE_STATUS[chequeStatus]) || 'payment';
};

/** @returns {EntryType} */
export const getExpenseType = expense => (expense.isRecharged ? 'recharged_expense' : 'expense');

export const isOfficeExpense = expense => !expense.projectId;

/** @returns {EntryType} */
export const getAdjustmentType = adjustment => adjustment.type;

/** What the client owes, given sums; given an effect, the factor by which that changes. */
export const calculateRemaining = ({contractValue, recharged, paid}) =>
  contractValue + recharged - paid;

/** @returns {EntrySums} of `records`, whose entry types `getType` gives. */
export const sumEntries = (records, getType) => {
  const sums = createEffect({paidVat: 0, collectedVat: 0, expensesVat: 0});
  records.forEach(record => {
    const {amount, vatAmount} = record;
    const effect = ENTRY_EFFECTS[getType(record)];
    sums.contractValue += effect.contractValue * amount;
    sums.paid += effect.paid * amount;
    sums.collected += effect.collected * amount;
    sums.pendingCheques += effect.pendingCheques * amount;
    sums.expenses += effect.expenses * amount;
    sums.recharged += effect.recharged * amount;
    if (vatAmount) {
      sums.paidVat += effect.paid * vatAmount;
      sums.collectedVat += effect.collected * vatAmount;
      sums.expensesVat += effect.expenses * vatAmount;
    }
  });
  return sums;
};
