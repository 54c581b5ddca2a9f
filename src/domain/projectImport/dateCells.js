import {ar} from '~translations/ar';
import {MONTH_NAMES} from '~translations/spreadsheetTerms';

import {getMaxEntryDate, isRealDate} from '../dates';
import {getCellText, getLabelKey, getNumericText, indexLabels, isBlankCell} from './cells';

const MIN_DATE = '1950-01-01';
const MONTH_COUNT = 12;

// A date cell that lost its format holds the days since this one.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const SERIAL_PATTERN = /^\d{5}(\.\d+)?$/;

const HIJRI_PATTERN = /(^|\D)1[34]\d\d(\D|$)|\d ?(هـ?|a?h)\.?$/i;
const SUFFIX_PATTERN = /([T ,]+\d{1,2}:\d\d.*| ?م\.?)$/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/i;

const YEAR_FIRST_PATTERNS = [
  /^(\d{4})[^\p{L}\d]+(\d\d?)[^\p{L}\d]+(\d\d?)$/u,
  /^(\d{4})(\d\d)(\d\d)$/,
];
const YEAR_LAST_PATTERN = /^(\d\d?)[^\p{L}\d]+(\d\d?)[^\p{L}\d]+(\d{4}|\d\d)$/u;
const DAY_AND_YEAR_PATTERN = /^\D*(\d\d?)\D+(\d{4}|\d\d)$/;

const MONTHS_BY_KEY = indexLabels(
  Object.fromEntries(
    MONTH_NAMES.map((names, index) => [index + 1, [ar.dates.months[index], ...names]]),
  ),
);

const getDateText = cell => {
  const text = getNumericText(cell);
  return SERIAL_PATTERN.test(text)
    ? getCellText(new Date(SERIAL_EPOCH_MS + Number(text) * DAY_MS))
    : text.replace(SUFFIX_PATTERN, '').replace(ORDINAL_PATTERN, '$1');
};

/** The order that a date such as 15/6/2026 proves, or null when it proves none. */
const getProvenOrder = text => {
  const [, first, second] = YEAR_LAST_PATTERN.exec(text) ?? [];
  const isFirstDay = Number(first) > MONTH_COUNT;
  const isSecondDay = Number(second) > MONTH_COUNT;
  if (HIJRI_PATTERN.test(text) || isFirstDay === isSecondDay) {
    return null;
  }
  return isFirstDay ? 'dayFirst' : 'monthFirst';
};

const joinDate = (year, month, day) =>
  `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

const parseDateText = (text, columnOrder) => {
  const yearFirst = YEAR_FIRST_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  if (yearFirst) {
    return {value: joinDate(...yearFirst.slice(1))};
  }
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (year) {
    const order = getProvenOrder(text) ?? columnOrder;
    if (order === 'mixed' && Number(first) !== Number(second)) {
      return {errorCode: 'ambiguous_date'};
    }
    return {
      value: order === 'monthFirst' ? joinDate(year, first, second) : joinDate(year, second, first),
    };
  }
  const month = MONTHS_BY_KEY.get(getLabelKey(text.replace(/\d/g, '')));
  const dayAndYear = DAY_AND_YEAR_PATTERN.exec(text);
  return month && dayAndYear
    ? {value: joinDate(dayAndYear[2], month, dayAndYear[1])}
    : {errorCode: 'invalid_date'};
};

const findColumnOrder = cells => {
  const orders = new Set(
    cells.filter(cell => typeof cell === 'string').map(cell => getProvenOrder(getDateText(cell))),
  );
  if (!orders.has('monthFirst')) {
    return 'dayFirst';
  }
  return orders.has('dayFirst') ? 'mixed' : 'monthFirst';
};

/** Text dates are day first, unless `columnCells` show otherwise. A blank date is `today`. */
export const createDateReader = (columnCells, today) => {
  const columnOrder = findColumnOrder(columnCells);
  const maxDate = getMaxEntryDate(today);

  return cell => {
    if (isBlankCell(cell)) {
      return {value: today};
    }
    const text = getDateText(cell);
    if (HIJRI_PATTERN.test(text)) {
      return {errorCode: 'hijri_date'};
    }
    const {value, errorCode} = parseDateText(text, columnOrder);
    if (errorCode || !isRealDate(value) || value < MIN_DATE) {
      return {errorCode: errorCode ?? 'invalid_date'};
    }
    return value > maxDate ? {errorCode: 'date_too_late'} : {value};
  };
};
