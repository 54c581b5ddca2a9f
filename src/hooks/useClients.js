import {Linking, Platform} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {saveClient} from '~domain/commands/records';
import {
  selectClientDetail,
  selectClientOptions,
  selectClientSummary,
  selectMatchingClientIds,
} from '~redux/selectors/clients';
import {selectClients, selectClientsById} from '~redux/selectors/records';
import {shareText} from '~redux/thunks/files';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';
import {useOfficeName} from './useSettings';

export const useClientCount = () => useSelector(state => selectClients(state).length);

export const useClient = clientId => useSelector(state => selectClientsById(state).get(clientId));

export const useClientIds = query => useSelector(state => selectMatchingClientIds(state, query));

export const useClientSummary = clientId =>
  useSelector(state => selectClientSummary(state, clientId), shallowEqual);

export const useClientDetail = clientId =>
  useSelector(state => selectClientDetail(state, clientId));

export const useClientOptions = () => useSelector(selectClientOptions);

export const useClientActions = () => {
  const {runThunk, saveRecord, confirmDelete, refuseDelete, showError} = useCommands();
  const formatMoney = useMoneyFormatter();
  const officeName = useOfficeName();

  return {
    saveClient: fields => saveRecord(saveClient, fields, {successMessage: ar.clients.saved}),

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

    // iOS also rejects when the user cancels its call prompt, and every iPhone can call.
    callClient: ({phone}) =>
      Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(
        () => Platform.OS === 'android' && showError('call_failed'),
      ),

    shareReminder: ({client, totals, accounts}) => {
      const projectLines = accounts
        .filter(account => account.totals.due > 0)
        .map(account => ({
          name: account.project.name,
          amount: formatMoney(account.totals.due),
        }));
      const total = formatMoney(totals.due);
      const text = ar.uncollected.reminder({
        clientName: client.name,
        officeName,
        total,
        projectLines,
      });
      return runThunk(shareText(text));
    },
  };
};
