import {TOTAL_LABELS} from '~translations/spreadsheetTerms';

import {readAmountCell} from './amountCells';
import {getCellText, getNumericText, isBlankCell, listWords} from './cells';
import {IMPORT_FIELDS, matchHeader} from './layout';

const TOTAL_WORDS = new Set(listWords(TOTAL_LABELS));
const ZERO_PATTERN = /^[0.,]+%?$/;
const COUNT_PATTERN = /^\d+( \p{L}+)?$/u;

// A merged cell holds for each of its rows. A merged amount or name does not: it counts once.
const SHARED_FIELDS = ['clientName', 'startDate', 'progress', 'status', 'location', 'phone'];

const isUnused = cell => isBlankCell(cell) || ZERO_PATTERN.test(getNumericText(cell));

const isTotalLabel = cell => typeof cell === 'string' && TOTAL_WORDS.has(listWords(cell)[0]);

const isRepeatedHeader = ({name, contractValue}, headerCells) =>
  typeof contractValue === 'string' &&
  ((name === headerCells.name && contractValue === headerCells.contractValue) ||
    matchHeader(contractValue)?.field === 'contractValue');

/** A row that names both a project and a client is a project, even for the client "Total". */
const isLabelledTotal = (row, {name, clientName}) => {
  const isNoName = cell => isBlankCell(cell) || COUNT_PATTERN.test(getNumericText(cell));
  const names = [name, clientName].filter(cell => !isNoName(cell));
  if (names.length === 0) {
    return row.some(isTotalLabel);
  }
  return (names.length === 1 || name === clientName) && isTotalLabel(names[0]);
};

/** A last row that holds the sum of the others, under no name or beside a total's label. */
const isClosingSum = ({name, clientName, contractValue}, tableRows) =>
  ([name, clientName].every(isBlankCell) || isTotalLabel(name)) &&
  readAmountCell(contractValue).value ===
    tableRows.reduce((sum, {cells}) => sum + (readAmountCell(cells.contractValue).value ?? 0), 0);

/** Maps a row's index to the values that it takes from merged cells which start above it. */
const indexMergedCells = (rows, merges, {headerRowIndex, columns}) => {
  const cellsByRowIndex = new Map();
  merges.forEach(({columnIndex, firstRowIndex, lastRowIndex}) => {
    const field = SHARED_FIELDS.find(sharedField => columns[sharedField] === columnIndex);
    if (!field || firstRowIndex <= headerRowIndex) {
      return;
    }
    for (let index = firstRowIndex + 1; index <= Math.min(lastRowIndex, rows.length); index++) {
      cellsByRowIndex.set(index, {
        ...cellsByRowIndex.get(index),
        [field]: rows[firstRowIndex][columnIndex],
      });
    }
  });
  return cellsByRowIndex;
};

/**
 * Lists `{rowNumber, cells, isShifted}` for the rows under the header, with `cells` by field.
 * Empty rows, repeated headers and totals are left out. `isShifted` marks a CSV row that an
 * unquoted separator, as in 120,000, made longer than the table.
 */
export const listTableRows = ({rows, merges = []}, {headerRowIndex, columns}) => {
  const getCells = row =>
    Object.fromEntries(IMPORT_FIELDS.map(field => [field, row[columns[field]]]));
  const header = rows[headerRowIndex];
  const headerCells = getCells(header ?? []);
  const columnCount = header?.length > 1 ? header.length : Infinity;

  const tableRows = rows
    .map((row, rowIndex) => ({row, rowNumber: rowIndex + 1, cells: getCells(row)}))
    .slice(headerRowIndex + 1)
    .filter(
      ({row, cells}) =>
        !Object.values(cells).every(isUnused) &&
        !isRepeatedHeader(cells, headerCells) &&
        !isLabelledTotal(row, cells),
    );
  if (tableRows.length > 1 && isClosingSum(tableRows.at(-1).cells, tableRows.slice(0, -1))) {
    tableRows.pop();
  }
  const mergedCells = indexMergedCells(rows, merges, {headerRowIndex, columns});
  const isEveryRowLonger = tableRows.every(({row}) => row.length > columnCount);
  return tableRows.map(({row, rowNumber, cells}) => ({
    rowNumber,
    cells: {...cells, ...mergedCells.get(rowNumber - 1)},
    isShifted: row.slice(columnCount).some(cell => !isEveryRowLonger || getCellText(cell) !== ''),
  }));
};
