import User from 'lucide-react-native/icons/user';

import {ar} from '~translations/ar';

import {PhoneField} from '../forms/PhoneField';
import {TextField} from '../forms/TextField';

export const getClientFormValues = client => ({
  name: client?.name ?? '',
  phone: client?.phone ?? '',
  notes: client?.notes ?? '',
});

export const ClientContactFields = ({control, autoFocus}) => (
  <>
    <TextField
      control={control}
      name="name"
      label={ar.clients.name}
      placeholder={ar.clients.namePlaceholder}
      icon={User}
      autoFocus={autoFocus}
    />
    <PhoneField control={control} name="phone" label={ar.fields.phone} />
  </>
);
