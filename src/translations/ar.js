import {accountantExportStrings} from './strings/accountantExport';
import {backupStrings} from './strings/backup';
import {categoriesStrings} from './strings/categories';
import {clientsStrings} from './strings/clients';
import {collectionsStrings} from './strings/collections';
import {commonStrings} from './strings/common';
import {contractStrings} from './strings/contract';
import {dashboardStrings} from './strings/dashboard';
import {documentsStrings} from './strings/documents';
import {entriesStrings} from './strings/entries';
import {historyStrings} from './strings/history';
import {projectImportStrings} from './strings/projectImport';
import {projectsStrings} from './strings/projects';
import {recordsStrings} from './strings/records';
import {reportsStrings} from './strings/reports';
import {scheduleStrings} from './strings/schedule';
import {settingsStrings} from './strings/settings';
import {startStrings} from './strings/start';
import {vatStrings} from './strings/vat';

const AREA_STRINGS = [
  accountantExportStrings,
  backupStrings,
  categoriesStrings,
  clientsStrings,
  collectionsStrings,
  commonStrings,
  contractStrings,
  dashboardStrings,
  documentsStrings,
  entriesStrings,
  historyStrings,
  projectImportStrings,
  projectsStrings,
  recordsStrings,
  reportsStrings,
  scheduleStrings,
  settingsStrings,
  startStrings,
  vatStrings,
];

/** Every area's sections under their own keys, and all their error messages under `errors`. */
export const ar = Object.assign({}, ...AREA_STRINGS, {
  errors: Object.assign({}, ...AREA_STRINGS.map(strings => strings.errors)),
});
