import {ROUTES} from '~constants/routeNames';

import {ProjectImportScreen} from './ProjectImportScreen';

export const projectImportRoutes = {aboveTabs: {[ROUTES.projectImport]: () => ProjectImportScreen}};
