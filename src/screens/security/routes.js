import {ROUTES} from '~constants/routeNames';

import {EraseScreen} from './EraseScreen';
import {PinFormScreen} from './PinFormScreen';

export const securityRoutes = {
  aboveTabs: {[ROUTES.pinForm]: PinFormScreen, [ROUTES.erase]: EraseScreen},
};
