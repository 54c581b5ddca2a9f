import {ROUTES} from '~constants/routeNames';

import {ExpenseHistoryScreen} from './ExpenseHistoryScreen';
import {FigureHistoryScreen} from './FigureHistoryScreen';
import {PaymentHistoryScreen} from './PaymentHistoryScreen';

export const historyRoutes = {
  insideTabs: {
    [ROUTES.expenseHistory]: () => ExpenseHistoryScreen,
    [ROUTES.paymentHistory]: () => PaymentHistoryScreen,
    [ROUTES.reportEntries]: () => FigureHistoryScreen,
  },
};
