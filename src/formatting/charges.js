import {countDaysBetween} from '~domain/receivables';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {formatDate, formatShortDate} from './dates';

const formatRecordName = ({type, record}) =>
  type === 'instalment' ? record.name : record.description || ar.entryTypes.recharged_expense;

/** What a charge of `listDueCharges` is for. It says so when only a part of a record is open. */
export const formatChargeName = charge => {
  if (!charge.record) {
    return ar.charges.names[charge.type];
  }
  const name = formatRecordName(charge);
  return charge.openAmount < charge.amount ? ar.charges.partOf(isolateText(name)) : name;
};

/** Empty for a charge that matured without a date. */
export const formatChargeDate = ({date}) => (date ? formatDate(date) : '');

/** `dayCount` is a result of `countDaysLate`: 0 for what is due but not yet late. */
export const formatDaysLate = dayCount =>
  dayCount > 0 ? ar.charges.late(dayCount) : ar.charges.due;

/** The later of the last reminder and the last payment of a `ClientDues`. */
export const formatLastContact = ({client: {lastReminderDate}, lastPaymentDate}, today) => {
  if (lastReminderDate && lastReminderDate >= (lastPaymentDate ?? '')) {
    const dayCount = Math.max(0, countDaysBetween(lastReminderDate, today));
    return ar.collections.lastReminder(ar.dates.daysAgo(dayCount));
  }
  return lastPaymentDate
    ? ar.collections.lastPayment(formatShortDate(lastPaymentDate, today))
    : ar.collections.neverReminded;
};
