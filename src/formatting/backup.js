import {countDaysSince} from '~domain/backupReminder';
import {ar} from '~translations/ar';

import {formatError} from './errors';

/** Names the cause and, from a path such as "payments.3.amount", the record and the field. */
export const formatBackupError = ({errorCode, path}) => {
  const cause = ar.backup.errors[errorCode] ?? formatError(errorCode);
  if (!path) {
    return cause;
  }
  const [collection, ...rest] = path.split('.');
  const hasIndex = /^\d+$/.test(rest[0]);
  const record = hasIndex
    ? ar.backup.recordNames[collection](Number(rest[0]) + 1)
    : ar.backup.collectionNames[collection];
  return ar.backup.recordError(record, ar.fields[rest[hasIndex ? 1 : 0]], cause);
};

export const formatLastExport = (lastExportAt, today) => {
  if (!lastExportAt) {
    return ar.backup.neverExported;
  }
  const dayCount = countDaysSince(lastExportAt, today);
  return dayCount === null ? ar.backup.unknownExportDate : ar.dates.daysAgo(dayCount);
};
