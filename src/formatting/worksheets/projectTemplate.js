import {IMPORT_FIELDS} from '~domain/projectImport/layout';
import {ar} from '~translations/ar';

const TYPES_BY_FIELD = {
  contractValue: 'amount',
  paid: 'amount',
  startDate: 'date',
  progress: 'percent',
};

// The empty rows carry their column's format, so that a phone number keeps its leading zero.
const BLANK_ROW_COUNT = 200;

/** @returns {Table} The project list that an office fills in and imports. */
export const createProjectTemplate = () => ({
  name: ar.projectImport.templateSheet,
  columns: IMPORT_FIELDS.map(key => ({
    key,
    header: ar.projectImport.fields[key],
    type: TYPES_BY_FIELD[key] ?? 'text',
    minWidth: key in TYPES_BY_FIELD ? 16 : 26,
  })),
  rows: Array.from({length: BLANK_ROW_COUNT}, () => ({})),
});
