import {sumField} from './collections';
import {COLLECTIONS, REFERENCES} from './ledger';
import {normalizeSearchText} from './search';

// The rules that span records. Each check returns the first `{errorCode, path}`, or undefined.

const UNIQUE_FIELDS = [
  ...COLLECTIONS.map(collection => ({collection, field: 'id', errorCode: 'duplicate_id'})),
  {collection: 'payments', field: 'receiptNumber', errorCode: 'duplicate_receipt_number'},
  {
    collection: 'expenseCategories',
    field: 'name',
    errorCode: 'duplicate_category',
    normalize: normalizeSearchText,
  },
];

const findDuplicate = ledger => {
  for (const {collection, field, errorCode, normalize = value => value} of UNIQUE_FIELDS) {
    const seenValues = new Set();
    const index = ledger[collection].findIndex(record => {
      const value = normalize(record[field]);
      const isDuplicate = Boolean(value) && seenValues.has(value);
      seenValues.add(value);
      return isDuplicate;
    });
    if (index >= 0) {
      return {errorCode, path: `${collection}.${index}.${field}`};
    }
  }
};

const findBrokenReference = ledger => {
  for (const {collection, field, target} of REFERENCES) {
    const targetIds = new Set(ledger[target].map(record => record.id));
    const index = ledger[collection].findIndex(record => !targetIds.has(record[field]));
    if (index >= 0) {
      return {errorCode: 'unknown_reference', path: `${collection}.${index}.${field}`};
    }
  }
};

const findInexactTotal = ({projects, payments, expenses}) => {
  const totals = [
    sumField(projects, 'contractValue'),
    sumField(payments, 'amount'),
    sumField(expenses, 'amount'),
  ];
  return totals.every(Number.isSafeInteger) ? undefined : {errorCode: 'total_too_large', path: ''};
};

export const findIntegrityIssue = ledger =>
  findDuplicate(ledger) ?? findBrokenReference(ledger) ?? findInexactTotal(ledger);
