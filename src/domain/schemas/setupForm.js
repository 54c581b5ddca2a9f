import * as v from 'valibot';

import {createNewPinSchema} from './pinForms';
import {officeSettingsSchema} from './records';

const {officeName, currency} = officeSettingsSchema.entries;

export const setupFormSchema = v.lazy(({lockMode}) =>
  lockMode === 'pin'
    ? createNewPinSchema({officeName, currency})
    : v.object({officeName, currency}),
);
