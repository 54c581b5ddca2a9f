import {ROUTES} from '~constants/routeNames';

import {ExpenseHistoryScreen} from './ExpenseHistoryScreen';

export const historyRoutes = {
  insideTabs: {[ROUTES.expenseHistory]: ExpenseHistoryScreen},
};
