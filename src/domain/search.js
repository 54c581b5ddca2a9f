import {formatDialNumber} from './phone';
import {cleanNumericText} from './text';

// Combining marks (Latin and Arabic), tatweel and zero-width joiners.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u0610-\u061a\u064b-\u065f\u0670]|\u0640|\u200c|\u200d/g;
const LETTER_VARIANTS = {ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك'};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');
const HAMZA_BEFORE_WAW = /[ؤئء][\u064b-\u0652]*و/g;
const PHONE_QUERY_PATTERN = /^[\d\s().+-]+$/;
const PHONE_IN_TEXT_PATTERN = /\+?\d[\d ()-]{7,}\d/;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
const MIN_NATIONAL_DIGIT_COUNT = 5;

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

/**
 * Also folds the two seats of a hamza before waw, and the space in a compound name. This is no part
 * of `normalizeSearchText`, under which a stored ledger's category names must stay distinct.
 */
export const normalizeName = text =>
  normalizeSearchText(text.normalize('NFC').replace(HAMZA_BEFORE_WAW, 'ؤ'))
    .replace(/(^| )(ابو|عبد) /g, '$1$2')
    .replace(/ (الدين|الله)(?= |$)/g, '$1');

/** A word that is half typed may match under only one of the two spellings. */
const listSpellings = text => [normalizeSearchText(text), normalizeName(text)];

const removeDialPrefix = dialNumber => dialNumber.replace(/^\+|^0+(?=[1-9])/, '');

/** The query as typed, and without a country code of each length, for a number stored without one. */
const createPhoneMatcher = query => {
  const digits = removeDialPrefix(formatDialNumber(query));
  if (digits === '' || !PHONE_QUERY_PATTERN.test(cleanNumericText(query))) {
    return () => false;
  }
  const nationalNumbers = COUNTRY_CODE_LENGTHS.map(length => digits.slice(length)).filter(
    number => number.length >= MIN_NATIONAL_DIGIT_COUNT,
  );
  return dialNumber =>
    dialNumber.includes(digits) ||
    nationalNumbers.some(number => removeDialPrefix(dialNumber).startsWith(number));
};

/**
 * Normalizes each item's text once, so that a keystroke only compares strings. An item's phone
 * number is its `phone`, or else the first one in its text.
 */
export const createSearchIndex = (items, getText) =>
  items.map(item => {
    const searchText = listSpellings(getText(item)).join('\n');
    const phone = item.phone ?? PHONE_IN_TEXT_PATTERN.exec(searchText)?.[0];
    return {item, searchText, dialNumber: phone ? formatDialNumber(phone) : ''};
  });

/** Matches words in any order, and a phone number whatever its spacing or prefix. */
export const searchItems = (searchIndex, query) => {
  const termLists = listSpellings(query).map(spelling => spelling.split(' '));
  const matchesPhone = createPhoneMatcher(query);
  return searchIndex
    .filter(
      ({searchText, dialNumber}) =>
        termLists.some(terms => terms.every(term => searchText.includes(term))) ||
        matchesPhone(dialNumber),
    )
    .map(({item}) => item);
};
