import * as v from 'valibot';

import {STATUS_LABELS} from '~translations/spreadsheetTerms';

import {readAmountCell} from './amountCells';
import {getCellText, getLabelKey, indexLabels, isBlankCell} from './cells';
import {createDateReader} from './dateCells';
import {findHeaderCurrencyCodes, isLayoutComplete} from './layout';
import {createProgressReader} from './progressCells';
import {listTableRows} from './tableRows';
import {createNameInputSchema, phoneInputSchema} from '../schemas/inputs';
import {RECORD_SCHEMAS} from '../schemas/records';

/**
 * @typedef {object} ImportedProject Amounts are in hundredths.
 * @property {string} name
 * @property {string} clientName
 * @property {number} contractValue
 * @property {number} paid
 * @property {string} startDate
 * @property {number} progress
 * @property {string} status
 * @property {string} [location]
 * @property {string} [phone]
 * @property {string} [notes]
 *
 * @typedef {object} RowIssue Why a row is not imported.
 * @property {number} rowNumber As the spreadsheet shows it.
 * @property {string} name The row's project name, which may be empty.
 * @property {string} errorCode
 * @property {string} [field]
 * @property {string} [text] The content of the field's cell.
 */

export const MAX_PROJECT_ROWS = 5000;

const STATUSES_BY_KEY = indexLabels(STATUS_LABELS);
const DITTO_PATTERN = /^["'“”„»«〃/=,،\s]+$/;
const FORMULA_ERROR_PATTERN = /^#(REF!|N\/A|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|CALC!)$/;

const getText = cell => (isBlankCell(cell) ? '' : getCellText(cell));

const createTextReader = schema => cell => {
  const result = v.safeParse(schema, getText(cell));
  return result.success ? {value: result.output} : {errorCode: result.issues[0].message};
};

const readStatus = cell => {
  const value = isBlankCell(cell) ? 'active' : STATUSES_BY_KEY.get(getLabelKey(getCellText(cell)));
  return value ? {value} : {errorCode: 'unknown_status'};
};

/** A name that is only a ditto mark stands for another row's, which is not guessed. */
const createNameReader = schema => {
  const readText = createTextReader(createNameInputSchema(schema));
  return cell =>
    DITTO_PATTERN.test(getCellText(cell)) ? {errorCode: 'ditto_mark'} : readText(cell);
};

const createAmountReader = (header, currencyCode) => {
  const headerCodes = findHeaderCurrencyCodes(header);
  const isOtherCurrency =
    currencyCode && headerCodes.length > 0 && !headerCodes.includes(currencyCode);
  return cell => {
    const result = readAmountCell(cell, currencyCode);
    return isOtherCurrency && result.value > 0 ? {errorCode: 'other_currency'} : result;
  };
};

const createCellReaders = (tableRows, getHeader, {today, currencyCode}) => {
  const readContractValue = createAmountReader(getHeader('contractValue'), currencyCode);
  const getColumn = field => tableRows.map(({cells}) => cells[field]);
  const projectFields = RECORD_SCHEMAS.projects.entries;
  return {
    name: createNameReader(projectFields.name),
    clientName: createNameReader(RECORD_SCHEMAS.clients.entries.name),
    // A dash is an explicit 0, whereas an empty cell may be an omission.
    contractValue: cell =>
      getCellText(cell) === '' ? {errorCode: 'required'} : readContractValue(cell),
    paid: createAmountReader(getHeader('paid'), currencyCode),
    startDate: createDateReader(getColumn('startDate'), today),
    progress: createProgressReader(getColumn('progress')),
    status: readStatus,
    location: createTextReader(projectFields.location),
    phone: createTextReader(phoneInputSchema),
    notes: createTextReader(projectFields.notes),
  };
};

/** Two numbers, or a number with a name, cannot be dialled, so they are kept as a note. */
const moveInvalidPhoneToNotes = (cells, readers) =>
  readers.phone(cells.phone).errorCode
    ? {...cells, phone: null, notes: `${getText(cells.notes)}\n${getText(cells.phone)}`}
    : cells;

/** Returns `{project}`, or the first cell's `{errorCode, field, text}`. */
const readProject = (cells, readers) => {
  const project = {};
  for (const [field, readCell] of Object.entries(readers)) {
    const cell = cells[field];
    const {value, errorCode} = FORMULA_ERROR_PATTERN.test(cell)
      ? {errorCode: 'formula_error'}
      : readCell(cell);
    if (errorCode) {
      return {errorCode, field, text: getCellText(cell)};
    }
    if (value !== null && value !== '') {
      project[field] = value;
    }
  }
  return {project};
};

/** Returns `{rows: [{rowNumber, project}], issues}` for the sheet of `layout`, or `{errorCode}`. */
export const readProjectRows = (sheets, layout, options) => {
  if (sheets[layout.sheetIndex].isTooLarge) {
    return {errorCode: 'too_many_rows'};
  }
  if (sheets[layout.sheetIndex].rows.every(row => row.every(isBlankCell))) {
    return {rows: [], issues: []};
  }
  if (!isLayoutComplete(layout)) {
    return {errorCode: 'columns_not_recognized'};
  }
  const tableRows = listTableRows(sheets[layout.sheetIndex], layout);
  if (tableRows.length > MAX_PROJECT_ROWS) {
    return {errorCode: 'too_many_rows'};
  }
  const headerRow = sheets[layout.sheetIndex].rows[layout.headerRowIndex];
  const getHeader = field => headerRow?.[layout.columns[field]];
  const readers = createCellReaders(tableRows, getHeader, options);
  const rows = [];
  const issues = [];
  tableRows.forEach(({rowNumber, cells, isShifted}) => {
    const {project, ...issue} = isShifted
      ? {errorCode: 'shifted_cells'}
      : readProject(moveInvalidPhoneToNotes(cells, readers), readers);
    if (project) {
      rows.push({rowNumber, project});
    } else {
      issues.push({rowNumber, name: getText(cells.name), ...issue});
    }
  });
  return {rows, issues};
};
