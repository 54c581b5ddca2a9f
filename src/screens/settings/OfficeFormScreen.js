import Building from 'lucide-react-native/icons/building';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import {View} from 'react-native';

import {Text} from '~components/base/Text';
import {FormScreen} from '~components/forms/FormScreen';
import {PhoneField} from '~components/forms/PhoneField';
import {TextField} from '~components/forms/TextField';
import {officeFormSchema} from '~domain/schemas/officeForm';
import {formatIban} from '~formatting/iban';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useSettings, useSettingsActions} from '~hooks/useSettings';
import {ar} from '~translations/ar';

const GroupHeading = ({title, hint}) => (
  <View>
    <Text role="heading" variant="section">
      {title}
    </Text>
    <Text variant="small" color="textSecondary">
      {hint}
    </Text>
  </View>
);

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
      <GroupHeading title={ar.office.letterhead} hint={ar.office.letterheadHint} />
      <TextField {...getFieldProps('officeName')} icon={Building} />
      <PhoneField {...getFieldProps('officePhone')} />
      <TextField {...getFieldProps('officeAddress')} icon={MapPin} isOptional />
      <TextField {...getFieldProps('registrationNumber')} icon={Hash} isOptional />
      <GroupHeading title={ar.office.bankAccount} hint={ar.office.bankHint} />
      <TextField {...getFieldProps('bankName')} icon={Landmark} isOptional />
      <TextField
        {...getFieldProps('iban')}
        icon={CreditCard}
        isOptional
        isWrapping
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
};
