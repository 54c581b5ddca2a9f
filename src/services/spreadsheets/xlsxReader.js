import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import {
  findPercentStyles,
  isSheetTooLarge,
  listColumnMerges,
  listSheetFileNames,
  rewriteCellsAsText,
} from './xlsxCells';

const XML_PART_PATTERN = /\.xml(\.rels)?$/;
const SHEET_PART_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

/** Returns the XML parts by path, or null when they would inflate past `maxBytes`. */
const unzipXmlParts = (bytes, maxBytes) => {
  let inflatedBytes = 0;
  const parts = unzipSync(bytes, {
    filter: ({name, originalSize}) => {
      const isXml = XML_PART_PATTERN.test(name);
      inflatedBytes += isXml ? originalSize : 0;
      return isXml && inflatedBytes <= maxBytes;
    },
  });
  return inflatedBytes > maxBytes ? null : parts;
};

/** Resolves `{sheets}` or `{errorCode}`, and rejects when the archive is damaged. */
export const readXlsxSheets = async (bytes, {maxBytes, maxRowCount}) => {
  const parts = unzipXmlParts(bytes, maxBytes);
  if (!parts) {
    return {errorCode: 'file_too_large'};
  }
  if (!parts['xl/workbook.xml']) {
    return {errorCode: 'unsupported_file'};
  }
  const readPart = path => (parts[path] ? strFromU8(parts[path]) : '');
  const percentStyles = findPercentStyles(readPart('xl/styles.xml'));
  const mergesByFileName = new Map();
  for (const path of Object.keys(parts).filter(name => SHEET_PART_PATTERN.test(name))) {
    const sheetXml = readPart(path);
    if (isSheetTooLarge(sheetXml, maxRowCount)) {
      return {errorCode: 'too_many_rows'};
    }
    mergesByFileName.set(path.split('/').at(-1), listColumnMerges(sheetXml));
    parts[path] = strToU8(rewriteCellsAsText(sheetXml, percentStyles));
  }
  // The reader inflates a part above 512 KB in a Worker, which Hermes lacks. Level 0 stores each.
  const sheets = await readXlsxFile(zipSync(parts, {level: 0}));
  const fileNames = listSheetFileNames(
    readPart('xl/workbook.xml'),
    readPart('xl/_rels/workbook.xml.rels'),
  );
  return {
    sheets: sheets.map(({sheet, data}, index) => ({
      name: sheet,
      rows: data,
      merges: mergesByFileName.get(fileNames[index]),
    })),
  };
};
