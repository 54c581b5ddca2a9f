import {sumField} from './collections';
import {getMonth, isInMonthRange} from './dates';

const listCategoryTotals = expenses => {
  const totals = new Map();
  expenses.forEach(({categoryId, amount}) =>
    totals.set(categoryId, (totals.get(categoryId) ?? 0) + amount),
  );
  return [...totals]
    .map(([categoryId, total]) => ({categoryId, total}))
    .sort((first, second) => second.total - first.total);
};

/** A heading row per month, then its expenses. The running total accumulates from the oldest. */
const listRows = (expenses, total) => {
  const rows = [];
  let runningTotal = total;
  let monthRow;
  expenses.forEach((expense, index) => {
    const isFirst = !monthRow || !expense.date.startsWith(monthRow.id);
    if (isFirst) {
      monthRow = {type: 'month', id: getMonth(expense.date), total: 0};
      rows.push(monthRow);
    }
    const isLast = !expenses[index + 1]?.date.startsWith(monthRow.id);
    rows.push({type: 'expense', id: expense.id, expense, runningTotal, isFirst, isLast});
    monthRow.total += expense.amount;
    runningTotal -= expense.amount;
  });
  return rows;
};

/** `sortedExpenses` are newest first. */
export const buildExpenseHistory = (sortedExpenses, {projectId, categoryId, monthRange}) => {
  const expenses = sortedExpenses.filter(
    expense =>
      (!projectId || expense.projectId === projectId) &&
      (!categoryId || expense.categoryId === categoryId) &&
      isInMonthRange(expense.date, monthRange),
  );
  const categoryTotals = listCategoryTotals(expenses);
  const total = sumField(categoryTotals, 'total');
  return {rows: listRows(expenses, total), total, expenseCount: expenses.length, categoryTotals};
};
