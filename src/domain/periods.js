// A period is a month range, `{from, to}`, with both months included.

import {getMonth, getMonthIndex, getYear, listRecentMonths, shiftMonth} from './dates';

export const PERIOD_LENGTHS = {month: 1, quarter: 3, year: 12};

export const getQuarterIndex = month => Math.floor(getMonthIndex(month) / PERIOD_LENGTHS.quarter);

const countMonths = ({from, to}) =>
  (getYear(to) - getYear(from)) * PERIOD_LENGTHS.year + getMonthIndex(to) - getMonthIndex(from) + 1;

export const listMonths = monthRange => listRecentMonths(monthRange.to, countMonths(monthRange));

export const isSamePeriod = (first, second) =>
  first?.from === second?.from && first?.to === second?.to;

/** The calendar month, quarter or year, by `unit`, that contains `dateOrMonth`. */
export const getCalendarPeriod = (unit, dateOrMonth) => {
  const length = PERIOD_LENGTHS[unit];
  const from = shiftMonth(getMonth(dateOrMonth), -(getMonthIndex(dateOrMonth) % length));
  return {from, to: shiftMonth(from, length - 1)};
};

/** The unit of which `monthRange` is exactly one, or undefined. */
export const findPeriodUnit = monthRange =>
  Object.keys(PERIOD_LENGTHS).find(unit =>
    isSamePeriod(getCalendarPeriod(unit, monthRange.from), monthRange),
  );

/** The period of the same length that ends just before `monthRange`. */
export const getPreviousPeriod = monthRange => ({
  from: shiftMonth(monthRange.from, -countMonths(monthRange)),
  to: shiftMonth(monthRange.from, -1),
});

/** The periods that have a name relative to `today`, under their keys in `ar.periodNames`. */
export const getRelativePeriods = today => {
  const thisMonth = getCalendarPeriod('month', today);
  const thisQuarter = getCalendarPeriod('quarter', today);
  const thisYear = getCalendarPeriod('year', today);
  return {
    thisMonth,
    lastMonth: getPreviousPeriod(thisMonth),
    thisQuarter,
    lastQuarter: getPreviousPeriod(thisQuarter),
    thisYear,
    lastYear: getPreviousPeriod(thisYear),
  };
};

/** The shortest period that contains `today` and the date of each of `entries`. */
export const getEnclosingPeriod = (entries, today) => {
  const months = [...new Set([today, ...entries.map(({date}) => date)].map(getMonth))].sort();
  return {from: months[0], to: months.at(-1)};
};
