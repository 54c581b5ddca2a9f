import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';

import {Notice} from '~components/base/Notice';
import {SegmentedControl} from '~components/base/SegmentedControl';
import {FormScreen} from '~components/forms/FormScreen';
import {NewPinFields} from '~components/forms/NewPinFields';
import {listOptions} from '~components/ledger/options';
import {
  changePinFormSchema,
  currentPinFormSchema,
  setPinFormSchema,
} from '~domain/schemas/pinForms';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useLockoutSeconds, usePinProtectedActions} from '~hooks/useLock';
import {ar} from '~translations/ar';

import {CurrentPinField} from './components/CurrentPinField';

const SCHEMAS = {set: setPinFormSchema, change: changePinFormSchema, remove: currentPinFormSchema};
const MODE_OPTIONS = listOptions(ar.pin.modes);

export const PinFormScreen = ({route}) => {
  const [mode, setMode] = useState(route.params.mode);
  const {savePin} = usePinProtectedActions();
  const lockoutSeconds = useLockoutSeconds();
  const form = useScreenForm({
    schema: SCHEMAS[mode],
    defaultValues: {currentPin: '', pin: '', pinConfirmation: ''},
    onSave: (values, formMethods) => savePin(mode, values, formMethods),
  });
  const {control} = form;

  return (
    <FormScreen
      form={form}
      title={ar.pin.title}
      submitLabel={ar.pin.submit[mode]}
      submitProps={{isDisabled: lockoutSeconds > 0}}>
      {mode !== 'set' && (
        <>
          <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
          <CurrentPinField
            control={control}
            label={ar.pin.currentPin}
            lockoutSeconds={lockoutSeconds}
          />
        </>
      )}
      {mode === 'set' && <NewPinFields control={control} />}
      {mode === 'change' && <NewPinFields control={control} label={ar.pin.newPin} />}
      <Notice
        icon={TriangleAlert}
        message={mode === 'remove' ? ar.pin.removeNotice : ar.pin.noRecovery}
      />
    </FormScreen>
  );
};
