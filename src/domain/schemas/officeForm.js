import * as v from 'valibot';

import {phoneInputSchema} from './inputs';
import {officeSettingsSchema} from './records';

const officeFields = officeSettingsSchema.entries;

export const officeFormSchema = v.object({
  officeName: officeFields.officeName,
  officePhone: phoneInputSchema,
  officeAddress: officeFields.officeAddress,
  registrationNumber: officeFields.registrationNumber,
});
