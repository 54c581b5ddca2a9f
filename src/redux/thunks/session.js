import {recordUnexportedChange} from '~domain/backupReminder';
import {createLedger, replaceWithBackup, updateSettings} from '~domain/commands/settings';
import {toDateString} from '~domain/dates';
import {applySettingsDefaults} from '~domain/ledger';
import {findLatestChange} from '~domain/ledgerSummary';
import {logError} from '~services/logError';

import {ledgerClosed, ledgerOpened} from '../ledgerSlice';
import {recoveryAcknowledged, saveFailed, storedPinChecked, todayChanged} from '../sessionSlice';
import {createCommandContext} from './commit';
import {resumeLockout} from './lock';

/** The notice is stored, as the next save makes the ledger load like any other. */
const loadRecoveryNotice = async ({repository, flags}, status, ledger) => {
  if (status !== 'recovered') {
    return flags.readRecoveryNotice();
  }
  const notice = {savedAt: repository.getRecoveredSaveTime() ?? findLatestChange(ledger)};
  await flags.writeRecoveryNotice(notice);
  return notice;
};

export const openLedger = () => (dispatch, _getState, services) =>
  services.enqueueWrite(async () => {
    const {status, ledger: storedLedger} = await services.repository.loadLedger();
    if (storedLedger) {
      const ledger = applySettingsDefaults(storedLedger);
      const [recoveryNotice] = await Promise.all([
        loadRecoveryNotice(services, status, ledger),
        dispatch(resumeLockout(ledger.settings)),
      ]);
      dispatch(ledgerOpened({ledger, isLocked: Boolean(ledger.settings.pinHash), recoveryNotice}));
      await services.flags.markSetupDone();
    } else {
      const isLost = status === 'missing' && (await services.flags.isSetupDone());
      dispatch(ledgerClosed({status: isLost ? 'lost' : status}));
    }
    // An export that cannot be deleted now is deleted by the next export, start or erase.
    await services.exporter.deleteExports().catch(error => logError('deleteExports', error));
  });

/** Tells Setup whether files that could not be opened have a PIN, which then stays. */
export const checkStoredPin = () => async (dispatch, _getState, services) => {
  try {
    const storedPin = await services.repository.readPinSettings();
    dispatch(storedPinChecked(Boolean(storedPin?.pinHash)));
  } catch (error) {
    logError('readPinSettings', error);
  }
};

/**
 * Files that could not be opened stay in the history, from which they can be restored, so their PIN
 * replaces that of `ledger`. Resolves `{ledger, isLocked}`.
 */
const replaceUnreadableLedger = async (repository, ledger, isEarlierCopy) => {
  const storedPin = await repository.readPinSettings();
  if (!storedPin) {
    if (isEarlierCopy) {
      throw new Error('An earlier copy is refused while readPinSettings resolves null');
    }
    await repository.quarantineAndReplace(ledger);
    return {ledger, isLocked: false};
  }
  const isLocked = storedPin.pinHash !== null;
  const protectedLedger = isLocked ? updateSettings(ledger, storedPin) : ledger;
  await repository.replaceLedger(protectedLedger);
  return {ledger: protectedLedger, isLocked};
};

const createFirstLedger = ({officeName, currency, pin, backup, isEarlierCopy}, services) => {
  const context = createCommandContext(services);
  const emptyLedger = createLedger({officeName, currency}, context);
  const ledger = updateSettings(
    backup ? replaceWithBackup(emptyLedger, {backup}) : emptyLedger,
    services.pinHasher.createPinSettings(pin),
  );
  return isEarlierCopy ? recordUnexportedChange(ledger, context) : ledger;
};

/** Creates the first ledger: empty, or from `values.backup`, which may be an earlier copy. */
export const completeSetup = values => (dispatch, getState, services) =>
  services.enqueueWrite(async () => {
    const {repository, flags} = services;
    const ledger = createFirstLedger(values, services);
    const isUnreadable = getState().session.status === 'unreadable';
    let openedLedger = {ledger, isLocked: false};
    try {
      if (isUnreadable) {
        openedLedger = await replaceUnreadableLedger(repository, ledger, values.isEarlierCopy);
      } else {
        await repository.saveLedger(ledger);
      }
    } catch (error) {
      logError('completeSetup', error);
      dispatch(saveFailed());
      if (isUnreadable) {
        // The failed save may have stored the new PIN.
        await dispatch(checkStoredPin());
      }
      return {errorCode: 'save_failed'};
    }
    dispatch(ledgerOpened({...openedLedger, recoveryNotice: null}));
    await Promise.all([flags.markSetupDone(), flags.writeRecoveryNotice(null)]);
    return {};
  });

/** Also saves the recovered ledger as the live file, or the next start would recover it again. */
export const acknowledgeRecovery = () => (dispatch, getState, services) => {
  dispatch(recoveryAcknowledged());
  return services.enqueueWrite(async () => {
    await services.flags.writeRecoveryNotice(null);
    await services.repository
      .saveLedger(getState().ledger)
      .catch(error => logError('acknowledgeRecovery', error));
  });
};

// The ledger goes last: an interruption leaves either all of it, or nothing of the office at all.
// Exports share the write queue, so one that has started is complete before it is deleted here.
export const eraseAllData = () => (dispatch, _getState, services) =>
  services.enqueueWrite(async () => {
    try {
      await services.exporter.deleteExports();
      await services.flags.clearFlags();
      await services.repository.eraseLedger();
    } catch (error) {
      logError('eraseAllData', error);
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
