import * as v from 'valibot';

import {cleanNumericText} from '../text';
import {createAmountInputSchema, createDateInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';

const projectFields = RECORD_SCHEMAS.projects.entries;

/** Returns the typed percentage as a number, or NaN. Blank text is 0. */
export const parseProgress = text => {
  const digits = cleanNumericText(text).replace(/^[%٪] ?| ?[%٪]$/, '');
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
};

export const createProjectFormSchema = today =>
  v.object({
    name: projectFields.name,
    clientId: projectFields.clientId,
    contractValue: createAmountInputSchema(projectFields.contractValue),
    startDate: createDateInputSchema(today),
    location: projectFields.location,
    progress: v.pipe(v.string(), v.transform(parseProgress), projectFields.progress),
    status: projectFields.status,
    notes: projectFields.notes,
  });
