import * as v from 'valibot';

import {resolveVatFields} from '../vat';
import {idSchema} from './fields';
import {createAmountInputSchema, createDateInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';
import {createVatOverrideRule, vatOverrideSchema} from './vatShare';

/** Stands for a null `projectId` in the project field, whose values are text. */
export const OFFICE_OPTION_VALUE = '<office>';

const expenseFields = RECORD_SCHEMAS.expenses.entries;

/** Only a project's expense can be recharged to a client. */
export const isRechargedInput = ({projectId, isRecharged}) =>
  isRecharged && projectId !== OFFICE_OPTION_VALUE;

/** A hidden switch keeps its value, which must neither be saved nor block a save. */
const clearHiddenInputs = input => {
  const isRecharged = isRechargedInput(input);
  const hasVat = Boolean(input.hasTaxInvoice) && !isRecharged;
  return {...input, isRecharged, hasVat, vatOverride: hasVat ? input.vatOverride : null};
};

/** The output is the fields of an expense record. An undefined one is not stored. */
export const createExpenseFormSchema = ({today, vatRate, editedExpense}) =>
  v.pipe(
    v.any(),
    v.transform(clearHiddenInputs),
    v.object({
      amount: createAmountInputSchema(expenseFields.amount),
      projectId: idSchema,
      categoryId: expenseFields.categoryId,
      date: createDateInputSchema(today),
      description: expenseFields.description,
      payee: expenseFields.payee,
      isRecharged: v.boolean(),
      hasVat: v.boolean(),
      vatOverride: vatOverrideSchema,
    }),
    createVatOverrideRule('vatOverride', 'amount'),
    v.transform(({projectId, payee, isRecharged, hasVat, vatOverride, ...values}) => ({
      ...values,
      ...((payee || editedExpense?.payee) && {payee}),
      projectId: projectId === OFFICE_OPTION_VALUE ? null : projectId,
      isRecharged: isRecharged || undefined,
      ...resolveVatFields(vatOverride, values.amount, hasVat ? vatRate : 0),
    })),
  );
