import {
  AMOUNT_HEADER_FILLERS,
  COLUMN_HEADERS,
  DATE_ANNOTATION_PATTERN,
} from '~translations/spreadsheetTerms';

import {getCellText, getLabelKey, getNumericText, isBlankCell, listWords} from './cells';
import {findCurrencyCodes} from './currencyLabels';

/**
 * @typedef {{name: string, rows: Array<Array>, merges?: object[], isTooLarge?: boolean}} Sheet
 * @typedef {object} Layout Where a project list is in a workbook.
 * @property {number} sheetIndex
 * @property {number} headerRowIndex The data starts after this row, which is -1 when it is first.
 * @property {Object<string, number>} columns The column index of each field that has a column.
 * @property {boolean} isAmbiguous Two columns fit one field equally, so the user must choose.
 */

export const IMPORT_FIELDS = Object.keys(COLUMN_HEADERS);
export const REQUIRED_FIELDS = ['name', 'clientName', 'contractValue'];
export const MAX_TITLE_ROWS = 50;

const AMOUNT_FIELDS = ['contractValue', 'paid'];
const GENERIC_AMOUNT_RANK = COLUMN_HEADERS.contractValue.length - 1;
const OPTIONAL_FIELD_COUNT = IMPORT_FIELDS.length - REQUIRED_FIELDS.length;
const SAMPLE_ROW_COUNT = 50;
const FILLER_WORDS = new Set(listWords(AMOUNT_HEADER_FILLERS));
const ANNOTATION_PATTERN = /[([]([^)\]]*)[)\]]/g;

// Also matches «بالريال».
const findUnitCodes = label => findCurrencyCodes(label.replace(/^بال/, ''));
const isCurrency = label => findUnitCodes(label).length > 0;

/** The currencies that the unit in a header such as «قيمة العقد (USD)» can mean. */
export const findHeaderCurrencyCodes = cell =>
  getCellText(cell)
    .split(/[\s()[\]]+/)
    .flatMap(findUnitCodes);

const removeUnits = header =>
  header
    .replace(ANNOTATION_PATTERN, (annotation, text) =>
      isCurrency(text) || DATE_ANNOTATION_PATTERN.test(text) ? ' ' : annotation,
    )
    .split(/\s+/)
    .filter(word => !isCurrency(word))
    .join(' ');

const getShortKey = header =>
  listWords(header)
    .filter(word => !FILLER_WORDS.has(word))
    .join('');

const HEADERS = IMPORT_FIELDS.flatMap(field =>
  COLUMN_HEADERS[field].flatMap((headers, rank) => headers.map(header => ({header, field, rank}))),
);

// Built from the last header to the first, so that the best rank stays for a key.
const indexHeaders = (entries, getKey) =>
  new Map([...entries].reverse().map(entry => [getKey(entry.header), entry]));
const HEADERS_BY_KEY = indexHeaders(HEADERS, getLabelKey);
const AMOUNT_HEADERS_BY_SHORT_KEY = indexHeaders(
  HEADERS.filter(({field}) => AMOUNT_FIELDS.includes(field)),
  getShortKey,
);

/** Returns `{field, rank}` for a cell that is a known header; a lower rank is a better match. */
export const matchHeader = cell => {
  if (typeof cell !== 'string') {
    return undefined;
  }
  const header = removeUnits(cell);
  const shortKey = getShortKey(header);
  const match =
    HEADERS_BY_KEY.get(getLabelKey(header)) ??
    (shortKey === '' ? undefined : AMOUNT_HEADERS_BY_SHORT_KEY.get(shortKey));
  // «المدفوع %» is a share of the contract, not an amount.
  return /[%٪]/.test(cell) && match?.field !== 'progress' ? undefined : match;
};

const matchColumns = row => {
  const matches = row.map((cell, columnIndex) => ({...matchHeader(cell), columnIndex}));
  const columns = {};
  let isAmbiguous = false;
  IMPORT_FIELDS.forEach(field => {
    const [best, secondBest] = matches
      .filter(match => match.field === field)
      .sort((first, second) => first.rank - second.rank);
    if (best) {
      columns[field] = best.columnIndex;
      isAmbiguous ||= best.rank === secondBest?.rank;
    }
  });
  return {columns, isAmbiguous};
};

const countFilledCells = row => row.filter(cell => !isBlankCell(cell)).length;

/** The first of the items with the highest score. */
const findBest = (items, getScore) => {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
};

const scoreColumns = columns =>
  Object.keys(columns).length +
  REQUIRED_FIELDS.filter(field => field in columns).length * IMPORT_FIELDS.length;

/** With no known header, the table starts at the first wide row, which is data if it has a number. */
const findUnknownHeaderIndex = rows => {
  const rowIndex = rows.findIndex(row => countFilledCells(row) >= REQUIRED_FIELDS.length);
  const hasNumber = rows[rowIndex]?.some(cell => /^\d/.test(getNumericText(cell)));
  return hasNumber ? rowIndex - 1 : rowIndex;
};

/** Finds the header row and the columns of one sheet. */
export const detectSheetLayout = (sheets, sheetIndex) => {
  const rows = sheets[sheetIndex].rows.slice(0, MAX_TITLE_ROWS + 1);
  const candidates = rows
    .map((row, headerRowIndex) => ({sheetIndex, headerRowIndex, ...matchColumns(row)}))
    .filter(({columns}) => Object.keys(columns).length >= 2);
  return (
    findBest(candidates, ({columns}) => scoreColumns(columns)) ?? {
      sheetIndex,
      headerRowIndex: findUnknownHeaderIndex(rows),
      columns: {},
      isAmbiguous: false,
    }
  );
};

export const isLayoutComplete = ({columns, isAmbiguous}) =>
  !isAmbiguous && REQUIRED_FIELDS.every(field => field in columns);

/** A sheet of payments also has a project and a client, beside a header as generic as «المبلغ». */
const scoreSheet = ({rows}, {headerRowIndex, columns}) => {
  if (rows.length <= headerRowIndex + 1) {
    return -1;
  }
  const amountHeader = matchHeader(rows[headerRowIndex]?.[columns.contractValue]);
  const penalty = amountHeader?.rank === GENERIC_AMOUNT_RANK ? OPTIONAL_FIELD_COUNT : 0;
  return scoreColumns(columns) - penalty;
};

/** Chooses the sheet that looks most like a project list, and prefers one with rows. */
export const detectLayout = sheets =>
  findBest(
    sheets.map((_, sheetIndex) => detectSheetLayout(sheets, sheetIndex)),
    layout => scoreSheet(sheets[layout.sheetIndex], layout),
  );

/** Gives `field` the column, which no other field keeps, or no column when `columnIndex` is null. */
export const assignColumn = (columns, field, columnIndex) => ({
  ...Object.fromEntries(
    Object.entries(columns).filter(([key, index]) => key !== field && index !== columnIndex),
  ),
  ...(columnIndex !== null && {[field]: columnIndex}),
});

/** Lists `{columnIndex, header, sample}` for each column with content; `sample` is its first value. */
export const listColumns = (sheets, {sheetIndex, headerRowIndex}) => {
  const {rows} = sheets[sheetIndex];
  const header = rows[headerRowIndex] ?? [];
  const dataRows = rows.slice(headerRowIndex + 1, headerRowIndex + 1 + SAMPLE_ROW_COUNT);
  const columnCount = Math.max(header.length, ...dataRows.map(row => row.length));
  return Array.from({length: columnCount}, (_, columnIndex) => ({
    columnIndex,
    header: getCellText(header[columnIndex]),
    sample: getCellText(dataRows.map(row => row[columnIndex]).find(cell => !isBlankCell(cell))),
  })).filter(column => column.header || column.sample);
};
