import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isExists} from 'date-fns/isExists';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

// A date is a "YYYY-MM-DD" string and a month is "YYYY-MM", so neither has a time zone.
export const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIMESTAMP_PATTERN =
  /^\d{4}-\d{2}-\d{2}[T ]([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?(Z|[+-][01]\d(:?[0-5]\d)?)$/;
const UTC_TIMESTAMP_PATTERN = /^.{10}T.{12}Z$/;

const MAX_ENTRY_MONTHS_AHEAD = 12;

export const toDateString = localDate => lightFormat(localDate, 'yyyy-MM-dd');

/** Builds the date at noon, which no daylight-saving change skips. */
export const toLocalDate = date => {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

export const isRealDate = text =>
  DATE_PATTERN.test(text) && isExists(getYear(text), getMonthIndex(text), Number(text.slice(8)));

export const isRealTimestamp = text =>
  TIMESTAMP_PATTERN.test(text) && isRealDate(text.slice(0, 10));

/** Rewrites any real timestamp in the stored form: UTC, with milliseconds. */
export const toUtcTimestamp = text =>
  UTC_TIMESTAMP_PATTERN.test(text) ? text : parseISO(text).toISOString();

/** A day that the target month lacks becomes that month's last day. */
export const addMonthsToDate = (date, monthCount) =>
  toDateString(addMonths(toLocalDate(date), monthCount));

export const getMaxEntryDate = today => addMonthsToDate(today, MAX_ENTRY_MONTHS_AHEAD);

export const getYear = dateOrMonth => Number(dateOrMonth.slice(0, 4));

/** 0 for January. */
export const getMonthIndex = dateOrMonth => Number(dateOrMonth.slice(5, 7)) - 1;

export const getMonth = date => date.slice(0, 7);

export const shiftMonth = (month, offset) => getMonth(addMonthsToDate(`${month}-01`, offset));

/** Lists `monthCount` months, oldest first, ending with the month of `today`. */
export const listRecentMonths = (today, monthCount) =>
  Array.from({length: monthCount}, (_, index) =>
    shiftMonth(getMonth(today), index - monthCount + 1),
  );

/** `monthRange` is `{from, to}`, both inclusive. Without one, every date matches. */
export const isInMonthRange = (date, monthRange) =>
  !monthRange || (getMonth(date) >= monthRange.from && getMonth(date) <= monthRange.to);

export const countDaysBetween = (from, to) =>
  differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
