import * as v from 'valibot';

import {REFERENCES} from '../ledger';
import {RECORD_SCHEMAS} from '../schemas/records';

// A command is `(ledger, input, {now}) => nextLedger`, and never mutates its arguments.

/** A command refused by a business rule. `errorCode` selects the message for the user. */
export class RuleError extends Error {
  constructor(errorCode, message) {
    super(message);
    this.errorCode = errorCode;
  }
}

export const findRecord = (ledger, collection, id) =>
  ledger[collection].find(record => record.id === id);

export const getRecord = (ledger, collection, id) => {
  const record = findRecord(ledger, collection, id);
  if (!record) {
    throw new RuleError('missing_record', `Unknown id "${id}" in ${collection}`);
  }
  return record;
};

/** Adds the record `fields.id`, or merges `fields` into it, after checking the result. */
export const upsertRecord = (ledger, collection, fields, {now}) => {
  const records = ledger[collection];
  const existingRecord = findRecord(ledger, collection, fields.id);
  // The schema drops `updatedAt` from the records that have no such field.
  const record = v.parse(RECORD_SCHEMAS[collection], {
    createdAt: now,
    ...existingRecord,
    ...fields,
    updatedAt: now,
  });
  REFERENCES.filter(reference => reference.collection === collection).forEach(({field, target}) =>
    getRecord(ledger, target, record[field]),
  );
  return {
    ...ledger,
    [collection]: existingRecord
      ? records.map(current => (current === existingRecord ? record : current))
      : records.concat(record),
  };
};

export const removeRecord = (ledger, collection, id) => {
  const removedRecord = getRecord(ledger, collection, id);
  return {...ledger, [collection]: ledger[collection].filter(record => record !== removedRecord)};
};
