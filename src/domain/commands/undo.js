import * as v from 'valibot';

import {indexById} from '../collections';
import {findBrokenReference, findIntegrityIssue} from '../integrity';
import {COLLECTIONS} from '../ledger';
import {checkContractValues} from './projects';
import {findRecord} from './records';
import {RuleError} from '../ruleError';
import {RECORD_SCHEMAS} from '../schemas/records';

/** @typedef {{previousLedger: object, ledger: object}} Change The ledger before and after a write. */

/** Ranks ids by creation: a record first appears, at the end of its list, in the oldest `ledgers`. */
const rankByCreation = (ledgers, collection) => {
  const ranksById = new Map();
  new Set(ledgers.map(ledger => ledger[collection])).forEach(records =>
    records.forEach(({id}) => ranksById.set(id, ranksById.get(id) ?? ranksById.size)),
  );
  return ranksById;
};

/** Merges the two lists by rank, and keeps the order within each. */
const mergeByRank = (records, restoredRecords, ranksById) => {
  const mergedRecords = [];
  let restoredCount = 0;
  const hasRestoredRecordBefore = record =>
    restoredCount < restoredRecords.length &&
    ranksById.get(restoredRecords[restoredCount].id) < ranksById.get(record.id);
  records.forEach(record => {
    while (hasRestoredRecordBefore(record)) {
      mergedRecords.push(restoredRecords[restoredCount++]);
    }
    mergedRecords.push(record);
  });
  return mergedRecords.concat(restoredRecords.slice(restoredCount));
};

/** Reverts only the fields that the change set, so that later edits of other fields stay. */
const revertFields = (record, previousRecord, changedRecord) => {
  const revertedRecord = {...record};
  Object.keys(changedRecord)
    .filter(field => changedRecord[field] !== previousRecord[field])
    .forEach(field => {
      if (field in previousRecord) {
        revertedRecord[field] = previousRecord[field];
      } else {
        delete revertedRecord[field];
      }
    });
  return revertedRecord;
};

/** A reverted field can break a rule with one that was edited later, such as VAT above its amount. */
const checkRecord = (collection, record) => {
  if (!v.is(RECORD_SCHEMAS[collection], record)) {
    throw new RuleError(
      'restore_conflict',
      `Reverted id "${record.id}" in ${collection} is invalid`,
    );
  }
  return record;
};

const revertCollection = (ledger, collection, change, changes) => {
  const previousById = indexById(change.previousLedger[collection]);
  const changedById = indexById(change.ledger[collection]);
  const currentById = indexById(ledger[collection]);

  const keptRecords = ledger[collection]
    .filter(({id}) => previousById.has(id) || !changedById.has(id))
    .map(record => {
      const changedRecord = changedById.get(record.id);
      const previousRecord = previousById.get(record.id);
      return changedRecord && changedRecord !== previousRecord
        ? checkRecord(collection, revertFields(record, previousRecord, changedRecord))
        : record;
    });
  const restoredRecords = change.previousLedger[collection].filter(
    ({id}) => !changedById.has(id) && !currentById.has(id),
  );
  const ledgers = [...changes.map(({previousLedger}) => previousLedger), ledger];
  return mergeByRank(keptRecords, restoredRecords, rankByCreation(ledgers, collection));
};

const revertChange = (ledger, change, changes) => {
  const nextLedger = {...ledger};
  COLLECTIONS.filter(name => change.previousLedger[name] !== change.ledger[name]).forEach(name => {
    nextLedger[name] = revertCollection(ledger, name, change, changes);
  });
  return nextLedger;
};

/** The latest of `changes` that deleted a record which `ledger` refers to, if there is one. */
const findBlockingChange = (ledger, changes) => {
  const {target, targetId} = findBrokenReference(ledger) ?? {};
  const hasTarget = snapshot => Boolean(findRecord(snapshot, target, targetId));
  return (
    target &&
    changes.findLast(change => hasTarget(change.previousLedger) && !hasTarget(change.ledger))
  );
};

/**
 * Reverts `change` in the current ledger, which keeps every other change. A delete that removed a
 * record which `change` depends on is reverted too, whole. `changes` are the recent changes, oldest
 * first, `change` among them.
 */
export const undoChange = (ledger, {change, changes}) => {
  let nextLedger = ledger;
  let nextChange = change;
  const pendingChanges = new Set(changes);
  while (nextChange) {
    nextLedger = revertChange(nextLedger, nextChange, changes);
    pendingChanges.delete(nextChange);
    nextChange = findBlockingChange(nextLedger, [...pendingChanges]);
  }
  const issue = findIntegrityIssue(nextLedger);
  if (issue) {
    throw new RuleError('restore_conflict', `${issue.errorCode} at ${issue.path} in undoChange`);
  }
  return checkContractValues(ledger, nextLedger);
};
