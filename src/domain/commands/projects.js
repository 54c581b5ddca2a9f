import {removeRecord, upsertRecord} from './records';

export const saveProject = (ledger, fields, context) =>
  upsertRecord(ledger, 'projects', fields, context);

/** Completing a project offers to set its progress to 100. */
export const canRaiseProgress = (previousStatus, {status, progress}) =>
  status === 'completed' && previousStatus !== 'completed' && progress < 100;

export const deleteProject = (ledger, {id}) => ({
  ...removeRecord(ledger, 'projects', id),
  payments: ledger.payments.filter(payment => payment.projectId !== id),
  expenses: ledger.expenses.filter(expense => expense.projectId !== id),
});
