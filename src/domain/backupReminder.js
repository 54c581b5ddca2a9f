import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';

import {updateSettings} from './commands/settings';
import {toLocalDate} from './dates';

const REMINDER_INTERVAL_DAYS = 14;

/** Null for a timestamp from a clock that was ahead, by more than a time zone can explain. */
export const countDaysSince = (timestamp, today) => {
  const dayCount = differenceInCalendarDays(toLocalDate(today), new Date(timestamp));
  return dayCount < -1 ? null : Math.max(0, dayCount);
};

export const recordUnexportedChange = (ledger, {now}) =>
  ledger.settings.firstUnexportedChangeAt
    ? ledger
    : updateSettings(ledger, {firstUnexportedChangeAt: now});

export const recordExport = (ledger, _input, {now}) =>
  updateSettings(ledger, {lastExportAt: now, firstUnexportedChangeAt: null});

export const dismissBackupReminder = (ledger, _input, {now}) =>
  updateSettings(ledger, {reminderDismissedAt: now});

/** Before the first export, the interval counts from the first change. An unknown age is due. */
export const isBackupReminderDue = (settings, today) => {
  const {firstUnexportedChangeAt, lastExportAt, reminderDismissedAt} = settings;
  const hasIntervalPassed = timestamp =>
    (countDaysSince(timestamp, today) ?? Infinity) >= REMINDER_INTERVAL_DAYS;
  return (
    firstUnexportedChangeAt !== null &&
    hasIntervalPassed(lastExportAt ?? firstUnexportedChangeAt) &&
    (reminderDismissedAt === null || hasIntervalPassed(reminderDismissedAt))
  );
};
