import * as v from 'valibot';

import {dropsBelowZero} from '../contract';
import {MAX_AMOUNT} from '../money';
import {cleanNumericText} from '../text';
import {calculateGrossAmount} from '../vat';
import {amountSchema} from './fields';
import {createAmountInputSchema, createDateInputSchema, createNameInputSchema} from './inputs';
import {RECORD_SCHEMAS} from './records';
import {createVatOverrideRule, vatOverrideSchema} from './vatShare';
import {parsePercent} from '../percent';

const projectFields = RECORD_SCHEMAS.projects.entries;

/** Returns the typed percentage as a number, which may have a fraction, or NaN. */
export const parseProgress = text => {
  const digits = cleanNumericText(text)
    .replace(/^[%٪] ?| ?[%٪]$/, '')
    .replace(/[,،٫]/, '.');
  return /^\d+(\.\d{0,2})?$/.test(digits) ? Number(digits) : NaN;
};

const vatRateInputSchema = v.pipe(
  v.string(),
  v.transform(parsePercent),
  v.nonNullish(projectFields.vatRate, 'invalid_vat_rate'),
);

const optionalAmountSchema = v.pipe(
  v.optional(v.string(), ''),
  v.transform(text => cleanNumericText(text) || '0'),
  createAmountInputSchema(amountSchema),
);

/** The fields that make up the project's balance. `vatRate` is absent while VAT is off. */
const balanceEntries = {
  contractValue: createAmountInputSchema(projectFields.contractValue),
  isVatIncluded: v.optional(v.boolean(), true),
  vatRate: v.optional(vatRateInputSchema),
  openingAmount: optionalAmountSchema,
};

export const BALANCE_FIELDS = Object.keys(balanceEntries);

/** The parsed value of each balance field, which is undefined while its text is invalid. */
export const parseBalanceFields = typedValues =>
  Object.fromEntries(
    BALANCE_FIELDS.map(name => {
      const {success, output} = v.safeParse(balanceEntries[name], typedValues[name]);
      return [name, success ? output : undefined];
    }),
  );

/** The signed value to store, which always includes VAT. */
export const getSignedValue = ({contractValue, isVatIncluded, vatRate = 0}) =>
  isVatIncluded ? contractValue : calculateGrossAmount(contractValue, vatRate);

const createSignedValueRule = (errorCode, isValid) =>
  v.forward(
    v.partialCheck(
      [['contractValue'], ['isVatIncluded'], ['vatRate']],
      values => isValid(getSignedValue(values)),
      errorCode,
    ),
    ['contractValue'],
  );

/** `account` is the edited project's, and undefined for a new project. */
export const createProjectFormSchema = (today, account) =>
  v.pipe(
    v.object({
      name: createNameInputSchema(projectFields.name),
      clientId: projectFields.clientId,
      ...balanceEntries,
      openingVat: v.optional(vatOverrideSchema, null),
      startDate: createDateInputSchema(today),
      location: projectFields.location,
      progress: v.pipe(v.string(), v.transform(parseProgress), projectFields.progress),
      status: projectFields.status,
      notes: projectFields.notes,
    }),
    createSignedValueRule('amount_too_large', signedValue => signedValue <= MAX_AMOUNT),
    createSignedValueRule(
      'contract_below_zero',
      signedValue =>
        !account ||
        !dropsBelowZero(account.totals.contractValue, signedValue - account.project.contractValue),
    ),
    createVatOverrideRule('openingVat', 'openingAmount'),
  );
