import {createLedger, replaceWithBackup, updateSettings} from '~domain/commands/settings';
import {toDateString} from '~domain/dates';
import {applySettingsDefaults} from '~domain/ledger';

import {ledgerClosed, ledgerOpened} from '../ledgerSlice';
import {recoveryAcknowledged, saveFailed, todayChanged} from '../sessionSlice';
import {commitCommand, createCommandContext} from './commit';

export const openLedger = () => (dispatch, _getState, services) =>
  services.enqueueWrite(async () => {
    const {status, ledger} = await services.repository.loadLedger();
    if (ledger) {
      dispatch(
        ledgerOpened({
          ledger: applySettingsDefaults(ledger),
          isLocked: Boolean(ledger.settings.pinHash),
          wasRecovered: status === 'recovered',
        }),
      );
      await services.flags.markSetupDone();
    } else {
      const isLost = status === 'missing' && (await services.flags.isSetupDone());
      dispatch(ledgerClosed({status: isLost ? 'lost' : status}));
    }
    // An export that cannot be deleted now is deleted by the next export, start or erase.
    await services.exporter.deleteExports().catch(() => {});
  });

/** Creates the first ledger, empty or from `backup`. */
export const completeSetup =
  ({officeName, currency, pin, backup}) =>
  (dispatch, getState, services) =>
    services.enqueueWrite(async () => {
      const {repository, pinHasher, flags} = services;
      const newLedger = createLedger({officeName, currency}, createCommandContext(services));
      const ledger = updateSettings(
        backup ? replaceWithBackup(newLedger, {backup}) : newLedger,
        pinHasher.createPinSettings(pin),
      );
      const isUnreadable = getState().session.status === 'unreadable';
      try {
        await (isUnreadable ? repository.replaceUnreadableLedger : repository.saveLedger)(ledger);
      } catch {
        dispatch(saveFailed());
        return {errorCode: 'save_failed'};
      }
      dispatch(ledgerOpened({ledger, isLocked: false, wasRecovered: false}));
      await flags.markSetupDone();
      return {};
    });

/** Saves the recovered ledger as the live file, so that the next start does not report it again. */
export const acknowledgeRecovery = () => dispatch => {
  dispatch(recoveryAcknowledged());
  return dispatch(commitCommand(ledger => ({...ledger}), undefined, {isBackedUp: true}));
};

// The ledger goes last: an interruption leaves either all of it, or nothing of the office at all.
export const eraseAllData = () => (dispatch, _getState, services) =>
  services.enqueueWrite(async () => {
    try {
      await services.exporter.deleteExports();
      await services.flags.clearFlags();
      await services.repository.eraseLedger();
    } catch {
      return {errorCode: 'erase_failed'};
    }
    dispatch(ledgerClosed({status: 'missing'}));
    return {};
  });

export const refreshToday = () => (dispatch, getState) => {
  const today = toDateString(new Date());
  if (today !== getState().session.today) {
    dispatch(todayChanged(today));
  }
};
