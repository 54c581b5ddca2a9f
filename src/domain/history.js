import {ENTRY_EFFECTS, getPaymentType, isOfficeExpense} from './account';
import {addToTotal, compareText, sortNewestFirst, sumField} from './collections';
import {getMonth, isInMonthRange} from './dates';
import {calculateNetVat, calculateReport} from './report';

/**
 * @typedef {object} HistoryRow
 * @property {string} id
 * @property {'payment'|'expense'} type
 * @property {object} entry The payment or the expense.
 * @property {?string} month Null for an opening balance, which belongs to no period.
 * @property {number} amount What the entry adds to the history's total.
 */

const createRow = (type, entry, amount, month = getMonth(entry.date)) => ({
  id: `${type}:${entry.id}`,
  type,
  entry,
  month,
  amount,
});

/** Newest first, then the opening balances. */
export const listPaymentRows = payments => {
  const rows = sortNewestFirst(payments).map(payment => {
    const type = getPaymentType(payment);
    const month = type === 'opening' ? null : getMonth(payment.date);
    return createRow('payment', payment, ENTRY_EFFECTS[type].paid * payment.amount, month);
  });
  return [...rows.filter(row => row.month), ...rows.filter(row => !row.month)];
};

export const listExpenseRows = expenses =>
  sortNewestFirst(expenses).map(expense => createRow('expense', expense, expense.amount));

/** The figures of a report that both payments and expenses can enter, or that only VAT does. */
const FIGURE_GETTERS = {
  net: report => report.net,
  outputVat: report => report.outputVat,
  inputVat: report => report.inputVat,
  netVat: calculateNetVat,
  refundableVat: report => -calculateNetVat(report),
};

/** The entries that change a report's `figure`, newest first, each with its part of it. */
export const listFigureRows = ({payments, expenses}, figure) => {
  const getFigure = FIGURE_GETTERS[figure];
  return [
    ...payments.map(entry => createRow('payment', entry, getFigure(calculateReport([entry], [])))),
    ...expenses.map(entry => createRow('expense', entry, getFigure(calculateReport([], [entry])))),
  ]
    .filter(row => row.amount !== 0)
    .sort((first, second) => compareText(first.entry.date, second.entry.date))
    .reverse();
};

/** Every filter is optional. `scope` is "office" or "projects". */
export const filterRows = (rows, {projectId, scope, categoryId, method, monthRange}) =>
  rows.filter(
    ({entry, month}) =>
      (!projectId || entry.projectId === projectId) &&
      (!scope || scope === (isOfficeExpense(entry) ? 'office' : 'projects')) &&
      (!categoryId || entry.categoryId === categoryId) &&
      (!method || entry.method === method) &&
      (!monthRange || (month !== null && isInMonthRange(month, monthRange))),
  );

export const buildHistory = rows => {
  const totalsByMonth = new Map();
  rows.forEach(row => addToTotal(totalsByMonth, row.month, row.amount));
  return {rows, totalsByMonth, total: sumField(rows, 'amount')};
};

/** For each of `rows`, which are newest first, the sum of its amount and all the older ones. */
export const calculateRunningTotals = rows => {
  let nextTotal = sumField(rows, 'amount');
  return rows.map(row => {
    const runningTotal = nextTotal;
    nextTotal -= row.amount;
    return runningTotal;
  });
};
