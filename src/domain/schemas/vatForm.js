import * as v from 'valibot';

import {parseAmount} from '../money';
import {officeSettingsSchema} from './records';

const settingsFields = officeSettingsSchema.entries;

/** Reads "15", "١٥٪" or "7.5 %" as hundredths of a percent; undefined for other text. */
export const parseVatRate = text => parseAmount(text.replace(/[%٪]/, '')).amount;

const vatRateInputSchema = v.pipe(
  v.string(),
  v.transform(parseVatRate),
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
