import {ROUTES} from '~constants/routeNames';

import {ClientDetailScreen} from './ClientDetailScreen';
import {ClientFormScreen} from './ClientFormScreen';

export const clientsRoutes = {
  insideTabs: {[ROUTES.clientDetail]: ClientDetailScreen},
  aboveTabs: {[ROUTES.clientForm]: ClientFormScreen},
};
