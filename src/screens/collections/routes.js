import {ROUTES} from '~constants/routeNames';

import {CollectionsScreen} from './CollectionsScreen';

export const collectionsRoutes = {
  insideTabs: {[ROUTES.collections]: () => CollectionsScreen},
};
