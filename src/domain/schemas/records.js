import * as v from 'valibot';

import {
  ADJUSTMENT_TYPES,
  CHEQUE_STATUSES,
  PAYMENT_METHODS,
  PAYMENT_TYPES,
  PROJECT_STATUSES,
  SCHEMA_VERSION,
} from '../ledger';
import {MAX_RECEIPT_NUMBER} from '../receiptSeries';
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
import {FULL_PERCENT} from '../percent';

// A field that is `nullish` or `exactOptional` stays absent until it is used, so a reader applies
// its default. Amounts are hundredths with VAT included, and a rate is hundredths of a percent.

export const MAX_INSTALMENT_NAME_LENGTH = 80;

const notesSchema = createOptionalTextSchema(2000);
const vatRateSchema = v.nullish(createIntegerSchema(0, FULL_PERCENT, 'invalid_vat_rate'));
const receiptCounterSchema = v.nullish(createIntegerSchema(0, MAX_RECEIPT_NUMBER, 'invalid_value'));

const vatEntries = {
  vatAmount: v.nullish(amountSchema),
  // True when the user set the share, which then does not follow an edited amount.
  isVatFixed: v.nullish(v.boolean('invalid_value')),
};

const createRecordSchema = (entries, ...rules) =>
  v.pipe(
    v.object({id: idSchema, ...entries, createdAt: timestampSchema}, 'missing_field'),
    ...rules,
  );

/** A rule between a record's fields, whose issue is reported on `field`. */
const createRule = (field, errorCode, isValid) => v.forward(v.check(isValid, errorCode), [field]);

const vatWithinAmountRule = createRule(
  'vatAmount',
  'vat_above_amount',
  ({amount, vatAmount}) => (vatAmount ?? 0) <= amount,
);

/** The settings that a backup holds. */
export const officeSettingsSchema = v.object(
  {
    officeName: createNameSchema(100),
    currency: v.pipe(v.string('invalid_currency'), v.regex(/^[A-Z]{3}$/, 'invalid_currency')),
    schemaVersion: v.literal(SCHEMA_VERSION, 'invalid_value'),
    officePhone: v.exactOptional(referenceNumberSchema),
    officeAddress: v.exactOptional(createOptionalTextSchema(150)),
    registrationNumber: v.exactOptional(referenceNumberSchema),
    lastReceiptNumber: receiptCounterSchema,
    lastRefundNumber: receiptCounterSchema,
    vatRate: vatRateSchema,
    vatNumber: v.exactOptional(referenceNumberSchema),
    iban: v.exactOptional(createOptionalTextSchema(42)),
    bankName: v.exactOptional(createOptionalTextSchema(80)),
  },
  'missing_field',
);

/** One schema per collection, shared by the forms, the commands and the backup import. */
export const RECORD_SCHEMAS = {
  clients: createRecordSchema({
    name: createNameSchema(80),
    phone: referenceNumberSchema,
    notes: notesSchema,
    lastReminderDate: v.nullish(dateSchema),
    updatedAt: timestampSchema,
  }),
  projects: createRecordSchema({
    clientId: idSchema,
    name: createNameSchema(100),
    // The value as signed. `Totals.contractValue` is the current one.
    contractValue: amountSchema,
    startDate: dateSchema,
    location: createTextSchema(150),
    progress: createIntegerSchema(0, 100, 'invalid_progress'),
    status: v.picklist(PROJECT_STATUSES, 'invalid_value'),
    notes: notesSchema,
    vatRate: vatRateSchema,
    updatedAt: timestampSchema,
  }),
  instalments: createRecordSchema({
    projectId: idSchema,
    name: createNameSchema(MAX_INSTALMENT_NAME_LENGTH),
    amount: positiveAmountSchema,
    // Null until its stage is delivered.
    dueDate: v.nullish(dateSchema, null),
  }),
  adjustments: createRecordSchema({
    projectId: idSchema,
    type: v.picklist(ADJUSTMENT_TYPES, 'invalid_value'),
    amount: positiveAmountSchema,
    date: dateSchema,
    note: createOptionalTextSchema(500),
  }),
  payments: createRecordSchema(
    {
      projectId: idSchema,
      type: v.nullish(v.picklist(PAYMENT_TYPES, 'invalid_value')),
      amount: positiveAmountSchema,
      ...vatEntries,
      method: v.nullish(v.picklist(PAYMENT_METHODS, 'invalid_value'), null),
      chequeNumber: referenceNumberSchema,
      chequeStatus: v.nullish(v.picklist(CHEQUE_STATUSES, 'invalid_value')),
      date: dateSchema,
      // The day a post-dated cheque was handed over; `date` is the cheque's own.
      receivedDate: v.nullish(dateSchema),
      note: createOptionalTextSchema(500),
      receiptNumber: v.nullish(createIntegerSchema(1, MAX_RECEIPT_NUMBER, 'invalid_value')),
    },
    vatWithinAmountRule,
    createRule(
      'method',
      'missing_field',
      ({type, method}) => type === 'opening' || method !== null,
    ),
    createRule(
      'method',
      'invalid_value',
      ({type, method}) => type !== 'opening' || method === null,
    ),
    createRule(
      'receiptNumber',
      'invalid_value',
      ({type, receiptNumber}) => type !== 'opening' || !receiptNumber,
    ),
  ),
  expenseCategories: createRecordSchema({
    name: createNameSchema(40),
    icon: v.exactOptional(createOptionalTextSchema(40)),
  }),
  expenses: createRecordSchema(
    {
      // Null for an office expense.
      projectId: v.nullable(idSchema),
      categoryId: idSchema,
      amount: positiveAmountSchema,
      ...vatEntries,
      date: dateSchema,
      description: createTextSchema(300),
      payee: v.exactOptional(createOptionalTextSchema(80)),
      isRecharged: v.nullish(v.boolean('invalid_value')),
    },
    vatWithinAmountRule,
    createRule(
      'isRecharged',
      'invalid_recharge',
      ({isRecharged, projectId, vatAmount}) => !isRecharged || (projectId !== null && !vatAmount),
    ),
  ),
};
