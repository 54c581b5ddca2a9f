import {ar} from '~translations/ar';

import {PinField} from './PinField';
import {Columns} from '../base/Columns';

export const NewPinFields = ({control, label = ar.pin.firstPin}) => (
  <Columns>
    <PinField control={control} name="pin" label={label} />
    <PinField control={control} name="pinConfirmation" label={ar.pin.confirmation} />
  </Columns>
);
