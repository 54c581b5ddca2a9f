import {groupBy, sumField} from './collections';
import {getMonth, isInMonthRange} from './dates';

const sumGroups = (expenses, getKey) =>
  [...groupBy(expenses, getKey)].map(([key, group]) => ({
    key,
    expenses: group,
    total: sumField(group, 'amount'),
  }));

/**
 * Filters `sortedExpenses` (newest first) and lays them out as a heading row per month followed
 * by its expense rows. The running total accumulates from the oldest expense.
 */
export const buildExpenseHistory = (sortedExpenses, {projectId, categoryId, monthRange}) => {
  const expenses = sortedExpenses.filter(
    expense =>
      (!projectId || expense.projectId === projectId) &&
      (!categoryId || expense.categoryId === categoryId) &&
      isInMonthRange(expense.date, monthRange),
  );
  const months = sumGroups(expenses, expense => getMonth(expense.date));
  const total = sumField(months, 'total');

  const rows = [];
  let runningTotal = total;
  months.forEach(month => {
    rows.push({type: 'month', id: month.key, total: month.total});
    month.expenses.forEach((expense, index) => {
      const isLast = index === month.expenses.length - 1;
      rows.push({type: 'expense', id: expense.id, expense, runningTotal, isFirst: !index, isLast});
      runningTotal -= expense.amount;
    });
  });

  const categoryTotals = sumGroups(expenses, expense => expense.categoryId)
    .map(group => ({categoryId: group.key, total: group.total}))
    .sort((first, second) => second.total - first.total);

  return {rows, total, expenseCount: expenses.length, categoryTotals};
};
