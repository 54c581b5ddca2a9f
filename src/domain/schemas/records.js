import * as v from 'valibot';

import {PAYMENT_METHODS, PROJECT_STATUSES, SCHEMA_VERSION} from '../ledger';
import {
  amountSchema,
  createIntegerSchema,
  createNameSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  positiveAmountSchema,
  referenceNumberSchema,
  timestampSchema,
} from './fields';

const MAX_RECEIPT_NUMBER = 999_999_999;

const notesSchema = createOptionalTextSchema(2000);

const createRecordSchema = entries =>
  v.object({id: idSchema, ...entries, createdAt: timestampSchema}, 'missing_field');

/** The settings that a backup holds. */
export const officeSettingsSchema = v.object(
  {
    officeName: createNameSchema(100),
    currency: v.pipe(v.string('invalid_currency'), v.regex(/^[A-Z]{3}$/, 'invalid_currency')),
    schemaVersion: v.literal(SCHEMA_VERSION, 'invalid_value'),
    officePhone: v.exactOptional(referenceNumberSchema),
    officeAddress: v.exactOptional(createOptionalTextSchema(150)),
    registrationNumber: v.exactOptional(referenceNumberSchema),
    lastReceiptNumber: v.optional(createIntegerSchema(0, MAX_RECEIPT_NUMBER, 'invalid_value')),
  },
  'missing_field',
);

/** One schema per collection, shared by the forms, the commands and the backup import. */
export const RECORD_SCHEMAS = {
  clients: createRecordSchema({
    name: createNameSchema(80),
    phone: referenceNumberSchema,
    notes: notesSchema,
    updatedAt: timestampSchema,
  }),
  projects: createRecordSchema({
    clientId: idSchema,
    name: createNameSchema(100),
    contractValue: amountSchema,
    startDate: dateSchema,
    location: createTextSchema(150),
    progress: createIntegerSchema(0, 100, 'invalid_progress'),
    status: v.picklist(PROJECT_STATUSES, 'invalid_value'),
    notes: notesSchema,
    updatedAt: timestampSchema,
  }),
  payments: createRecordSchema({
    projectId: idSchema,
    amount: positiveAmountSchema,
    method: v.picklist(PAYMENT_METHODS, 'invalid_value'),
    chequeNumber: referenceNumberSchema,
    date: dateSchema,
    note: createOptionalTextSchema(500),
    receiptNumber: v.nullish(createIntegerSchema(1, MAX_RECEIPT_NUMBER, 'invalid_value')),
  }),
  expenseCategories: createRecordSchema({name: createNameSchema(40)}),
  expenses: createRecordSchema({
    projectId: idSchema,
    categoryId: idSchema,
    amount: positiveAmountSchema,
    date: dateSchema,
    description: createTextSchema(300),
  }),
};
