import {getMonthIndex, getYear} from '~domain/dates';
import {ar} from '~translations/ar';

const formatMonthName = dateOrMonth => ar.dates.months[getMonthIndex(dateOrMonth)];

export const formatMonth = month => `${formatMonthName(month)} ${getYear(month)}`;

export const formatDayAndMonth = date => `${Number(date.slice(8))} ${formatMonthName(date)}`;

export const formatDate = date => `${formatDayAndMonth(date)} ${getYear(date)}`;

/** Omits the year when it is the current one. */
export const formatShortDate = (date, today) =>
  getYear(date) === getYear(today) ? formatDayAndMonth(date) : formatDate(date);

export const formatMonthRange = ({from, to}) => {
  if (from === to) {
    return formatMonth(from);
  }
  const start = getYear(from) === getYear(to) ? formatMonthName(from) : formatMonth(from);
  return `${start} – ${formatMonth(to)}`;
};
