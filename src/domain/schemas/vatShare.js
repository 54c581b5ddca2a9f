import * as v from 'valibot';

import {amountSchema} from './fields';
import {createAmountInputSchema} from './inputs';

/** The value of a `VatShareField`. */
export const vatOverrideSchema = v.nullable(amountSchema);

/** Pipe it after a form's object schema. It reports a VAT override above its parsed amount. */
export const createVatOverrideRule = (vatField, amountField) =>
  v.forward(
    v.partialCheck(
      [[vatField], [amountField]],
      values => !values[amountField] || (values[vatField] ?? 0) <= values[amountField],
      'vat_above_amount',
    ),
    [vatField],
  );

/** The sheet in which a share of `amount` is typed. `amount` is 0 until the user enters it. */
export const createVatShareFormSchema = amount =>
  v.object({
    vatAmount: v.pipe(
      createAmountInputSchema(amountSchema),
      v.check(vatAmount => amount === 0 || vatAmount <= amount, 'vat_above_amount'),
    ),
  });
