import Papa from 'papaparse';

import {ar} from '~translations/ar';

import {indexById, sortOldestFirst} from './collections';
import {isInMonthRange} from './dates';
import {formatPlainAmount} from './money';

const BYTE_ORDER_MARK = '\ufeff';

// Cells that a spreadsheet would not keep as typed: a formula, digits with a leading zero, digits
// too long to show in full, and text that reads as an exponent or a date. Each gets a leading apostrophe.
const UNSAFE_CELL_PATTERN =
  /^\s*[=+\-@＝＋－＠]|^[\t\r]|^0\d+$|^\d{12,}$|^\d+[eE]\d+$|^\d{1,2}([/-]\d{1,4}){1,2}$/;

/** One header row, then one row per payment and expense, oldest first. */
export const serializeEntriesCsv = (ledger, monthRange) => {
  const clientsById = indexById(ledger.clients);
  const projectsById = indexById(ledger.projects);
  const categoriesById = indexById(ledger.expenseCategories);

  const createRow = entry => {
    const isPayment = 'method' in entry;
    const project = projectsById.get(entry.projectId);
    return [
      entry.date,
      isPayment ? ar.csv.payment : ar.csv.expense,
      project.name,
      clientsById.get(project.clientId).name,
      formatPlainAmount(entry.amount),
      ledger.settings.currency,
      isPayment ? ar.paymentMethods[entry.method] : null,
      entry.chequeNumber,
      entry.receiptNumber,
      isPayment ? null : categoriesById.get(entry.categoryId).name,
      isPayment ? entry.note : entry.description,
    ];
  };

  const entries = ledger.payments
    .concat(ledger.expenses)
    .filter(entry => isInMonthRange(entry.date, monthRange));
  const rows = [ar.csv.headers].concat(sortOldestFirst(entries).map(createRow));
  return BYTE_ORDER_MARK + Papa.unparse(rows, {escapeFormulae: UNSAFE_CELL_PATTERN});
};
