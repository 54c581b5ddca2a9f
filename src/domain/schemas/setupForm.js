import * as v from 'valibot';

import {createNameInputSchema} from './inputs';
import {createRestoreFormSchema} from './numberingForms';
import {createNewPinSchema} from './pinForms';
import {officeSettingsSchema} from './records';

const officeFields = {
  officeName: createNameInputSchema(officeSettingsSchema.entries.officeName),
  currency: officeSettingsSchema.entries.currency,
};

/** A restore takes the office from `backup`, and asks for the next receipt numbers instead. */
export const createSetupFormSchema = backup => {
  const fields = backup ? createRestoreFormSchema(backup).entries : officeFields;
  return v.lazy(({lockMode}) =>
    lockMode === 'pin' ? createNewPinSchema(fields) : v.object(fields),
  );
};
