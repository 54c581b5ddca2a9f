import quarter from '~tests/fixtures/quarter.json';

import {OFFICE_SETTINGS} from './sampleOffice';

/** The last quarter of 2026 in an office that charges VAT. Its dates are fixed. */
export const createQuarterLedger = () => ({
  ...quarter,
  settings: {...OFFICE_SETTINGS, ...quarter.settings, vatNumber: '300000000000003'},
  clients: quarter.clients.map((client, index) => ({...client, phone: `050000000${index + 1}`})),
});
