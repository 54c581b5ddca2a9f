import {useSelector, useStore} from 'react-redux';

import {saveClient} from '~domain/commands/records';
import {formatReminder} from '~formatting/reminder';
import {
  selectCheques,
  selectClientDues,
  selectDueList,
  selectUpcoming,
} from '~redux/selectors/collections';
import {selectSettings} from '~redux/selectors/records';
import {selectToday} from '~redux/selectors/session';
import {selectOfficeTotals} from '~redux/selectors/totals';
import {shareText} from '~redux/thunks/files';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useMoneyFormatter} from './useCurrency';

export const useCollections = () => ({
  totals: useSelector(selectOfficeTotals),
  dueList: useSelector(selectDueList),
  upcoming: useSelector(selectUpcoming),
  cheques: useSelector(selectCheques),
});

export const useClientDues = clientId => useSelector(state => selectClientDues(state, clientId));

/** Returns a function that shares the reminder of a `ClientDues` and records its date. */
export const useShareReminder = () => {
  const store = useStore();
  const {runThunk, runCommand} = useCommands();
  const formatMoney = useMoneyFormatter();

  return async dues => {
    const text = formatReminder(dues, selectSettings(store.getState()), formatMoney);
    const {errorCode, outcome} = await runThunk(shareText(text));
    if (errorCode || outcome === 'cancelled') {
      return;
    }
    // Android does not say whether the chosen app sent the message, so the date can be undone.
    await runCommand(
      saveClient,
      {id: dues.client.id, lastReminderDate: selectToday(store.getState())},
      {undoMessage: ar.reminder.recorded(dues.client.name)},
    );
  };
};
