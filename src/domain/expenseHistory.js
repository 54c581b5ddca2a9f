import {addToTotal, sortNewestFirst} from './collections';
import {getMonth, isInMonthRange} from './dates';

/** `runningTotals[index]` is the sum of that expense and all the older ones. */
const calculateRunningTotals = newestFirst => {
  const runningTotals = new Float64Array(newestFirst.length);
  let total = 0;
  for (let index = newestFirst.length - 1; index >= 0; index--) {
    total += newestFirst[index].amount;
    runningTotals[index] = total;
  }
  return runningTotals;
};

/** Lists the expenses that pass the filters, newest first, with their totals. */
export const buildExpenseHistory = (allExpenses, {projectId, categoryId, monthRange}) => {
  const matches = allExpenses.filter(
    expense =>
      (!projectId || expense.projectId === projectId) &&
      (!categoryId || expense.categoryId === categoryId) &&
      isInMonthRange(expense.date, monthRange),
  );

  const totalsByMonth = new Map();
  const totalsByCategory = new Map();
  matches.forEach(expense => {
    addToTotal(totalsByMonth, getMonth(expense.date), expense.amount);
    addToTotal(totalsByCategory, expense.categoryId, expense.amount);
  });
  const categoryTotals = [...totalsByCategory]
    .map(([id, total]) => ({categoryId: id, total}))
    .sort((first, second) => second.total - first.total);

  const expenses = sortNewestFirst(matches);
  const runningTotals = calculateRunningTotals(expenses);
  return {expenses, runningTotals, total: runningTotals[0] ?? 0, totalsByMonth, categoryTotals};
};
