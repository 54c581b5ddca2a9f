import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import Percent from 'lucide-react-native/icons/percent';
import {useWatch} from 'react-hook-form';

import {Notice} from '~components/base/Notice';
import {FormScreen} from '~components/forms/FormScreen';
import {SwitchField} from '~components/forms/SwitchField';
import {TextField} from '~components/forms/TextField';
import {formatPlainAmount} from '~domain/money';
import {vatFormSchema} from '~domain/schemas/vatForm';
import {suggestVatRate} from '~domain/vat';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useSettings} from '~hooks/useSettings';
import {useVatActions} from '~hooks/useVat';
import {ar} from '~translations/ar';

import {ExistingProjectsField} from './components/ExistingProjectsField';

const getHint = (isEnabled, wasEnabled) => {
  if (isEnabled) {
    return wasEnabled ? ar.vat.rateChangeHint : ar.vat.turnOnHint;
  }
  return wasEnabled ? ar.vat.turnOffHint : ar.vat.offHint;
};

export const VatFormScreen = () => {
  const {vatRate, vatNumber, currency} = useSettings();
  const {saveVatSettings} = useVatActions();
  const initialRate = vatRate || suggestVatRate(currency);

  const form = useScreenForm({
    schema: vatFormSchema,
    defaultValues: {
      isEnabled: vatRate > 0,
      vatRate: initialRate ? formatPlainAmount(initialRate) : '',
      vatNumber: vatNumber ?? '',
      projectIds: [],
    },
    onSave: saveVatSettings,
  });
  const {control} = form;
  const isEnabled = useWatch({control, name: 'isEnabled'});

  return (
    <FormScreen form={form} title={ar.vat.title} submitLabel={ar.common.save}>
      <SwitchField
        control={control}
        name="isEnabled"
        label={ar.vat.enable}
        description={ar.vat.enableDescription}
      />
      {isEnabled && (
        <>
          <TextField
            control={control}
            name="vatRate"
            label={ar.fields.vatRate}
            icon={Percent}
            inputMode="decimal"
          />
          <TextField
            control={control}
            name="vatNumber"
            label={ar.fields.vatNumber}
            placeholder={ar.vat.numberPlaceholder}
            icon={Hash}
            autoCorrect={false}
            isOptional
          />
          <ExistingProjectsField form={form} />
        </>
      )}
      <Notice tone="info" icon={Info} message={getHint(isEnabled, vatRate > 0)} />
    </FormScreen>
  );
};
