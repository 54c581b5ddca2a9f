import {ROUTES} from '~constants/routeNames';

import {CategoriesScreen} from './CategoriesScreen';

export const categoriesRoutes = {
  insideTabs: {[ROUTES.categories]: () => CategoriesScreen},
};
