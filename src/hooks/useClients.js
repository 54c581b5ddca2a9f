import {Linking, Platform} from 'react-native';
import {shallowEqual, useSelector, useStore} from 'react-redux';

import {saveClient} from '~domain/commands/records';
import {formatDialNumber} from '~domain/phone';
import {
  selectClientDetail,
  selectClientOptions,
  selectClientSummary,
  selectIsDuplicateClientName,
  selectMatchingClientIds,
} from '~redux/selectors/clients';
import {selectClients, selectClientsById} from '~redux/selectors/records';
import {ar} from '~translations/ar';

import {CANCELLED, useCommands} from './useCommands';
import {useIssuedReceiptsPrompt} from './useIssuedReceiptsPrompt';

export const useClientCount = () => useSelector(state => selectClients(state).length);

export const useClient = clientId => useSelector(state => selectClientsById(state).get(clientId));

export const useClientIds = (query, sortKey) =>
  useSelector(state => selectMatchingClientIds(state, query, sortKey), shallowEqual);

export const useClientSummary = clientId =>
  useSelector(state => selectClientSummary(state, clientId), shallowEqual);

export const useClientDetail = clientId =>
  useSelector(state => selectClientDetail(state, clientId));

export const useClientOptions = () => useSelector(selectClientOptions);

export const useIsDuplicateName = (name, clientId) =>
  useSelector(state => selectIsDuplicateClientName(state, name, clientId));

export const useCallClient = () => {
  const {showError} = useCommands();
  // iOS also rejects when the user cancels its call prompt, and every iPhone can call.
  return ({phone}) =>
    Linking.openURL(`tel:${formatDialNumber(phone)}`).catch(
      () => Platform.OS === 'android' && showError('call_failed'),
    );
};

export const useClientActions = () => {
  const store = useStore();
  const {saveRecord, confirmDelete, refuseDelete} = useCommands();
  const confirmRewrite = useIssuedReceiptsPrompt();

  const confirmRename = ({id, name}) => {
    const client = selectClientsById(store.getState()).get(id);
    return (
      !client ||
      client.name === name ||
      confirmRewrite(
        {clientId: id},
        {title: ar.clients.renameTitle, confirmLabel: ar.common.renameConfirm},
      )
    );
  };

  return {
    saveClient: async fields =>
      (await confirmRename(fields))
        ? saveRecord(saveClient, fields, {successMessage: ar.clients.saved})
        : CANCELLED,

    deleteClient: ({client, totals}) =>
      totals.projectCount > 0
        ? refuseDelete(client.name, ar.clients.deleteRefusal(totals.projectCount))
        : confirmDelete('clients', client.id, {
            prompt: {
              title: ar.common.deleteTitle(client.name),
              message: ar.clients.deleteMessage,
              confirmLabel: ar.clients.delete,
            },
            undoMessage: ar.undo.deletedClient(client.name),
          }),
  };
};
