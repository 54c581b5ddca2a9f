import {ROUTES} from '~constants/routeNames';

import {OfficeFormScreen} from './OfficeFormScreen';

export const settingsRoutes = {
  aboveTabs: {[ROUTES.officeForm]: () => OfficeFormScreen},
};
