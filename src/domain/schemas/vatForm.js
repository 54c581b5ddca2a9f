import * as v from 'valibot';

import {officeSettingsSchema} from './records';
import {parsePercent} from '../percent';

const settingsFields = officeSettingsSchema.entries;

const vatRateInputSchema = v.pipe(
  v.string(),
  v.transform(parsePercent),
  v.check(rate => rate > 0 && v.is(settingsFields.vatRate, rate), 'vat_rate_required'),
);

/** The output is the input of `saveVatSettings`. Turning VAT off keeps the tax number. */
export const vatFormSchema = v.variant('isEnabled', [
  v.object({
    isEnabled: v.literal(true),
    vatRate: vatRateInputSchema,
    vatNumber: settingsFields.vatNumber,
    projectIds: v.array(v.string()),
  }),
  v.object({isEnabled: v.literal(false)}),
]);
