import {ar} from '~translations/ar';

/**
 * @typedef {'text'|'date'|'amount'|'integer'|'percent'} CellType An amount is in hundredths.
 *
 * @typedef {object} Column
 * @property {string} key The field of a row that it shows. A null or absent value is an empty cell.
 * @property {string} header
 * @property {CellType} type
 * @property {number} [minWidth] In characters.
 * @property {boolean} [isOptional] It belongs to a feature that an office may not use.
 *
 * @typedef {object} Table The content of a worksheet or of a CSV file.
 * @property {string} name
 * @property {Column[]} columns
 * @property {object[]} rows A row's own `cellTypes` and `emphasis` (heading or total) are optional.
 */

export const createColumn = (key, type) => ({
  key,
  type,
  header: ar.accountantExport.columns[key],
});

export const createOptionalColumn = (key, type) => ({...createColumn(key, type), isOptional: true});

/** Leaves out the optional columns that no row uses. */
export const createTable = (name, columns, rows) => ({
  name,
  columns: columns.filter(({key, isOptional}) => !isOptional || rows.some(row => row[key])),
  rows,
});
