import {IMPORT_FIELDS, REQUIRED_FIELDS} from '~domain/projectImport/layout';
import {ar} from '~translations/ar';

import {formatList} from './text';

const MAX_QUOTED_LENGTH = 40;

/** Puts `text` on one line, truncated to `MAX_QUOTED_LENGTH` characters. */
export const shortenCellText = text => {
  const line = text.replace(/\s+/g, ' ');
  return line.length > MAX_QUOTED_LENGTH
    ? `${[...line].slice(0, MAX_QUOTED_LENGTH).join('')}…`
    : line;
};

export const formatRowIssue = ({errorCode, field, text}) => {
  const strings = ar.projectImport;
  if (!field) {
    return strings.rowIssues[errorCode];
  }
  const [code, limit] = errorCode.split(':');
  const label = strings.fields[field];
  if (code === 'required') {
    return strings.emptyCell(label);
  }
  return code === 'too_long'
    ? strings.longCell(label, Number(limit))
    : strings.invalidCell(label, shortenCellText(text), strings.cellCauses[code]);
};

export const formatFieldList = fields =>
  formatList(...fields.map(field => ar.projectImport.fields[field]));

/** Names the required fields, and counts the others that have a column. */
export const formatMappedFields = columns =>
  [
    formatFieldList(REQUIRED_FIELDS),
    ar.projectImport.otherColumns(
      IMPORT_FIELDS.filter(field => field in columns).length - REQUIRED_FIELDS.length,
    ),
  ]
    .filter(Boolean)
    .join('، ');
