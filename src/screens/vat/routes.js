import {ROUTES} from '~constants/routeNames';

import {VatFormScreen} from './VatFormScreen';

export const vatRoutes = {aboveTabs: {[ROUTES.vatForm]: () => VatFormScreen}};
