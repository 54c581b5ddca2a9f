import {cleanNumericText} from './text';

// Combining marks (Latin and Arabic), tatweel and zero-width joiners.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u0610-\u061a\u064b-\u065f\u0670]|\u0640|\u200c|\u200d/g;
const LETTER_VARIANTS = {ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك'};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');
const PHONE_QUERY_PATTERN = /^[\d\s()+-]+$/;

/** Folds the spellings that readers treat as equal. NFKD splits hamza and madda from a letter. */
export const normalizeSearchText = text =>
  cleanNumericText(
    text
      .normalize('NFKD')
      .replace(IGNORED_MARKS, '')
      .replace(LETTER_VARIANT_PATTERN, letter => LETTER_VARIANTS[letter]),
  )
    .replace(/عبد ال/g, 'عبدال')
    .toLowerCase();

/** Returns a predicate that is true for normalized text containing every word of `query`. */
const createQueryMatcher = query => {
  const terms = normalizeSearchText(query).split(' ');
  return searchText => terms.every(term => searchText.includes(term));
};

export const matchesQuery = (text, query) => createQueryMatcher(query)(normalizeSearchText(text));

const extractDigits = text => cleanNumericText(text).replace(/\D/g, '');

/** Normalizes each item's text once, so that a keystroke only compares strings. */
export const createSearchIndex = (items, getText) =>
  items.map(item => ({
    item,
    searchText: normalizeSearchText(getText(item)),
    phoneDigits: item.phone ? extractDigits(item.phone) : '',
  }));

/** Matches words in any order, and a phone number whatever its spacing or leading zeros. */
export const searchItems = (searchIndex, query) => {
  const matchesText = createQueryMatcher(query);
  const queryDigits = PHONE_QUERY_PATTERN.test(cleanNumericText(query))
    ? extractDigits(query).replace(/^0+(?=[1-9])/, '')
    : '';
  return searchIndex
    .filter(
      ({searchText, phoneDigits}) =>
        matchesText(searchText) || (queryDigits !== '' && phoneDigits.includes(queryDigits)),
    )
    .map(({item}) => item);
};
