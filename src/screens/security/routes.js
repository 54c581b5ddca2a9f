import {ROUTES} from '~constants/routeNames';

import {EarlierCopiesScreen} from './EarlierCopiesScreen';
import {EraseScreen} from './EraseScreen';
import {PinFormScreen} from './PinFormScreen';

export const securityRoutes = {
  aboveTabs: {
    [ROUTES.pinForm]: () => PinFormScreen,
    [ROUTES.erase]: () => EraseScreen,
    [ROUTES.earlierCopies]: () => EarlierCopiesScreen,
  },
};
