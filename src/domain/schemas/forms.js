import * as v from 'valibot';

import {isCategoryNameTaken} from '../commands/categories';
import {getMaxEntryDate} from '../dates';
import {parseAmount} from '../money';
import {cleanNumericText} from '../text';
import {dateSchema, referenceNumberSchema} from './fields';
import {officeSettingsSchema, RECORD_SCHEMAS} from './records';

// A form schema converts typed text, then applies the record's own field rules.

const clientFields = RECORD_SCHEMAS.clients.entries;
const projectFields = RECORD_SCHEMAS.projects.entries;
const paymentFields = RECORD_SCHEMAS.payments.entries;
const expenseFields = RECORD_SCHEMAS.expenses.entries;
const officeFields = officeSettingsSchema.entries;

const PHONE_PATTERN = /^\(?\+?[\d ().‐‑–-]*\d[\d ().‐‑–-]*$/;

const createAmountInputSchema = amountSchema =>
  v.pipe(
    v.string(),
    v.rawTransform(({dataset, addIssue, NEVER}) => {
      const {amount, errorCode} = parseAmount(dataset.value);
      if (errorCode) {
        addIssue({message: errorCode === 'required' ? 'amount_required' : errorCode});
        return NEVER;
      }
      return amount;
    }),
    amountSchema,
  );

const createDateInputSchema = today =>
  v.pipe(dateSchema, v.maxValue(getMaxEntryDate(today), 'date_too_late'));

const phoneInputSchema = v.pipe(
  referenceNumberSchema,
  v.check(phone => phone === null || PHONE_PATTERN.test(phone), 'invalid_phone'),
);

/** Returns the typed percentage as a number, or NaN. Blank text is 0. */
export const parseProgress = text => {
  const digits = cleanNumericText(text).replace(/^[%٪] ?| ?[%٪]$/, '');
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
};

export const clientFormSchema = v.object({
  name: clientFields.name,
  phone: phoneInputSchema,
  notes: clientFields.notes,
});

export const createProjectFormSchema = today =>
  v.object({
    name: projectFields.name,
    clientId: projectFields.clientId,
    contractValue: createAmountInputSchema(projectFields.contractValue),
    startDate: createDateInputSchema(today),
    location: projectFields.location,
    progress: v.pipe(v.string(), v.transform(parseProgress), projectFields.progress),
    status: projectFields.status,
    notes: projectFields.notes,
  });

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

export const createExpenseFormSchema = today =>
  v.object({
    amount: createAmountInputSchema(expenseFields.amount),
    projectId: expenseFields.projectId,
    categoryId: expenseFields.categoryId,
    date: createDateInputSchema(today),
    description: expenseFields.description,
  });

export const createCategoryFormSchema = (categories, categoryId) =>
  v.object({
    name: v.pipe(
      RECORD_SCHEMAS.expenseCategories.entries.name,
      v.check(name => !isCategoryNameTaken(categories, name, categoryId), 'duplicate_category'),
    ),
  });

export const officeFormSchema = v.object({
  officeName: officeFields.officeName,
  officePhone: phoneInputSchema,
  officeAddress: officeFields.officeAddress,
  registrationNumber: officeFields.registrationNumber,
});
