import Building from 'lucide-react-native/icons/building';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';

import {Notice} from '~components/base/Notice';
import {FormScreen} from '~components/forms/FormScreen';
import {PhoneField} from '~components/forms/PhoneField';
import {TextField} from '~components/forms/TextField';
import {officeFormSchema} from '~domain/schemas/officeForm';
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
    </FormScreen>
  );
};
