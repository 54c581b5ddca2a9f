// The XLSX reader returns an error cell as empty and a percent cell as a bare fraction, reports no
// merged cells, and pads every row to the farthest cell. These functions work on the XML instead.

const CELL_PATTERN = /<((?:\w+:)?c) ([^>]*[^/>])>(.*?)<\/\1>/gs;
const VALUE_PATTERN = /(<(?:\w+:)?v>)([^<]+)/;
const FORMULA_PATTERN = /<(?:\w+:)?f[ />]/;
const FILLED_ROW_PATTERN = /<(?:\w+:)?(?:v>[^<]|is>).*?<\/(?:\w+:)?row>/gs;
// A cell beyond column ZZ or row 19,999.
const FAR_CELL_PATTERN =
  /<(?:\w+:)?c [^>]*?\br="(?:[A-Z]{3}\d+|[A-Z]+(?:[2-9]\d{4}|\d{6,}))"[^/>]*>/;

const ROW_PATTERN = /<((?:\w+:)?row)(?: [^>]*[^/>])?>.*?<\/\1>/gs;
const SHEET_DATA_PATTERN = /(<((?:\w+:)?sheetData)>).*(<\/\2>)/s;

const COLUMN_MERGE_PATTERN = /^([A-Z]+)(\d+):\1(\d+)$/;

const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
const LITERAL_PATTERN = /&quot;.*?&quot;|\\./g;

const getAttribute = (tag, name) => tag.split(` ${name}="`)[1]?.split('"')[0];

const listTags = (xml, name) => xml.match(new RegExp(`<(\\w+:)?${name}\\b[^>]*>`, 'g')) ?? [];

/** The values of a cell's `s` attribute that show its number multiplied by 100. */
export const findPercentStyles = stylesXml => {
  const customFormatIds = listTags(stylesXml, 'numFmt')
    .filter(tag => /[%٪]/.test(getAttribute(tag, 'formatCode')?.replace(LITERAL_PATTERN, '')))
    .map(tag => getAttribute(tag, 'numFmtId'));
  const formatIds = [...BUILT_IN_PERCENT_FORMAT_IDS, ...customFormatIds];
  return listTags(stylesXml.split('cellXfs')[1] ?? '', 'xf').flatMap((tag, styleIndex) =>
    formatIds.includes(getAttribute(tag, 'numFmtId')) ? [String(styleIndex)] : [],
  );
};

export const isSheetTooLarge = (sheetXml, maxRowCount) =>
  sheetXml.match(FILLED_ROW_PATTERN)?.length > maxRowCount || FAR_CELL_PATTERN.test(sheetXml);

/** Keeps the first `rowCount` rows that have no far cell. */
export const truncateSheet = (sheetXml, rowCount) => {
  const rows = (sheetXml.match(ROW_PATTERN) ?? [])
    .slice(0, rowCount)
    .filter(row => !FAR_CELL_PATTERN.test(row));
  return sheetXml.replace(
    SHEET_DATA_PATTERN,
    (_sheetData, startTag, _tagName, endTag) => startTag + rows.join('') + endTag,
  );
};

/**
 * Rewrites error cells and percent cells as the text that they show: "#REF!" and "75%". A formula
 * that was saved without its result becomes an error too.
 */
export const rewriteCellsAsText = (sheetXml, percentStyles) =>
  sheetXml.replace(CELL_PATTERN, (cell, tagName, attributeText, content) => {
    const attributes = ` ${attributeText}`;
    const type = getAttribute(attributes, 't') ?? 'n';
    const createTextCell = textContent =>
      `<${tagName} r="${getAttribute(attributes, 'r')}" t="str">${textContent}</${tagName}>`;
    if (type === 'e') {
      return createTextCell(content);
    }
    if (type === 'n' && FORMULA_PATTERN.test(content) && !VALUE_PATTERN.test(content)) {
      return createTextCell('<v>#N/A</v>');
    }
    if (type === 'n' && percentStyles.includes(getAttribute(attributes, 's'))) {
      return createTextCell(
        content.replace(
          VALUE_PATTERN,
          (_, tag, value) => `${tag}${Number((value * 100).toFixed(6))}%`,
        ),
      );
    }
    return cell;
  });

/** The file name of each worksheet's part, in the order of the workbook. */
export const listSheetFileNames = (workbookXml, relationshipsXml) => {
  const relationships = listTags(relationshipsXml, 'Relationship');
  return listTags(workbookXml, 'sheet').map(sheet => {
    const relationship = relationships.find(tag =>
      sheet.includes(`:id="${getAttribute(tag, 'Id')}"`),
    );
    return getAttribute(relationship ?? '', 'Target')
      ?.split('/')
      .at(-1);
  });
};

const getColumnIndex = letters =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;

/** Lists `{columnIndex, firstRowIndex, lastRowIndex}` for the cells merged down one column. */
export const listColumnMerges = sheetXml =>
  listTags(sheetXml, 'mergeCell')
    .map(tag => COLUMN_MERGE_PATTERN.exec(getAttribute(tag, 'ref')))
    .filter(Boolean)
    .map(([, letters, firstRowNumber, lastRowNumber]) => ({
      columnIndex: getColumnIndex(letters),
      firstRowIndex: firstRowNumber - 1,
      lastRowIndex: lastRowNumber - 1,
    }));
