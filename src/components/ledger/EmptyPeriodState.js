import {ar} from '~translations/ar';

import {EmptyState} from '../lists/EmptyState';

/** Replaces a report, or the list of one figure's entries, when the period has no entries. */
export const EmptyPeriodState = ({message = ar.figureHistory.emptyMessage, children}) => (
  <EmptyState drawing="receipt" title={ar.reports.emptyTitle} message={message}>
    {children}
  </EmptyState>
);
