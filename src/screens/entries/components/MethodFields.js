import Hash from 'lucide-react-native/icons/hash';
import {useWatch} from 'react-hook-form';

import {Columns} from '~components/base/Columns';
import {PickerField} from '~components/forms/PickerField';
import {TextField} from '~components/forms/TextField';
import {METHOD_ICONS} from '~components/ledger/appearance';
import {METHOD_OPTIONS} from '~components/ledger/options';
import {ar} from '~translations/ar';

export const MethodFields = ({control}) => {
  const method = useWatch({control, name: 'method'});
  return (
    <Columns>
      <PickerField
        control={control}
        name="method"
        label={ar.fields.method}
        icon={METHOD_ICONS[method]}
        options={METHOD_OPTIONS}
      />
      {method === 'cheque' && (
        <TextField
          control={control}
          name="chequeNumber"
          label={ar.fields.chequeNumber}
          icon={Hash}
          inputMode="numeric"
          isOptional
        />
      )}
    </Columns>
  );
};
