import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import {
  findPercentStyles,
  isSheetTooLarge,
  listColumnMerges,
  listSheetFileNames,
  rewriteCellsAsText,
  truncateSheet,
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

/**
 * Resolves `{sheets}` or `{errorCode}`, and rejects when the archive is damaged. A sheet above
 * `maxRowCount` is marked `isTooLarge` and keeps `sampleRowCount` rows, from which it is recognized.
 */
export const readXlsxSheets = async (bytes, {maxBytes, maxRowCount, sampleRowCount}) => {
  const parts = unzipXmlParts(bytes, maxBytes);
  if (!parts) {
    return {errorCode: 'file_too_large'};
  }
  if (!parts['xl/workbook.xml']) {
    return {errorCode: 'unsupported_file'};
  }
  const readPart = path => (parts[path] ? strFromU8(parts[path]) : '');
  const percentStyles = findPercentStyles(readPart('xl/styles.xml'));
  const detailsByFileName = new Map();
  for (const path of Object.keys(parts).filter(name => SHEET_PART_PATTERN.test(name))) {
    const sheetXml = readPart(path);
    const isTooLarge = isSheetTooLarge(sheetXml, maxRowCount);
    const keptXml = isTooLarge ? truncateSheet(sheetXml, sampleRowCount) : sheetXml;
    detailsByFileName.set(path.split('/').at(-1), {isTooLarge, merges: listColumnMerges(keptXml)});
    parts[path] = strToU8(rewriteCellsAsText(keptXml, percentStyles));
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
      ...detailsByFileName.get(fileNames[index]),
    })),
  };
};
