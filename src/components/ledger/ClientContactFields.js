import Info from 'lucide-react-native/icons/info';
import User from 'lucide-react-native/icons/user';
import {useWatch} from 'react-hook-form';

import {useIsDuplicateName} from '~hooks/useClients';
import {ar} from '~translations/ar';

import {Notice} from '../base/Notice';
import {PhoneField} from '../forms/PhoneField';
import {TextField} from '../forms/TextField';

export const getClientFormValues = client => ({
  name: client?.name ?? '',
  phone: client?.phone ?? '',
  notes: client?.notes ?? '',
});

const DuplicateNameNotice = ({control, clientId}) => {
  const name = useWatch({control, name: 'name'});
  const isDuplicate = useIsDuplicateName(name, clientId);
  return isDuplicate && <Notice tone="info" icon={Info} message={ar.clients.duplicateName} />;
};

/** `clientId` is the client being edited, if any. */
export const ClientContactFields = ({control, clientId, autoFocus}) => (
  <>
    <TextField
      control={control}
      name="name"
      label={ar.clients.name}
      placeholder={ar.clients.namePlaceholder}
      icon={User}
      autoFocus={autoFocus}
      footer={<DuplicateNameNotice control={control} clientId={clientId} />}
    />
    <PhoneField control={control} name="phone" label={ar.fields.phone} />
  </>
);
