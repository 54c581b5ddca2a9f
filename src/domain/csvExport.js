import Papa from 'papaparse';

import {formatPlainAmount} from './money';
import {ENTRY_COLUMNS, listEntryRows} from './tables/entryTable';

const BYTE_ORDER_MARK = '\ufeff';

const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;
const BOOLEAN_PATTERN = /^(true|false)$/i;

// What a spreadsheet accepts between the digits of a number, a date or a time.
const MONTH_PATTERN = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/gi;
const NUMERIC_PATTERN = /^(?:[\p{Nd}\p{P}\p{Sc}\s+eEtT]|[ap]m)+$/iu;

/** True for text that a spreadsheet would run or convert, such as 005521, 2026-12, 1.10 or 12:30. */
const isConvertible = text =>
  FORMULA_PATTERN.test(text) ||
  BOOLEAN_PATTERN.test(text) ||
  (/\p{Nd}/u.test(text) &&
    !PLAIN_INTEGER_PATTERN.test(text) &&
    NUMERIC_PATTERN.test(text.replace(MONTH_PATTERN, '')));

const formatCell = (value, type) => {
  if (value === null || value === undefined) {
    return null;
  }
  if (type === 'amount') {
    return formatPlainAmount(value);
  }
  return type === 'text' && isConvertible(value) ? `'${value}` : value;
};

/** One header row, then one row per payment and expense, oldest first. */
export const serializeEntriesCsv = (ledger, monthRange) =>
  BYTE_ORDER_MARK +
  Papa.unparse([
    ENTRY_COLUMNS.map(({header}) => header),
    ...listEntryRows(ledger, monthRange).map(row =>
      ENTRY_COLUMNS.map(({key, type}) => formatCell(row[key], type)),
    ),
  ]);
