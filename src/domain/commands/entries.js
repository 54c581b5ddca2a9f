import {getRecord, removeRecord, upsertRecord} from './records';
import {updateSettings} from './settings';

export const savePayment = (ledger, fields, context) =>
  upsertRecord(ledger, 'payments', fields, context);

export const deletePayment = (ledger, {id}) => removeRecord(ledger, 'payments', id);

export const saveExpense = (ledger, fields, context) =>
  upsertRecord(ledger, 'expenses', fields, context);

export const deleteExpense = (ledger, {id}) => removeRecord(ledger, 'expenses', id);

/**
 * Gives the payment the next receipt number, unless it has one. `lastDeviceNumber` is the last
 * number issued on this phone, which is ahead of the ledger after a recovery from an older file.
 */
export const issueReceipt = (ledger, {id, lastDeviceNumber}, context) => {
  if (getRecord(ledger, 'payments', id).receiptNumber) {
    return ledger;
  }
  const receiptNumber = Math.max(ledger.settings.lastReceiptNumber, lastDeviceNumber) + 1;
  return updateSettings(savePayment(ledger, {id, receiptNumber}, context), {
    lastReceiptNumber: receiptNumber,
  });
};
