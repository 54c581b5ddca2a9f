import * as v from 'valibot';

import {createNameInputSchema, phoneInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';

const clientFields = RECORD_SCHEMAS.clients.entries;

export const clientFormSchema = v.object({
  name: createNameInputSchema(clientFields.name),
  phone: phoneInputSchema,
  notes: clientFields.notes,
});
