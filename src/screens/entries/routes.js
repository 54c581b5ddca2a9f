import {ROUTES} from '~constants/routeNames';

import {ExpenseFormScreen} from './ExpenseFormScreen';
import {PaymentFormScreen} from './PaymentFormScreen';

export const entriesRoutes = {
  aboveTabs: {[ROUTES.paymentForm]: PaymentFormScreen, [ROUTES.expenseForm]: ExpenseFormScreen},
};
