import {ar} from '~translations/ar';

import {formatPercent} from './numbers';

export const formatProgressOffer = progress =>
  ar.projects.raiseProgress(formatPercent(progress), formatPercent(100));

export const getRemainingLabel = remaining =>
  remaining < 0 ? ar.totals.overCollected : ar.totals.remaining;
