import {addToTotal} from './collections';
import {getMonth, isInMonthRange} from './dates';

/**
 * Filters `sortedExpenses`, which are newest first. `runningTotals[index]` is the sum of that
 * expense and all the older ones.
 */
export const buildExpenseHistory = (sortedExpenses, {projectId, categoryId, monthRange}) => {
  const expenses = sortedExpenses.filter(
    expense =>
      (!projectId || expense.projectId === projectId) &&
      (!categoryId || expense.categoryId === categoryId) &&
      isInMonthRange(expense.date, monthRange),
  );

  const totalsByMonth = new Map();
  const totalsByCategory = new Map();
  const runningTotals = new Float64Array(expenses.length);
  let total = 0;
  for (let index = expenses.length - 1; index >= 0; index--) {
    const expense = expenses[index];
    total += expense.amount;
    runningTotals[index] = total;
    addToTotal(totalsByMonth, getMonth(expense.date), expense.amount);
    addToTotal(totalsByCategory, expense.categoryId, expense.amount);
  }

  const categoryTotals = [...totalsByCategory]
    .map(([id, amount]) => ({categoryId: id, total: amount}))
    .sort((first, second) => second.total - first.total);
  return {expenses, runningTotals, total, totalsByMonth, categoryTotals};
};
