import {ROUTES} from '~constants/routeNames';

import {AdjustmentFormScreen} from './AdjustmentFormScreen';
import {ProjectDetailScreen} from './ProjectDetailScreen';
import {ProjectFormScreen} from './ProjectFormScreen';
import {ProjectListScreen} from './ProjectListScreen';

export const projectsRoutes = {
  insideTabs: {
    [ROUTES.projectsByStatus]: () => ProjectListScreen,
    [ROUTES.projectDetail]: () => ProjectDetailScreen,
  },
  aboveTabs: {
    [ROUTES.projectForm]: () => ProjectFormScreen,
    [ROUTES.adjustmentForm]: () => AdjustmentFormScreen,
  },
};
