import {ROUTES} from '~constants/routeNames';

import {ScheduleFormScreen} from './ScheduleFormScreen';

export const scheduleRoutes = {
  aboveTabs: {[ROUTES.scheduleForm]: () => ScheduleFormScreen},
};
