import {
  calculateRemaining,
  ENTRY_EFFECTS,
  getAdjustmentType,
  getExpenseType,
  getPaymentType,
} from './account';
import {sortOldestFirst, sumField} from './collections';
import {getMonth, isInMonthRange} from './dates';

/**
 * @typedef {object} StatementLine
 * @property {string} id Unique in the statement.
 * @property {import('./account').EntryType} type
 * @property {object} record The project, adjustment, expense or payment.
 * @property {string} date
 * @property {string} projectName
 * @property {number} amount The record's amount, also when it leaves the balance as it is.
 * @property {number} debit
 * @property {number} credit
 * @property {number} balance What the client owes after this line.
 * @property {boolean} isFuture The line changes the balance although its date has not come.
 */

const createLine = (project, type, record, {amount, date}) => {
  const change = calculateRemaining(ENTRY_EFFECTS[type]) * amount;
  return {
    id: `${type}:${record.id}`,
    type,
    record,
    date,
    projectName: project.name,
    amount,
    debit: Math.max(0, change),
    credit: Math.max(0, -change),
  };
};

const createContractLine = ({project}) =>
  createLine(project, 'contract', project, {
    amount: project.contractValue,
    date: project.startDate,
  });

const listRecordLines = (accounts, collection, getType) =>
  accounts.flatMap(account =>
    account[collection].map(record => createLine(account.project, getType(record), record, record)),
  );

/**
 * Builds the client's view of `accounts`, in which the only expenses are the recharged ones. On one
 * day, what is billed precedes the payments. `pendingCheques` are lines that are not in the table,
 * and `futureLineCount` counts the lines in `closingBalance` that are dated after `today`.
 */
export const buildStatement = (accounts, monthRange, today) => {
  const isFuture = ({date, debit, credit}) => date > today && debit !== credit;
  const datedLines = sortOldestFirst([
    ...accounts.map(createContractLine),
    ...listRecordLines(accounts, 'adjustments', getAdjustmentType),
    ...listRecordLines(accounts, 'expenses', getExpenseType).filter(line => line.debit > 0),
    ...listRecordLines(accounts, 'payments', getPaymentType),
  ]);
  const allLines = datedLines.filter(line => line.type !== 'pending_cheque');

  const earlierLines = allLines.filter(line => monthRange && getMonth(line.date) < monthRange.from);
  const openingBalance = sumField(earlierLines, 'debit') - sumField(earlierLines, 'credit');

  let balance = openingBalance;
  const lines = allLines
    .filter(line => isInMonthRange(line.date, monthRange))
    .map(line => {
      balance += line.debit - line.credit;
      return {...line, balance, isFuture: isFuture(line)};
    });

  return {
    openingBalance,
    lines,
    totalDebit: sumField(lines, 'debit'),
    totalCredit: sumField(lines, 'credit'),
    closingBalance: balance,
    futureLineCount: [...earlierLines, ...lines].filter(isFuture).length,
    pendingCheques: datedLines.filter(line => line.type === 'pending_cheque'),
  };
};
