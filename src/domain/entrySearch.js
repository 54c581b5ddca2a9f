import {formatPlainAmount} from './money';
import {readAmountCell} from './projectImport/amountCells';
import {createSearchIndex, searchItems} from './search';
import {cleanNumericText} from './text';

const MINUS_SIGN = /(^| )[-−–](?=\d)/g;
const THOUSANDS_SEPARATORS = /[,،٬']/g;

/**
 * Indexes history rows by the texts of `listTexts(entry)`. Thousands of entries share a few names,
 * so each distinct text is normalized once.
 */
export const createEntryIndex = (rows, listTexts) => {
  const distinctTexts = new Set();
  const items = rows.map(row => {
    const texts = listTexts(row.entry).filter(Boolean);
    texts.forEach(text => distinctTexts.add(text));
    return {row, texts, amountText: formatPlainAmount(row.entry.amount)};
  });
  return {items, textIndex: createSearchIndex([...distinctTexts], text => text)};
};

/** A term matches a part of any text, the whole amount in any notation, or its first digits. */
const createTermMatcher = (term, textIndex, currencyCode) => {
  const matchingTexts = new Set(searchItems(textIndex, term));
  const amount = readAmountCell(term, currencyCode).value;
  const digits = term.replace(THOUSANDS_SEPARATORS, '').replace('٫', '.');
  return ({row, texts, amountText}) =>
    row.entry.amount === amount ||
    (digits !== '' && amountText.startsWith(digits)) ||
    texts.some(text => matchingTexts.has(text));
};

/** The rows that match every word of `query`, or all of it as an amount, such as "5 750 ريال". */
export const searchEntries = ({items, textIndex}, query, currencyCode) => {
  // A refund is shown with a minus sign, and stored without one.
  const text = cleanNumericText(query).replace(MINUS_SIGN, '$1');
  const amount = readAmountCell(text, currencyCode).value;
  const matchers = text.split(' ').map(term => createTermMatcher(term, textIndex, currencyCode));
  return items
    .filter(item => item.row.entry.amount === amount || matchers.every(isMatch => isMatch(item)))
    .map(item => item.row);
};
