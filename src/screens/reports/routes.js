import {ROUTES} from '~constants/routeNames';

import {ReportBreakdownScreen} from './ReportBreakdownScreen';
import {ReportsScreen} from './ReportsScreen';

export const reportsRoutes = {
  insideTabs: {
    [ROUTES.reports]: () => ReportsScreen,
    [ROUTES.reportBreakdown]: () => ReportBreakdownScreen,
  },
};
