import {categoriesRoutes} from '~screens/categories/routes';
import {clientsRoutes} from '~screens/clients/routes';
import {collectionsRoutes} from '~screens/collections/routes';
import {documentsRoutes} from '~screens/documents/routes';
import {entriesRoutes} from '~screens/entries/routes';
import {historyRoutes} from '~screens/history/routes';
import {projectImportRoutes} from '~screens/projectImport/routes';
import {projectsRoutes} from '~screens/projects/routes';
import {reportsRoutes} from '~screens/reports/routes';
import {scheduleRoutes} from '~screens/schedule/routes';
import {securityRoutes} from '~screens/security/routes';
import {settingsRoutes} from '~screens/settings/routes';
import {vatRoutes} from '~screens/vat/routes';

const FEATURE_ROUTES = [
  categoriesRoutes,
  clientsRoutes,
  collectionsRoutes,
  documentsRoutes,
  entriesRoutes,
  historyRoutes,
  projectImportRoutes,
  projectsRoutes,
  reportsRoutes,
  scheduleRoutes,
  securityRoutes,
  settingsRoutes,
  vatRoutes,
];

// A route gives its screen through a function, so that Metro loads the module at its first use.
const listRoutes = placement =>
  FEATURE_ROUTES.flatMap(routes => Object.entries(routes[placement] ?? {}));

/** `[name, getComponent]` of the screens that keep the tab bar. */
export const ROUTES_INSIDE_TABS = listRoutes('insideTabs');

/** `[name, getComponent]` of the forms and documents, which hide it. */
export const ROUTES_ABOVE_TABS = listRoutes('aboveTabs');
