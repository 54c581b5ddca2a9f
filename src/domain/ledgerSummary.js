import {getAdjustmentType, getExpenseType, getPaymentType, sumEntries} from './account';
import {sumField} from './collections';
import {COLLECTIONS} from './ledger';

/** The timestamp of the latest record that was added or updated, or '' without records. */
export const findLatestChange = ledger =>
  COLLECTIONS.flatMap(collection => ledger[collection]).reduce((latest, record) => {
    const timestamp = record.updatedAt ?? record.createdAt;
    return timestamp > latest ? timestamp : latest;
  }, '');

/** The dashboard's figures, for a ledger that need not be in the store. */
export const calculateLedgerTotals = ({projects, adjustments, payments, expenses}) => ({
  contractValue:
    sumField(projects, 'contractValue') + sumEntries(adjustments, getAdjustmentType).contractValue,
  paid: sumEntries(payments, getPaymentType).paid,
  expenses: sumEntries(expenses, getExpenseType).expenses,
});
