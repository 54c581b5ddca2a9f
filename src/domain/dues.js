import {getAdjustmentType, getExpenseType, getPaymentType, sumEntries} from './account';
import {sortOldestFirst, sumField} from './collections';

/**
 * @typedef {object} Charge Something that the client pays for.
 * @property {'instalment'|'recharged_expense'|'earned_work'|'unscheduled'|'excess_refund'} type
 *   `earned_work` replaces a missing schedule, `unscheduled` is the part of a completed contract that
 *   its schedule leaves out, and `excess_refund` is what was refunded above what was paid.
 * @property {?object} record The instalment or the expense.
 * @property {number} amount
 * @property {?string} date
 * @property {boolean} isMatured
 * @property {boolean} isPastDue
 */

const clampAmount = (amount, limit) => Math.max(0, Math.min(amount, limit));

/** The value of the work done. A cancellation removes work that was not done, so it is left out. */
export const calculateEarnedAmount = (project, adjustments) => {
  const changes = adjustments.filter(adjustment => adjustment.type !== 'cancellation');
  const agreedValue = project.contractValue + sumEntries(changes, getAdjustmentType).contractValue;
  return Math.max(0, Math.round((agreedValue * project.progress) / 100));
};

const createCharge = (type, record, amount, date, today) => ({
  type,
  record,
  amount,
  date,
  isMatured: date !== null && date <= today,
  isPastDue: date !== null && date < today,
});

const createMaturedCharge = (type, amount) => ({
  type,
  record: null,
  amount,
  date: null,
  isMatured: true,
  isPastDue: false,
});

const listContractCharges = ({project, instalments, adjustments}, {contractValue}, today) => {
  if (instalments.length === 0) {
    return [createMaturedCharge('earned_work', calculateEarnedAmount(project, adjustments))];
  }
  const charges = instalments.map(instalment =>
    createCharge('instalment', instalment, instalment.amount, instalment.dueDate ?? null, today),
  );
  if (project.status !== 'completed') {
    return charges;
  }
  const unscheduledAmount = Math.max(0, contractValue - sumField(instalments, 'amount'));
  return [
    ...charges.map(charge => (charge.date === null ? {...charge, isMatured: true} : charge)),
    createMaturedCharge('unscheduled', unscheduledAmount),
  ];
};

const listRechargedCharges = ({expenses}, {recharged}, today) =>
  recharged === 0
    ? []
    : expenses
        .filter(expense => getExpenseType(expense) === 'recharged_expense')
        .map(expense =>
          createCharge('recharged_expense', expense, expense.amount, expense.date, today),
        );

/** @returns {Charge[]} */
const listCharges = (account, balances, today) =>
  listContractCharges(account, balances, today).concat(
    listRechargedCharges(account, balances, today),
  );

const getDueLimit = ({remaining, pendingCheques}) => Math.max(0, remaining - pendingCheques);

/** `balances` is the account's totals without `due` and `overdue`, which this returns. */
export const calculateDues = (account, balances, today) => {
  const charges = listCharges(account, balances, today);
  const maturedCharges = charges.filter(charge => charge.isMatured);
  const pastDueCharges = charges.filter(charge => charge.isPastDue);
  const settledAmount = balances.paid + balances.pendingCheques;
  const limit = getDueLimit(balances);
  return {
    due: clampAmount(sumField(maturedCharges, 'amount') - settledAmount, limit),
    overdue: clampAmount(sumField(pastDueCharges, 'amount') - settledAmount, limit),
  };
};

/** Dated charges, oldest first, then the undated ones in their order. */
const sortCharges = charges => [
  ...sortOldestFirst(charges.filter(charge => charge.date !== null)),
  ...charges.filter(charge => charge.date === null),
];

/** Splits `total` over `amounts` in order, giving each at most its own size. */
const allocateInOrder = (total, amounts) => {
  let unallocatedAmount = total;
  return amounts.map(amount => {
    const share = clampAmount(unallocatedAmount, amount);
    unallocatedAmount -= share;
    return share;
  });
};

const listExcessRefundCharges = ({payments, totals}) => {
  const amount = -(totals.paid + totals.pendingCheques);
  if (amount <= 0) {
    return [];
  }
  const refunds = sortOldestFirst(payments.filter(payment => getPaymentType(payment) === 'refund'));
  const {date} = refunds.at(-1);
  return [{...createMaturedCharge('excess_refund', amount), date, isPastDue: true}];
};

// A discount or a cancellation comes off the last instalments, and off a fee only after them.
const getRetentionRank = ({isMatured, type}) =>
  (isMatured ? 0 : 2) + (type === 'recharged_expense' ? 0 : 1);

const applyDueLimit = (charges, limit) => {
  const rankedCharges = [...charges].sort(
    (first, second) => getRetentionRank(first) - getRetentionRank(second),
  );
  const openAmounts = allocateInOrder(
    limit,
    rankedCharges.map(charge => charge.openAmount),
  );
  const openAmountsByCharge = new Map(
    rankedCharges.map((charge, index) => [charge, openAmounts[index]]),
  );
  return charges.map(charge => ({...charge, openAmount: openAmountsByCharge.get(charge)}));
};

/**
 * Lists the account's charges in the order in which they are settled, each with the `paidAmount`
 * and `chequeAmount` that settle it and the `openAmount` still owed. Any rest of its `amount` was
 * discounted or cancelled. The open amounts of the matured charges add up to `totals.due`.
 */
export const settleCharges = (account, today) => {
  const {totals} = account;
  const charges = listCharges(account, totals, today).filter(charge => charge.amount > 0);
  const orderedCharges = [
    ...listExcessRefundCharges(account),
    ...sortCharges(charges.filter(charge => charge.isMatured)),
    ...sortCharges(charges.filter(charge => !charge.isMatured)),
  ];
  const amounts = orderedCharges.map(charge => charge.amount);
  const paidAmounts = allocateInOrder(totals.paid, amounts);
  const settledAmounts = allocateInOrder(totals.paid + totals.pendingCheques, amounts);
  const settledCharges = orderedCharges.map((charge, index) => ({
    ...charge,
    projectId: account.project.id,
    paidAmount: paidAmounts[index],
    chequeAmount: settledAmounts[index] - paidAmounts[index],
    openAmount: charge.amount - settledAmounts[index],
  }));
  return applyDueLimit(settledCharges, getDueLimit(totals));
};

/** Takes a client's `credit` off the open amounts in order, and leaves out what it settles. */
export const applyCredit = (charges, credit) => {
  const creditShares = allocateInOrder(
    credit,
    charges.map(charge => charge.openAmount),
  );
  return charges
    .map((charge, index) => ({...charge, openAmount: charge.openAmount - creditShares[index]}))
    .filter(charge => charge.openAmount > 0);
};

/**
 * What a client is asked for, oldest first: the matured charges of `accounts` that are still open
 * after the client's `credit`. Their `openAmount`s add up to the client's `due`.
 */
export const listDueCharges = (accounts, credit, today) => {
  const charges = accounts
    .filter(account => account.totals.due > 0)
    .flatMap(account => settleCharges(account, today))
    .filter(charge => charge.isMatured);
  return applyCredit(sortCharges(charges), credit);
};
