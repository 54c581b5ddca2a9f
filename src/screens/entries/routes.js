import {ROUTES} from '~constants/routeNames';

import {ExpenseFormScreen} from './ExpenseFormScreen';
import {PaymentFormScreen} from './PaymentFormScreen';
import {RefundFormScreen} from './RefundFormScreen';

export const entriesRoutes = {
  aboveTabs: {
    [ROUTES.paymentForm]: () => PaymentFormScreen,
    [ROUTES.refundForm]: () => RefundFormScreen,
    [ROUTES.expenseForm]: () => ExpenseFormScreen,
  },
};
