import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import {toLocalDate} from './dates';

export const countDaysBetween = (from, to) =>
  differenceInCalendarDays(toLocalDate(to), toLocalDate(from));

/** The age of the oldest past-due charge, or 0. `charges` is a result of `listDueCharges`. */
export const countDaysLate = (charges, today) => {
  const oldestCharge = charges.find(charge => charge.isPastDue);
  return oldestCharge ? Math.max(0, countDaysBetween(oldestCharge.date, today)) : 0;
};
