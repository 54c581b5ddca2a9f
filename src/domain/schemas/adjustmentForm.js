import * as v from 'valibot';

import {calculateNetChange, dropsBelowZero} from '../contract';
import {createAmountInputSchema, createDateInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';

const adjustmentFields = RECORD_SCHEMAS.adjustments.entries;

/** `contractValue` is the current one, which includes `editedAdjustment`. */
export const createAdjustmentFormSchema = (today, contractValue, editedAdjustment) =>
  v.pipe(
    v.object({
      type: adjustmentFields.type,
      amount: createAmountInputSchema(adjustmentFields.amount),
      date: createDateInputSchema(today),
      note: adjustmentFields.note,
    }),
    v.forward(
      v.partialCheck(
        [['type'], ['amount']],
        adjustment =>
          !dropsBelowZero(contractValue, calculateNetChange(adjustment, editedAdjustment)),
        'contract_below_zero',
      ),
      ['amount'],
    ),
  );
