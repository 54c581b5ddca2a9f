import {validateIBAN, ValidationErrorsIBAN} from 'ibantools';
import * as v from 'valibot';

import {cleanNumericText} from '../text';
import {createNameInputSchema, phoneInputSchema} from './inputs';
import {officeSettingsSchema} from './records';

const officeFields = officeSettingsSchema.entries;

/** Removes the spaces, dashes and "IBAN:" label with which banks print one. */
const compactIban = text =>
  cleanNumericText(text)
    .toUpperCase()
    .replace(/[\s‐‑–-]/g, '')
    .replace(/^IBAN:?/, '');

const findIbanError = iban => {
  const {valid, errorCodes} = validateIBAN(iban);
  if (valid) {
    return undefined;
  }
  if (errorCodes.includes(ValidationErrorsIBAN.NoIBANCountry)) {
    return 'iban_format';
  }
  return errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength)
    ? 'iban_length'
    : 'iban_checksum';
};

const ibanInputSchema = v.pipe(
  v.string(),
  v.transform(text => compactIban(text) || null),
  v.check(
    iban => iban === null || !findIbanError(iban),
    issue => findIbanError(issue.input),
  ),
);

export const officeFormSchema = v.object({
  officeName: createNameInputSchema(officeFields.officeName),
  officePhone: phoneInputSchema,
  officeAddress: officeFields.officeAddress,
  registrationNumber: officeFields.registrationNumber,
  bankName: officeFields.bankName,
  iban: ibanInputSchema,
});
