import * as v from 'valibot';

import {MAX_PIN_LENGTH, MIN_PIN_LENGTH, normalizePin} from '../pin';

const pinSchema = v.pipe(
  v.string(),
  v.transform(normalizePin),
  v.regex(new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`), 'invalid_pin'),
);

export const createNewPinSchema = otherFields =>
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

export const setPinFormSchema = createNewPinSchema({});

export const changePinFormSchema = createNewPinSchema({currentPin: pinSchema});

export const currentPinFormSchema = v.object({currentPin: pinSchema});
