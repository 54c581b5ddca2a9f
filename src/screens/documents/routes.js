import {ROUTES} from '~constants/routeNames';

import {PaymentRequestScreen} from './PaymentRequestScreen';
import {ReceiptScreen} from './ReceiptScreen';
import {StatementScreen} from './StatementScreen';

export const documentsRoutes = {
  aboveTabs: {
    [ROUTES.receipt]: () => ReceiptScreen,
    [ROUTES.statement]: () => StatementScreen,
    [ROUTES.paymentRequest]: () => PaymentRequestScreen,
  },
};
