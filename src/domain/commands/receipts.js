import {getReceiptCounter, MAX_RECEIPT_NUMBER} from '../receiptSeries';
import {getRecord, savePayment} from './records';
import {updateSettings} from './settings';
import {RuleError} from '../ruleError';

/**
 * Gives the payment the next number of its series, unless it has one. `deviceCounters` holds the
 * last numbers issued on this phone, which are ahead of a ledger recovered from an older file.
 */
export const issueReceipt = (ledger, {id, deviceCounters}, context) => {
  const payment = getRecord(ledger, 'payments', id);
  if (payment.receiptNumber) {
    return ledger;
  }
  const counter = getReceiptCounter(payment);
  const receiptNumber = Math.max(ledger.settings[counter], deviceCounters[counter] ?? 0) + 1;
  if (receiptNumber > MAX_RECEIPT_NUMBER) {
    throw new RuleError('receipt_numbers_exhausted', `${counter} is at ${MAX_RECEIPT_NUMBER}`);
  }
  return updateSettings(savePayment(ledger, {id, receiptNumber}, context), {
    [counter]: receiptNumber,
  });
};
