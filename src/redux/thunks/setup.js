import {recordUnexportedChange} from '~domain/backupReminder';
import {createLedger, replaceWithBackup, updateSettings} from '~domain/commands/settings';
import {logError} from '~services/logError';

import {ledgerOpened} from '../ledgerSlice';
import {saveFailed, storedPinChecked} from '../sessionSlice';
import {createCommandContext} from './commit';

/** Sets `hasStoredPin`: whether the unreadable files have a PIN, which Setup then keeps. */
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
