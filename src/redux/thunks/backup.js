import {parseBackup, serializeBackup} from '~domain/backup';
import {MAX_BACKUP_BYTES} from '~domain/backupLimits';
import {replaceWithBackup} from '~domain/commands/settings';
import {raiseCounters} from '~domain/receiptCounters';

import {undoHistoryCleared} from '../undoSlice';
import {commitCommand} from './commit';
import {createExportThunk, createPickThunk} from './files';
import {commitCounters, readDeviceCounters} from './receipts';

export const exportBackup = () =>
  createExportThunk(async (exporter, {ledger, session}, {flags}) =>
    exporter.writeText(
      `midmak-backup-${session.today}.json`,
      serializeBackup(raiseCounters(ledger, await readDeviceCounters(flags))),
    ),
  );

/** Resolves `{text}`, `{errorCode}`, or null when the user cancels. */
export const pickBackupFile = () =>
  createPickThunk(filePicker => filePicker.pickTextFile(MAX_BACKUP_BYTES));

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
    return dispatch(commitCounters(commitCommand(replaceWithBackup, input, options)));
  };
