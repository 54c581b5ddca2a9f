import {formatDate} from '~formatting/dates';
import {ar} from '~translations/ar';

export const formatDueDate = dueDate =>
  dueDate ? formatDate(dueDate) : ar.schedule.timings.delivery;
