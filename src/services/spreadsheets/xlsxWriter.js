import writeXlsxFile from 'write-excel-file/universal-single-thread';

import {formatAmount} from '~domain/money';
import {LIGHT_COLORS} from '~theme/colors';

const {header, onHeader, surfaceMuted, inputBorder} = LIGHT_COLORS;

// Widths are in characters. The padding leaves room for a header's filter button.
const COLUMN_PADDING = 5;
const MAX_COLUMN_WIDTH = 60;
const HEADER_HEIGHT = 26;
const ROW_HEIGHT = 20;

// eslint-disable-next-line no-restricted-syntax -- A cell's style, not a React Native one.
const BOLD = {fontWeight: 'bold'};
const CELL_STYLE = {align: 'right', alignVertical: 'center', height: ROW_HEIGHT};
const HEADER_STYLE = {
  ...CELL_STYLE,
  ...BOLD,
  textColor: onHeader,
  backgroundColor: header,
  height: HEADER_HEIGHT,
};
const EMPHASIS_STYLES = {
  heading: {...BOLD, textColor: header, backgroundColor: surfaceMuted},
  total: {...BOLD, topBorderStyle: 'thin', topBorderColor: inputBorder},
};

// The library reads a Date in UTC.
const CELL_TYPES = {
  text: {format: '@', convertValue: text => text, getLength: text => text.length},
  date: {
    format: 'yyyy-mm-dd',
    convertValue: date => new Date(`${date}T00:00:00Z`),
    getLength: () => 10,
  },
  amount: {
    format: '#,##0.00',
    convertValue: amount => amount / 100,
    getLength: amount => formatAmount(amount).length + 2,
  },
  integer: {
    format: '0',
    convertValue: number => number,
    getLength: number => String(number).length,
  },
  percent: {format: '0%', convertValue: percent => percent / 100, getLength: () => 4},
};

const getCellType = (row, column) => CELL_TYPES[row.cellTypes?.[column.key] ?? column.type];

const hasValue = value => value !== null && value !== undefined && value !== '';

const createCell = (row, column) => {
  const {format, convertValue} = getCellType(row, column);
  const value = row[column.key];
  return {
    // The library takes the type from the value, and needs one to format an empty cell.
    ...(hasValue(value) ? {value: convertValue(value)} : {type: format === '@' ? String : Number}),
    format,
    ...CELL_STYLE,
    ...EMPHASIS_STYLES[row.emphasis],
  };
};

const fitColumnWidth = (column, rows) => {
  const length = rows.reduce(
    (maxLength, row) =>
      hasValue(row[column.key])
        ? Math.max(maxLength, getCellType(row, column).getLength(row[column.key]))
        : maxLength,
    column.header.length,
  );
  return Math.min(MAX_COLUMN_WIDTH, Math.max(column.minWidth ?? 0, length + COLUMN_PADDING));
};

// Sorting would scatter the sections of a table with headings.
const isFilterable = rows => rows.length > 0 && !rows.some(row => row.emphasis);

const createSheet = ({name, columns, rows}) => ({
  sheet: name,
  rightToLeft: true,
  stickyRowsCount: 1,
  autoFilter: isFilterable(rows) && {
    from: {row: 1, column: 1},
    to: {row: rows.length + 1, column: columns.length},
  },
  orientation: 'landscape',
  columns: columns.map(column => ({width: fitColumnWidth(column, rows)})),
  data: [
    columns.map(column => ({value: column.header, ...HEADER_STYLE})),
    ...rows.map(row => columns.map(column => createCell(row, column))),
  ],
});

/** Resolves the bytes of a right-to-left workbook with one worksheet per table. */
export const serializeWorkbook = async tables =>
  new Uint8Array(
    await writeXlsxFile(tables.map(createSheet), {
      fontFamily: 'Arial',
      fontSize: 11,
    }).toArrayBuffer(),
  );
