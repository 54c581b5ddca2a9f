import {detectLayout, MAX_TITLE_ROWS} from '~domain/projectImport/layout';
import {MAX_PROJECT_ROWS, readProjectRows} from '~domain/projectImport/projectRows';

import {logError} from './logError';
import {readCsvSheets} from './spreadsheets/csvReader';
import {readXlsxSheets} from './spreadsheets/xlsxReader';

export const MAX_WORKBOOK_BYTES = 20 * 1024 * 1024;

const LIMITS = {
  maxBytes: MAX_WORKBOOK_BYTES,
  maxRowCount: MAX_PROJECT_ROWS + MAX_TITLE_ROWS,
  sampleRowCount: 2 * MAX_TITLE_ROWS,
};

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// The container of both an .xls file and a password-protected .xlsx file.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const hasSignature = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);

/** Resolves `{sheets}` for the bytes of an .xlsx or UTF-8 .csv file, or `{errorCode}`. */
export const readSheets = async bytes => {
  if (bytes.length > LIMITS.maxBytes) {
    return {errorCode: 'file_too_large'};
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    return {errorCode: 'legacy_or_protected_file'};
  }
  if (!hasSignature(bytes, ZIP_SIGNATURE)) {
    return readCsvSheets(bytes, LIMITS);
  }
  try {
    return await readXlsxSheets(bytes, LIMITS);
  } catch (error) {
    logError('readXlsxSheets', error);
    return {errorCode: 'damaged_file'};
  }
};

/** Reads a project list with its detected layout. Resolves `{projects, issues}` or `{errorCode}`. */
export const parseProjectWorkbook = async (bytes, today) => {
  const {sheets, errorCode} = await readSheets(new Uint8Array(bytes));
  if (errorCode) {
    return {errorCode};
  }
  const result = readProjectRows(sheets, detectLayout(sheets), {today});
  return result.errorCode
    ? result
    : {projects: result.rows.map(({project}) => project), issues: result.issues};
};
