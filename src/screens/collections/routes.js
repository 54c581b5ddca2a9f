import {ROUTES} from '~constants/routeNames';

import {UncollectedWorkScreen} from './UncollectedWorkScreen';

export const collectionsRoutes = {
  insideTabs: {[ROUTES.uncollectedWork]: UncollectedWorkScreen},
};
