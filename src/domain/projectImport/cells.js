import {normalizeSearchText} from '../search';
import {cleanNumericText, cleanText} from '../text';

// A cell is a string, a number, a boolean, a Date in UTC, or null. Each cell reader returns
// `{value}` or `{errorCode}`.

const DASHES_PATTERN = /^[-_ـ‐-―−\s]*$/;
const NONE_PATTERN = /^(لا ?يوجد|لا شي[ءئ]|none|nil)$/i;
const WORD_PATTERN = /[\p{L}\d]+/gu;
const ARTICLE_PATTERN = /^ال(?=..)/;

export const getCellText = cell =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : cleanText(String(cell ?? ''));

/** An empty cell, a dash, or a word for "none". */
export const isBlankCell = cell => {
  if (typeof cell !== 'string') {
    return cell === null || cell === undefined;
  }
  const text = cleanText(cell);
  return DASHES_PATTERN.test(text) || NONE_PATTERN.test(text);
};

/** Western digits, without the leading apostrophe that marks a spreadsheet cell as text. */
export const getNumericText = cell => cleanNumericText(getCellText(cell)).replace(/^'/, '');

/** The words of a label, without punctuation, spelling variants or the Arabic article. */
export const listWords = text =>
  (normalizeSearchText(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(WORD_PATTERN) ?? []).map(
    word => word.replace(ARTICLE_PATTERN, ''),
  );

export const getLabelKey = text => listWords(text).join('');

/** Turns `{value: [label, …]}` into a Map from each label's key to its value. */
export const indexLabels = labelsByValue =>
  new Map(
    Object.entries(labelsByValue).flatMap(([value, labels]) =>
      labels.map(label => [getLabelKey(label), value]),
    ),
  );
