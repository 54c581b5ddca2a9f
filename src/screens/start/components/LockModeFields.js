import {useController} from 'react-hook-form';

import {SegmentedControl} from '~components/base/SegmentedControl';
import {Text} from '~components/base/Text';
import {NewPinFields} from '~components/forms/NewPinFields';
import {ar} from '~translations/ar';

const LOCK_MODES = [
  {value: 'pin', label: ar.setup.withPin},
  {value: 'none', label: ar.setup.withoutPin},
];

export const LockModeFields = ({control}) => {
  const {field} = useController({control, name: 'lockMode'});
  const hasPin = field.value === 'pin';
  return (
    <>
      <SegmentedControl options={LOCK_MODES} value={field.value} onChange={field.onChange} />
      {hasPin && <NewPinFields control={control} />}
      <Text variant="small" color="textSecondary">
        {hasPin ? ar.pin.noRecovery : ar.setup.withoutPinHint}
      </Text>
    </>
  );
};
