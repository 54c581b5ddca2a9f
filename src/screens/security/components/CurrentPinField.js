import Timer from 'lucide-react-native/icons/timer';

import {Notice} from '~components/base/Notice';
import {PinField} from '~components/forms/PinField';
import {ar} from '~translations/ar';

export const CurrentPinField = ({control, label, lockoutSeconds}) => {
  const isBlocked = lockoutSeconds > 0;
  return (
    <PinField
      control={control}
      name="currentPin"
      label={label}
      isDisabled={isBlocked}
      footer={
        isBlocked && <Notice tone="danger" icon={Timer} message={ar.pin.blocked(lockoutSeconds)} />
      }
    />
  );
};
