import * as v from 'valibot';

import {createAmountInputSchema, createDateInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';

const paymentFields = RECORD_SCHEMAS.payments.entries;

export const createPaymentFormSchema = today =>
  v.pipe(
    v.any(),
    // The cheque number's field is hidden for other methods, so its text must not block a save.
    v.transform(input => (input.method === 'cheque' ? input : {...input, chequeNumber: null})),
    v.object({
      amount: createAmountInputSchema(paymentFields.amount),
      projectId: paymentFields.projectId,
      method: paymentFields.method,
      chequeNumber: paymentFields.chequeNumber,
      date: createDateInputSchema(today),
      note: paymentFields.note,
    }),
  );
