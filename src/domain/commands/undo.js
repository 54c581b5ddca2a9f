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

/** Puts removed records back into the current ledger, which keeps every change made since. */
export const restoreRecords = (ledger, {removedRecords}) => {
  const nextLedger = {...ledger};
  new Set(removedRecords.map(({collection}) => collection)).forEach(collection => {
    const records = [...ledger[collection]];
    removedRecords
      .filter(removed => removed.collection === collection)
      .forEach(({index, record}) => records.splice(index, 0, record));
    nextLedger[collection] = records;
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
