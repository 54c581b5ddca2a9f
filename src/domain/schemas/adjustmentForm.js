import * as v from 'valibot';

import {dropsBelowZero, getContractChange} from '../contract';
import {createAmountInputSchema, createDateInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';

const adjustmentFields = RECORD_SCHEMAS.adjustments.entries;

/** By how much the contract moves when `adjustment` is saved over `editedAdjustment`, if any. */
export const calculateNetChange = (adjustment, editedAdjustment) =>
  getContractChange(adjustment) - (editedAdjustment ? getContractChange(editedAdjustment) : 0);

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
