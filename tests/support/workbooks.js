import {readFileSync} from 'node:fs';
import path from 'node:path';

import {strFromU8, unzipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

export const readWorkbookFixture = name =>
  new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/workbooks', name)));

export const encodeCsv = lines => new TextEncoder().encode(lines.join('\r\n'));

/** `rowsBySheetName` holds cells as write-excel-file takes them. */
export const buildWorkbook = async rowsBySheetName => {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
};

/** Resolves each sheet's rows as objects keyed by header, under the sheet's name. */
export const readWorkbook = async bytes =>
  Object.fromEntries(
    (await readXlsxFile(bytes)).map(({sheet, data: [headers, ...rows]}) => [
      sheet,
      rows.map(row => Object.fromEntries(headers.map((header, index) => [header, row[index]]))),
    ]),
  );

export const listSheetXml = bytes =>
  Object.entries(unzipSync(bytes))
    .filter(([name]) => /worksheets\/[^/]+\.xml$/.test(name))
    .map(([, content]) => strFromU8(content));
