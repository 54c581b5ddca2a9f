import Building from 'lucide-react-native/icons/building';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';

import {Notice} from '~components/base/Notice';
import {FormScreen} from '~components/forms/FormScreen';
import {PhoneField} from '~components/forms/PhoneField';
import {TextField} from '~components/forms/TextField';
import {compactIban, officeFormSchema} from '~domain/schemas/officeForm';
import {formatIban} from '~formatting/iban';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useSettings, useSettingsActions} from '~hooks/useSettings';
import {ar} from '~translations/ar';

export const OfficeFormScreen = () => {
  const settings = useSettings();
  const {saveOffice} = useSettingsActions();
  const form = useScreenForm({
    schema: officeFormSchema,
    defaultValues: {
      officeName: settings.officeName,
      officePhone: settings.officePhone ?? '',
      officeAddress: settings.officeAddress ?? '',
      registrationNumber: settings.registrationNumber ?? '',
      bankName: settings.bankName ?? '',
      iban: formatIban(settings.iban ?? ''),
    },
    onSave: saveOffice,
  });
  const getFieldProps = name => ({control: form.control, name, label: ar.fields[name]});

  return (
    <FormScreen form={form} title={ar.office.title} submitLabel={ar.common.save}>
      <TextField {...getFieldProps('officeName')} icon={Building} />
      <PhoneField {...getFieldProps('officePhone')} />
      <TextField {...getFieldProps('officeAddress')} icon={MapPin} isOptional />
      <TextField {...getFieldProps('registrationNumber')} icon={Hash} isOptional />
      <Notice tone="info" icon={Info} message={ar.office.letterheadHint} />
      <TextField {...getFieldProps('bankName')} icon={Landmark} isOptional />
      <TextField
        {...getFieldProps('iban')}
        icon={CreditCard}
        isOptional
        isWrapping
        autoCapitalize="characters"
        autoCorrect={false}
        formatOnBlur={text => formatIban(compactIban(text))}
      />
      <Notice tone="info" icon={Info} message={ar.office.bankHint} />
    </FormScreen>
  );
};
