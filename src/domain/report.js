import {
  ENTRY_EFFECTS,
  getExpenseType,
  getPaymentType,
  isOfficeExpense,
  sumEntries,
} from './account';
import {addToTotal, groupBy} from './collections';
import {getMonth, isInMonthRange} from './dates';
import {groupByProject} from './totals';

/** The cash-basis figures of `payments` and `expenses`, which the caller limits to a period. */
export const calculateReport = (payments, expenses) => {
  const {collected, collectedVat} = sumEntries(payments, getPaymentType);
  const allExpenses = sumEntries(expenses, getExpenseType);
  const officeExpenses = sumEntries(expenses.filter(isOfficeExpense), getExpenseType).expenses;
  return {
    collected,
    projectExpenses: allExpenses.expenses - officeExpenses,
    officeExpenses,
    outputVat: collectedVat,
    inputVat: allExpenses.expensesVat,
    net: collected - allExpenses.expenses - (collectedVat - allExpenses.expensesVat),
  };
};

/** Output VAT less input VAT: negative when it is refundable. */
export const calculateNetVat = ({outputVat, inputVat}) => outputVat - inputVat;

/** False for an opening balance, and for a cheque that is pending or has bounced. */
const isCollected = payment => ENTRY_EFFECTS[getPaymentType(payment)].collected !== 0;

/** The `{payments, expenses}` that enter the report of `monthRange`. */
export const filterReportEntries = (payments, expenses, monthRange) => ({
  payments: payments.filter(
    payment => isInMonthRange(payment.date, monthRange) && isCollected(payment),
  ),
  expenses: expenses.filter(expense => isInMonthRange(expense.date, monthRange)),
});

/** The `{projectId, report}` of each project that has an entry, the highest net first. */
export const listProjectReports = ({payments, expenses}) => {
  const paymentsByProjectId = groupByProject(payments);
  const expensesByProjectId = groupByProject(expenses.filter(expense => !isOfficeExpense(expense)));
  return [...new Set([...paymentsByProjectId.keys(), ...expensesByProjectId.keys()])]
    .map(projectId => ({
      projectId,
      report: calculateReport(
        paymentsByProjectId.get(projectId) ?? [],
        expensesByProjectId.get(projectId) ?? [],
      ),
    }))
    .sort((first, second) => second.report.net - first.report.net);
};

/** The report of the expenses that belong to no project. */
export const calculateOfficeReport = expenses =>
  calculateReport([], expenses.filter(isOfficeExpense));

/** Each `{categoryId, total}` of `expenses`, the highest first. */
export const listCategoryTotals = expenses => {
  const totals = new Map();
  expenses.forEach(expense => addToTotal(totals, expense.categoryId, expense.amount));
  return [...totals]
    .map(([categoryId, total]) => ({categoryId, total}))
    .sort((first, second) => second.total - first.total);
};

export const groupByMonth = entries => groupBy(entries, entry => getMonth(entry.date));

/** Both maps are results of `groupByMonth`. */
export const listMonthlyTotals = (months, paymentsByMonth, expensesByMonth) =>
  months.map(month => ({
    month,
    collected: sumEntries(paymentsByMonth.get(month) ?? [], getPaymentType).collected,
    expenses: sumEntries(expensesByMonth.get(month) ?? [], getExpenseType).expenses,
  }));
