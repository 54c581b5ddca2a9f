import {sumField} from './collections';
import {COLLECTIONS, REFERENCES} from './ledger';
import {getReceiptCounter} from './receiptSeries';
import {normalizeSearchText} from './search';

// The rules that span records. Each check returns the first `{errorCode, path}`, or undefined.

// A record whose key is empty is not compared.
const UNIQUE_FIELDS = [
  ...COLLECTIONS.map(collection => ({
    collection,
    field: 'id',
    errorCode: 'duplicate_id',
    getKey: record => record.id,
  })),
  {
    collection: 'payments',
    field: 'receiptNumber',
    errorCode: 'duplicate_receipt_number',
    getKey: payment =>
      payment.receiptNumber && `${getReceiptCounter(payment)}:${payment.receiptNumber}`,
  },
  {
    collection: 'expenseCategories',
    field: 'name',
    errorCode: 'duplicate_category',
    getKey: category => normalizeSearchText(category.name),
  },
];

const findDuplicate = ledger => {
  for (const {collection, field, errorCode, getKey} of UNIQUE_FIELDS) {
    const seenKeys = new Set();
    const index = ledger[collection].findIndex(record => {
      const key = getKey(record);
      const isDuplicate = Boolean(key) && seenKeys.has(key);
      seenKeys.add(key);
      return isDuplicate;
    });
    if (index >= 0) {
      return {errorCode, path: `${collection}.${index}.${field}`};
    }
  }
};

/** Also returns the `target` collection, and the `targetId` that it lacks. */
export const findBrokenReference = ledger => {
  for (const {collection, field, target, isOptional} of REFERENCES) {
    const validIds = new Set(ledger[target].map(record => record.id));
    if (isOptional) {
      validIds.add(null);
    }
    const index = ledger[collection].findIndex(record => !validIds.has(record[field]));
    if (index >= 0) {
      return {
        errorCode: 'unknown_reference',
        path: `${collection}.${index}.${field}`,
        target,
        targetId: ledger[collection][index][field],
      };
    }
  }
};

/** Finds a sum past 2^53, where integers stop being exact. */
export const findInexactTotal = ({projects, instalments, adjustments, payments, expenses}) => {
  const totals = [
    sumField(projects, 'contractValue') + sumField(adjustments, 'amount'),
    ...[instalments, payments, expenses].map(records => sumField(records, 'amount')),
  ];
  return totals.every(Number.isSafeInteger) ? undefined : {errorCode: 'total_too_large', path: ''};
};

export const findIntegrityIssue = ledger => {
  const issue = findDuplicate(ledger) ?? findBrokenReference(ledger) ?? findInexactTotal(ledger);
  return issue && {errorCode: issue.errorCode, path: issue.path};
};
