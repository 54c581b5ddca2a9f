import {ar} from '~translations/ar';

import {formatDate} from './dates';

/** An instalment with no `dueDate` is due on delivery. */
export const formatDueDate = dueDate =>
  dueDate ? formatDate(dueDate) : ar.schedule.timings.delivery;
