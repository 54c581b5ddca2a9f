import {getYear} from '~domain/dates';
import {findPeriodUnit, getQuarterIndex} from '~domain/periods';
import {ar} from '~translations/ar';

import {formatMonthRange} from './dates';

/** Names a calendar quarter or year as such, and any other period by its months. */
export const formatPeriod = monthRange => {
  const year = getYear(monthRange.from);
  switch (findPeriodUnit(monthRange)) {
    case 'year':
      return ar.periodNames.year(year);
    case 'quarter':
      return `${ar.periodNames.quarters[getQuarterIndex(monthRange.from)]} ${year}`;
    default:
      return formatMonthRange(monthRange);
  }
};
