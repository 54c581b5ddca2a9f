import {useEffect, useEffectEvent} from 'react';
import {useController, useWatch} from 'react-hook-form';

import {ar} from '~translations/ar';

import {PinField} from './PinField';
import {Columns} from '../base/Columns';

export const NewPinFields = ({control, label = ar.pin.firstPin}) => {
  const pin = useWatch({control, name: 'pin'});
  const {field, fieldState} = useController({control, name: 'pinConfirmation'});

  // The form validates only the field that changed, but either field can correct a mismatch.
  const revalidateConfirmation = useEffectEvent(() => {
    if (fieldState.invalid) {
      field.onChange(field.value);
    }
  });
  useEffect(() => {
    revalidateConfirmation();
  }, [pin]);

  return (
    <Columns>
      <PinField control={control} name="pin" label={label} />
      <PinField control={control} name="pinConfirmation" label={ar.pin.confirmation} />
    </Columns>
  );
};
