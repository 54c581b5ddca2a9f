import User from 'lucide-react-native/icons/user';

import {PickerField} from '~components/forms/PickerField';
import {ClientContactFields, getClientFormValues} from '~components/ledger/ClientContactFields';
import {FormSheet} from '~components/sheets/FormSheet';
import {useOverlays} from '~contexts/app';
import {clientFormSchema} from '~domain/schemas/clientForm';
import {useClientActions, useClientOptions} from '~hooks/useClients';
import {ar} from '~translations/ar';

/** Chooses the project's client, or adds one in a sheet over the form. */
export const ClientField = ({form}) => {
  const options = useClientOptions();
  const {saveClient} = useClientActions();
  const {showSheet} = useOverlays();

  const addClient = async () => {
    const clientId = await showSheet(FormSheet, {
      title: ar.clients.newTitle,
      submitLabel: ar.clients.save,
      schema: clientFormSchema,
      defaultValues: getClientFormValues(),
      onSave: saveClient,
      renderFields: ({control}) => <ClientContactFields control={control} autoFocus />,
    });
    if (clientId) {
      form.setFieldValue('clientId', clientId);
    }
  };

  return (
    <PickerField
      control={form.control}
      name="clientId"
      label={ar.fields.clientId}
      icon={User}
      placeholder={options.length > 0 ? ar.clients.choose : ar.clients.noneYet}
      options={options}
      addLabel={ar.clients.newTitle}
      onAdd={addClient}
    />
  );
};
