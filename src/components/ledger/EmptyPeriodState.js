import {ar} from '~translations/ar';

import {EmptyState} from '../lists/EmptyState';

/** Stands for a report, or for the entries of one of its figures, in a period that has none. */
export const EmptyPeriodState = ({message = ar.figureHistory.emptyMessage, children}) => (
  <EmptyState drawing="receipt" title={ar.reports.emptyTitle} message={message}>
    {children}
  </EmptyState>
);
