import {ar} from '~translations/ar';

import {PinField} from './PinField';
import {Columns} from '../base/Columns';

export const NewPinFields = ({control}) => (
  <Columns>
    <PinField control={control} name="pin" label={ar.pin.newPin} />
    <PinField control={control} name="pinConfirmation" label={ar.pin.confirmation} />
  </Columns>
);
