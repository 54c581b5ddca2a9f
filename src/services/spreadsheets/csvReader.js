/* global TextDecoder -- Hermes has it built in. */
import Papa from 'papaparse';

import {detectLayout, MAX_TITLE_ROWS} from '~domain/projectImport/layout';

const DELIMITERS = [',', ';', '\t', '|', '؛'];

// Above the row limit, since a spreadsheet also saves its formatted empty rows.
const MAX_LINE_COUNT = 20_000;
const CONTENT_PATTERN = /[\p{L}\p{N}]/u;

const decodeUtf8 = bytes => {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    return null;
  }
};

/** Papa's detection fails on title rows, so the delimiter that yields the most headers is used. */
const findDelimiter = text => {
  const candidates = DELIMITERS.map(delimiter => ({
    rows: Papa.parse(text, {delimiter, preview: MAX_TITLE_ROWS + 1, fastMode: false}).data,
  }));
  const {sheetIndex, columns} = detectLayout(candidates);
  return Object.keys(columns).length > 0 ? DELIMITERS[sheetIndex] : undefined;
};

/** Returns `{sheets}` with one unnamed sheet, or `{errorCode}`. */
export const readCsvSheets = (bytes, {maxRowCount}) => {
  const text = decodeUtf8(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined || text.includes('\0')) {
    return {errorCode: 'unsupported_encoding'};
  }
  const {data, errors, meta} = Papa.parse(text, {
    delimiter: findDelimiter(text),
    preview: MAX_LINE_COUNT,
    fastMode: false,
  });
  const hasUnreadContent = meta.truncated && CONTENT_PATTERN.test(text.slice(meta.cursor));
  if (hasUnreadContent || data.filter(row => row.some(Boolean)).length > maxRowCount) {
    return {errorCode: 'too_many_rows'};
  }
  if (errors.some(({type}) => type === 'Quotes')) {
    return {errorCode: 'unbalanced_quotes'};
  }
  return {sheets: [{name: '', rows: data}]};
};
