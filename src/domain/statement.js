import {indexById, sortOldestFirst, sumField} from './collections';
import {getMonth, isInMonthRange} from './dates';

/**
 * Builds the account of `projects`: contracts are debits and payments are credits. It takes no
 * expenses, so none can reach the client. On one day, a contract precedes the payments.
 */
export const buildStatement = (projects, payments, monthRange) => {
  const projectsById = indexById(projects);
  const contractLines = projects.map(project => ({
    id: `contract:${project.id}`,
    date: project.startDate,
    projectName: project.name,
    debit: project.contractValue,
    credit: 0,
  }));
  const paymentLines = payments
    .filter(payment => projectsById.has(payment.projectId))
    .map(payment => ({
      id: payment.id,
      date: payment.date,
      projectName: projectsById.get(payment.projectId).name,
      debit: 0,
      credit: payment.amount,
      payment,
    }));
  const allLines = sortOldestFirst([...contractLines, ...paymentLines]);

  const earlierLines = allLines.filter(line => monthRange && getMonth(line.date) < monthRange.from);
  const openingBalance = sumField(earlierLines, 'debit') - sumField(earlierLines, 'credit');

  let balance = openingBalance;
  const lines = allLines
    .filter(line => isInMonthRange(line.date, monthRange))
    .map(line => {
      balance += line.debit - line.credit;
      return {...line, balance};
    });

  return {
    openingBalance,
    lines,
    totalDebit: sumField(lines, 'debit'),
    totalCredit: sumField(lines, 'credit'),
    closingBalance: balance,
  };
};
