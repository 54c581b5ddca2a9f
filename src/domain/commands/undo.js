import {groupBy} from '../collections';
import {findIntegrityIssue} from '../integrity';
import {COLLECTIONS} from '../ledger';
import {RuleError} from './records';

/** Lists `{collection, index, record}` for each record that a delete command removed. */
export const findRemovedRecords = (ledger, nextLedger) => {
  const removedRecords = [];
  COLLECTIONS.forEach(collection => {
    // A delete keeps the order of the other records, so one walk through both lists finds the gaps.
    let keptCount = 0;
    ledger[collection].forEach((record, index) => {
      if (record === nextLedger[collection][keptCount]) {
        keptCount += 1;
      } else {
        removedRecords.push({collection, index, record});
      }
    });
  });
  return removedRecords;
};

/** Inserts each `{index, record}`, given in ascending order of `index`, in one pass. */
const insertRecords = (records, insertions) => {
  const segments = [];
  let start = 0;
  insertions.forEach(({index, record}, insertedCount) => {
    const end = index - insertedCount;
    segments.push(records.slice(start, end), record);
    start = end;
  });
  return [...segments, records.slice(start)].flat();
};

/** Nothing refers to a payment or an expense, so only those with a restored id can conflict. */
const findRestoreIssue = (ledger, removedRecords) => {
  const restoredIds = new Set(removedRecords.map(({record}) => record.id));
  const hasRestoredId = entry => restoredIds.has(entry.id);
  return findIntegrityIssue({
    ...ledger,
    payments: ledger.payments.filter(hasRestoredId),
    expenses: ledger.expenses.filter(hasRestoredId),
  });
};

/** Puts removed records back into the current ledger, which keeps every change made since. */
export const restoreRecords = (ledger, {removedRecords}) => {
  const nextLedger = {...ledger};
  groupBy(removedRecords, ({collection}) => collection).forEach((insertions, collection) => {
    nextLedger[collection] = insertRecords(ledger[collection], insertions);
  });
  const issue = findRestoreIssue(nextLedger, removedRecords);
  if (issue) {
    throw new RuleError('restore_conflict', `${issue.errorCode} in restoreRecords`);
  }
  return nextLedger;
};
