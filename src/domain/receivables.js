import {getPaymentType} from './account';
import {groupBy, sortOldestFirst, sumField} from './collections';
import {countDaysBetween, getMonth} from './dates';
import {applyCredit, settleCharges} from './dues';

/** The age of the oldest past-due charge, or 0. `charges` is a result of `listDueCharges`. */
export const countDaysLate = (charges, today) => {
  const oldestCharge = charges.find(charge => charge.isPastDue);
  return oldestCharge ? Math.max(0, countDaysBetween(oldestCharge.date, today)) : 0;
};

/** The date of the latest counted payment up to `today`, or null. */
export const findLastPaymentDate = (accounts, today) =>
  accounts
    .flatMap(account => account.payments)
    .filter(payment => payment.date <= today && getPaymentType(payment) === 'payment')
    .reduce((lastDate, {date}) => (lastDate === null || date > lastDate ? date : lastDate), null);

const hasUpcomingCharges = ({totals, instalments}, today) =>
  totals.remaining - totals.pendingCheques > totals.due &&
  (totals.recharged > 0 || instalments.some(({dueDate}) => dueDate > today));

/**
 * The client's charges dated after `today`, oldest first. An `openAmount` leaves out what payments
 * and pending cheques cover, and any credit that the client's matured charges did not use.
 */
export const listUpcomingCharges = ({accounts, totals}, today) => {
  const charges = accounts
    .filter(account => hasUpcomingCharges(account, today))
    .flatMap(account => settleCharges(account, today))
    .filter(charge => !charge.isMatured && charge.date !== null);
  const maturedAmount = accounts.reduce((total, account) => total + account.totals.due, 0);
  return applyCredit(sortOldestFirst(charges), Math.max(0, totals.credit - maturedAmount));
};

/**
 * Groups `{date, amount}` items into `{month, items, total}`, oldest first. An item dated before
 * the current month, such as a cheque that was never deposited, is expected in the current one.
 */
export const groupByExpectedMonth = (items, today) => {
  const itemsByMonth = groupBy(sortOldestFirst(items), ({date}) =>
    getMonth(date < today ? today : date),
  );
  return [...itemsByMonth].map(([month, monthItems]) => ({
    month,
    items: monthItems,
    total: sumField(monthItems, 'amount'),
  }));
};
