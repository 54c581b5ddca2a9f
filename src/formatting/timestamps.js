import {toDateString} from '~domain/dates';
import {ar} from '~translations/ar';

import {formatDate} from './dates';

/** The local date and 12-hour time of an ISO timestamp, which is '' when unknown. */
export const formatTimestamp = timestamp => {
  if (timestamp === '') {
    return ar.unknownTime;
  }
  const localDate = new Date(timestamp);
  const hours = localDate.getHours();
  const time = `${hours % 12 || 12}:${String(localDate.getMinutes()).padStart(2, '0')}`;
  return ar.timestamp(formatDate(toDateString(localDate)), time, hours < 12);
};
