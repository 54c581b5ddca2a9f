import {getExpenseType, getPaymentType, sumEntries} from './account';
import {groupBy} from './collections';
import {getMonth} from './dates';

/** The cash-basis figures of `payments` and `expenses`, which the caller limits to a period. */
export const calculateReport = (payments, expenses) => {
  const {collected, collectedVat} = sumEntries(payments, getPaymentType);
  const allExpenses = sumEntries(expenses, getExpenseType);
  const officeExpenses = sumEntries(
    expenses.filter(expense => !expense.projectId),
    getExpenseType,
  ).expenses;
  return {
    collected,
    projectExpenses: allExpenses.expenses - officeExpenses,
    officeExpenses,
    outputVat: collectedVat,
    inputVat: allExpenses.expensesVat,
    net: collected - allExpenses.expenses - (collectedVat - allExpenses.expensesVat),
  };
};

export const groupByMonth = entries => groupBy(entries, entry => getMonth(entry.date));

/** Both maps are results of `groupByMonth`. */
export const listMonthlyTotals = (months, paymentsByMonth, expensesByMonth) =>
  months.map(month => ({
    month,
    collected: sumEntries(paymentsByMonth.get(month) ?? [], getPaymentType).collected,
    expenses: sumEntries(expensesByMonth.get(month) ?? [], getExpenseType).expenses,
  }));
