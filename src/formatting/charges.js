import {countDaysBetween} from '~domain/dates';
import {ar} from '~translations/ar';
import {isolateText} from '~translations/bidi';

import {formatDate, formatShortDate} from './dates';

const formatRecordName = ({type, record}) =>
  type === 'instalment' ? record.name : record.description || ar.entryTypes.recharged_expense;

/** The name of a charge of `listDueCharges`, marked as a part when `openAmount` is below `amount`. */
export const formatChargeName = charge => {
  if (!charge.record) {
    return ar.charges.names[charge.type];
  }
  const name = formatRecordName(charge);
  return charge.openAmount < charge.amount ? ar.charges.partOf(isolateText(name)) : name;
};

/** Empty for a charge that matured without a date. */
export const formatChargeDate = ({date}) => (date ? formatDate(date) : '');

/**
 * Whether a `ClientDues` is overdue, and by how many days. An overdue amount has none when it comes
 * from today's refund, or from today's fee on a contract whose late instalments were cancelled.
 */
export const formatDueStatus = ({totals, daysLate}) => {
  if (daysLate > 0) {
    return ar.charges.late(daysLate);
  }
  return totals.overdue > 0 ? ar.charges.overdue : ar.charges.due;
};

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
