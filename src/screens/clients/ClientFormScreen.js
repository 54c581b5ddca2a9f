import {FormScreen} from '~components/forms/FormScreen';
import {TextField} from '~components/forms/TextField';
import {ClientContactFields, getClientFormValues} from '~components/ledger/ClientContactFields';
import {clientFormSchema} from '~domain/schemas/clientForm';
import {useScreenForm} from '~hooks/forms/useScreenForm';
import {useClient, useClientActions} from '~hooks/useClients';
import {ar} from '~translations/ar';

export const ClientFormScreen = ({route}) => {
  const clientId = route.params?.clientId;
  const client = useClient(clientId);
  const {saveClient} = useClientActions();
  const form = useScreenForm({
    schema: clientFormSchema,
    defaultValues: getClientFormValues(client),
    onSave: values => saveClient({...values, id: clientId}),
  });

  return (
    <FormScreen
      form={form}
      title={client ? ar.clients.edit : ar.clients.newTitle}
      submitLabel={ar.clients.save}>
      <ClientContactFields control={form.control} clientId={clientId} autoFocus={!client} />
      <TextField control={form.control} name="notes" label={ar.fields.notes} isOptional multiline />
    </FormScreen>
  );
};
