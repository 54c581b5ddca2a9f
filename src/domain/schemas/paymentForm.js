import * as v from 'valibot';

import {hasReceivedDate, resolveChequeStatus} from '../cheques';
import {resolveVatFields} from '../vat';
import {dateSchema} from './fields';
import {createAmountInputSchema, createDateInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';
import {createVatOverrideRule, vatOverrideSchema} from './vatShare';

// Each schema's output is the fields of a payment record. An undefined one is not stored.

const paymentFields = RECORD_SCHEMAS.payments.entries;

const createEntryFormSchema = (today, getVatRate, entries) =>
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
      vatOverride: vatOverrideSchema,
      note: paymentFields.note,
      ...entries,
    }),
    createVatOverrideRule('vatOverride', 'amount'),
    v.transform(({vatOverride, ...values}) => ({
      ...values,
      ...resolveVatFields(vatOverride, values.amount, getVatRate(values.projectId)),
    })),
  );

/** `getVatRate(projectId)` gives the rate at which VAT follows the amount. */
export const createPaymentFormSchema = ({today, getVatRate, editedPayment}) =>
  v.pipe(
    createEntryFormSchema(today, getVatRate, {
      chequeStatus: paymentFields.chequeStatus,
      receivedDate: dateSchema,
    }),
    v.transform(values => {
      const status =
        values.method === 'cheque' ? resolveChequeStatus(values, today, editedPayment) : 'cleared';
      const isPostDated = hasReceivedDate(values, editedPayment, today);
      return {
        ...values,
        chequeStatus: status === 'cleared' ? undefined : status,
        receivedDate: isPostDated ? values.receivedDate : undefined,
      };
    }),
    v.forward(
      v.check(({receivedDate = today}) => receivedDate <= today, 'received_after_today'),
      ['receivedDate'],
    ),
  );

/** `paidAmount` is what the project has been paid, without the refund that is being edited. */
export const createRefundFormSchema = ({today, getVatRate, paidAmount}) =>
  v.pipe(
    createEntryFormSchema(today, getVatRate, {
      amount: createAmountInputSchema(
        v.pipe(paymentFields.amount, v.maxValue(paidAmount, 'refund_above_paid')),
      ),
    }),
    v.transform(values => ({...values, type: 'refund'})),
  );
