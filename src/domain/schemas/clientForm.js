import * as v from 'valibot';

import {phoneInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';

const clientFields = RECORD_SCHEMAS.clients.entries;

export const clientFormSchema = v.object({
  name: clientFields.name,
  phone: phoneInputSchema,
  notes: clientFields.notes,
});
