import * as v from 'valibot';

import {REFERENCES, REFERENCES_BY_COLLECTION} from '../ledger';
import {RuleError} from '../ruleError';
import {RECORD_SCHEMAS} from '../schemas/records';

// A command is `(ledger, input, {now, createId}) => nextLedger`, and never mutates its arguments.

export const findRecord = (ledger, collection, id) =>
  ledger[collection].find(record => record.id === id);

export const getRecord = (ledger, collection, id) => {
  const record = findRecord(ledger, collection, id);
  if (!record) {
    throw new RuleError('missing_record', `Unknown id "${id}" in ${collection}`);
  }
  return record;
};

/** Validates a new record, or `existingRecord` with `fields` merged into it. */
export const parseRecord = (collection, fields, {now}, existingRecord) =>
  // The schema drops `updatedAt` from the records that have no such field.
  v.parse(RECORD_SCHEMAS[collection], {
    createdAt: now,
    ...existingRecord,
    ...fields,
    updatedAt: now,
  });

/** Returns the command that adds the record `fields.id` to `collection`, or updates it. */
const createSaveCommand = collection => (ledger, fields, context) => {
  const records = ledger[collection];
  const existingRecord = findRecord(ledger, collection, fields.id);
  const record = parseRecord(collection, fields, context, existingRecord);
  REFERENCES_BY_COLLECTION[collection]
    .filter(({field}) => record[field] !== null)
    .forEach(({field, target}) => getRecord(ledger, target, record[field]));
  return {
    ...ledger,
    [collection]: existingRecord
      ? records.map(current => (current === existingRecord ? record : current))
      : records.concat(record),
  };
};

export const saveClient = createSaveCommand('clients');
export const saveProject = createSaveCommand('projects');
export const saveInstalment = createSaveCommand('instalments');
export const saveAdjustment = createSaveCommand('adjustments');
export const savePayment = createSaveCommand('payments');
export const saveExpense = createSaveCommand('expenses');
export const saveCategoryRecord = createSaveCommand('expenseCategories');

/** Deletes a record, and applies the `onDelete` rule of each reference to it. */
export const deleteRecord = (ledger, {collection, id}) => {
  const deletedRecord = getRecord(ledger, collection, id);
  const nextLedger = {
    ...ledger,
    [collection]: ledger[collection].filter(record => record !== deletedRecord),
  };
  REFERENCES.filter(({target}) => target === collection).forEach(reference => {
    const records = ledger[reference.collection];
    const keptRecords = records.filter(record => record[reference.field] !== id);
    if (keptRecords.length === records.length) {
      return;
    }
    if (reference.onDelete === 'restrict') {
      throw new RuleError(reference.errorCode, `${reference.collection} refer to id "${id}"`);
    }
    nextLedger[reference.collection] = keptRecords;
  });
  return nextLedger;
};
