import * as v from 'valibot';

import {ar} from '~translations/ar';

import {MAX_PIN_LENGTH, MIN_PIN_LENGTH, normalizePin} from '../pin';
import {normalizeSearchText} from '../search';
import {officeSettingsSchema} from './records';

const pinSchema = v.pipe(
  v.string(),
  v.transform(normalizePin),
  v.regex(new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`), 'invalid_pin'),
);

const createNewPinSchema = otherFields =>
  v.pipe(
    v.object({
      ...otherFields,
      pin: pinSchema,
      pinConfirmation: v.pipe(v.string(), v.transform(normalizePin)),
    }),
    v.forward(
      v.check(({pin, pinConfirmation}) => pin === pinConfirmation, 'pin_mismatch'),
      ['pinConfirmation'],
    ),
  );

const {officeName, currency} = officeSettingsSchema.entries;

export const setupFormSchema = v.lazy(({lockMode}) =>
  lockMode === 'pin'
    ? createNewPinSchema({officeName, currency})
    : v.object({officeName, currency}),
);

export const setPinFormSchema = createNewPinSchema({});

export const changePinFormSchema = createNewPinSchema({currentPin: pinSchema});

export const currentPinFormSchema = v.object({currentPin: pinSchema});

export const eraseWordFormSchema = v.object({
  confirmationWord: v.pipe(
    v.string(),
    v.check(
      word => normalizeSearchText(word) === normalizeSearchText(ar.erase.confirmationWord),
      'wrong_confirmation_word',
    ),
  ),
});
