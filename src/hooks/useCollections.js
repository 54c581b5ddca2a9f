import {useSelector, useStore} from 'react-redux';

import {useOverlays} from '~contexts/app';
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

/**
 * Returns a function that takes a client and the `outcome` of a share to them, and stores today as
 * their last reminder once it was sent.
 */
export const useRecordReminder = sentQuestion => {
  const store = useStore();
  const {runCommand} = useCommands();
  const {showDialog} = useOverlays();

  // Android does not report whether the share sheet was cancelled.
  const askWhetherSent = client =>
    showDialog({
      variant: 'question',
      title: sentQuestion,
      message: ar.reminder.sentExplanation(client.name),
      confirmLabel: ar.reminder.sent,
      cancelLabel: ar.reminder.notSent,
    });

  return async (client, outcome) => {
    if (outcome === 'shared' || (outcome === 'unknown' && (await askWhetherSent(client)))) {
      await runCommand(
        saveClient,
        {id: client.id, lastReminderDate: selectToday(store.getState())},
        {successMessage: ar.reminder.recorded},
      );
    }
  };
};

/** Returns a function that shares the reminder of a `ClientDues` and records its date. */
export const useShareReminder = () => {
  const store = useStore();
  const {runThunk} = useCommands();
  const formatMoney = useMoneyFormatter();
  const recordReminder = useRecordReminder(ar.reminder.sentQuestion);

  return async dues => {
    const text = formatReminder(dues, selectSettings(store.getState()), formatMoney);
    const {outcome} = await runThunk(shareText(text));
    await recordReminder(dues.client, outcome);
  };
};
