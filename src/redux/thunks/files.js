import {parseBackup, serializeBackup} from '~domain/backup';
import {MAX_BACKUP_BYTES} from '~domain/backupLimits';
import {RuleError} from '~domain/commands/records';
import {replaceWithBackup} from '~domain/commands/settings';
import {raiseCounters} from '~domain/receiptCounters';
import {logError} from '~services/logError';

import {undoHistoryCleared} from '../undoSlice';
import {commitCommand} from './commit';
import {readDeviceCounters, writeDeviceCounters} from './receipts';

/** Wraps `(services, getState) => promise` in a thunk that resolves `{errorCode}` on failure. */
const createFileThunk = (errorCode, run) => async (_dispatch, getState, services) => {
  try {
    return await run(services, getState);
  } catch (error) {
    logError(errorCode, error);
    return {errorCode: error instanceof RuleError ? error.errorCode : errorCode};
  }
};

/**
 * Runs `write(exporter, state, services)` in the write queue. An erase therefore deletes every
 * export that started before it, and cancels every later one.
 */
export const createExportThunk = write =>
  createFileThunk('export_failed', (services, getState) =>
    services.enqueueWrite(() =>
      getState().ledger ? write(services.exporter, getState(), services) : {errorCode: 'cancelled'},
    ),
  );

export const exportBackup = () =>
  createExportThunk(async (exporter, {ledger, session}, {flags}) =>
    exporter.writeText(
      `midmak-backup-${session.today}.json`,
      serializeBackup(raiseCounters(ledger, await readDeviceCounters(flags))),
    ),
  );

export const shareFile = file =>
  createFileThunk('share_failed', ({shareSheet}) => shareSheet.shareFile(file));

export const shareText = text =>
  createFileThunk('share_failed', ({shareSheet}) => shareSheet.shareText(text));

export const saveFile = file =>
  createFileThunk('save_file_failed', ({shareSheet}) => shareSheet.saveFile(file));

/** Resolves `{text}`, `{errorCode}`, or null when the user cancels. */
export const pickBackupFile = () =>
  createFileThunk('read_failed', async ({filePicker}) => {
    const file = await filePicker.pickTextFile(MAX_BACKUP_BYTES);
    return file?.isTooLarge ? {errorCode: 'file_too_large'} : file;
  });

/** Resolves `parseBackup`'s result, with counters no lower than this phone's. */
export const readBackup =
  text =>
  async (_dispatch, getState, {flags}) => {
    const result = parseBackup(text);
    if (result.errorCode) {
      return result;
    }
    const backup = raiseCounters(result.ledger, await readDeviceCounters(flags));
    const {ledger} = getState();
    return {ledger: ledger ? raiseCounters(backup, ledger.settings) : backup};
  };

/** An earlier copy exists only on this phone, so the backup reminder counts it as a change. */
export const importBackup =
  (backup, {isEarlierCopy = false} = {}) =>
  async (dispatch, _getState, {flags}) => {
    dispatch(undoHistoryCleared());
    const input = {backup: raiseCounters(backup, await readDeviceCounters(flags))};
    const options = {isImport: true, isBackedUp: !isEarlierCopy};
    const result = await dispatch(commitCommand(replaceWithBackup, input, options));
    if (!result.errorCode) {
      await writeDeviceCounters(flags, result.ledger);
    }
    return result;
  };
