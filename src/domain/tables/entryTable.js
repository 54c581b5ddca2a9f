import {ar} from '~translations/ar';

import {ENTRY_EFFECTS, getExpenseType, getPaymentType} from '../account';
import {indexById, sortOldestFirst} from '../collections';
import {isInMonthRange} from '../dates';
import {createColumn, createOptionalColumn, createTable} from './table';

/** In the CSV's order, on which accountants' own formulas depend: add a column only at the end. */
export const ENTRY_COLUMNS = [
  createColumn('date', 'date'),
  createColumn('type', 'text'),
  createColumn('project', 'text'),
  createColumn('client', 'text'),
  createColumn('amount', 'amount'),
  createColumn('currency', 'text'),
  createColumn('method', 'text'),
  createColumn('chequeNumber', 'text'),
  createColumn('receiptNumber', 'integer'),
  createColumn('category', 'text'),
  createColumn('note', 'text'),
  createColumn('moneyIn', 'amount'),
  createColumn('moneyOut', 'amount'),
  createOptionalColumn('outputVat', 'amount'),
  createOptionalColumn('inputVat', 'amount'),
  createOptionalColumn('payee', 'text'),
  createOptionalColumn('receivedDate', 'date'),
];

// A worksheet shows the amounts first, and its summary names the currency.
const LEADING_KEYS = [
  'date',
  'type',
  'project',
  'client',
  'amount',
  'moneyIn',
  'moneyOut',
  'outputVat',
  'inputVat',
];
const SHEET_COLUMNS = [
  ...ENTRY_COLUMNS.filter(({key}) => LEADING_KEYS.includes(key)),
  ...ENTRY_COLUMNS.filter(({key}) => !LEADING_KEYS.includes(key) && key !== 'currency'),
];

/** An opening balance belongs to no period, so it is listed only with all the months. */
const listPayments = ({payments}, monthRange) =>
  payments.filter(
    payment =>
      !monthRange ||
      (getPaymentType(payment) !== 'opening' && isInMonthRange(payment.date, monthRange)),
  );

const listExpenses = ({expenses}, monthRange) =>
  expenses.filter(expense => isInMonthRange(expense.date, monthRange));

export const hasEntries = (ledger, monthRange) =>
  listPayments(ledger, monthRange).length + listExpenses(ledger, monthRange).length > 0;

const applyFactor = (factor, amount) => (factor && amount ? factor * amount : null);

/**
 * One row per payment and expense, oldest first. `amount` is the record's own. The sums of
 * `moneyIn`, `moneyOut`, `outputVat` and `inputVat` are the report's, so a refund is negative in them.
 */
export const listEntryRows = (ledger, monthRange) => {
  const clientsById = indexById(ledger.clients);
  const projectsById = indexById(ledger.projects);
  const categoriesById = indexById(ledger.expenseCategories);

  const createRow = (entry, entryType) => {
    const effect = ENTRY_EFFECTS[entryType];
    const project = projectsById.get(entry.projectId);
    return {
      date: entry.date,
      type: project ? ar.entryTypes[entryType] : ar.accountantExport.officeExpense,
      project: project?.name,
      client: clientsById.get(project?.clientId)?.name,
      amount: entry.amount,
      currency: ledger.settings.currency,
      method: ar.paymentMethods[entry.method],
      chequeNumber: entry.chequeNumber,
      receiptNumber: entry.receiptNumber,
      category: categoriesById.get(entry.categoryId)?.name,
      note: entry.note ?? entry.description,
      moneyIn: applyFactor(effect.collected, entry.amount),
      moneyOut: applyFactor(effect.expenses, entry.amount),
      outputVat: applyFactor(effect.collected, entry.vatAmount),
      inputVat: applyFactor(effect.expenses, entry.vatAmount),
      payee: entry.payee,
      receivedDate: entry.receivedDate,
    };
  };

  return sortOldestFirst([
    ...listPayments(ledger, monthRange).map(payment => createRow(payment, getPaymentType(payment))),
    ...listExpenses(ledger, monthRange).map(expense => createRow(expense, getExpenseType(expense))),
  ]);
};

export const createEntryTable = entryRows =>
  createTable(ar.accountantExport.sheets.entries, SHEET_COLUMNS, entryRows);
