import {ar} from '~translations/ar';

import {formatPercent} from './numbers';
import {formatList} from './text';

export const formatProgressOffer = progress =>
  ar.projects.raiseProgress(formatPercent(progress), formatPercent(100));

export const getRemainingLabel = remaining =>
  remaining < 0 ? ar.totals.overCollected : ar.totals.remaining;

/** Names a result of `selectProjectDue`. */
export const formatDueTitle = ({isEarnedWorkOnly, daysLate}) =>
  isEarnedWorkOnly
    ? ar.charges.names.earned_work
    : formatList(ar.collections.dueNow, daysLate > 0 && ar.charges.late(daysLate));
