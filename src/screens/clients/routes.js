import {ROUTES} from '~constants/routeNames';

import {ClientDetailScreen} from './ClientDetailScreen';
import {ClientFormScreen} from './ClientFormScreen';
import {ClientListScreen} from './ClientListScreen';

export const clientsRoutes = {
  insideTabs: {
    [ROUTES.clientsByBalance]: () => ClientListScreen,
    [ROUTES.clientDetail]: () => ClientDetailScreen,
  },
  aboveTabs: {[ROUTES.clientForm]: () => ClientFormScreen},
};
