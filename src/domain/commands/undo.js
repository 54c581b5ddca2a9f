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

/** Puts removed records back into the current ledger, which keeps every change made since. */
export const restoreRecords = (ledger, {removedRecords}) => {
  const nextLedger = {...ledger};
  groupBy(removedRecords, ({collection}) => collection).forEach((insertions, collection) => {
    nextLedger[collection] = insertRecords(ledger[collection], insertions);
  });
  const issue = findIntegrityIssue(nextLedger);
  if (issue) {
    throw new RuleError(
      'restore_conflict',
      `${issue.errorCode} at ${issue.path} in restoreRecords`,
    );
  }
  return nextLedger;
};
