import {useDispatch, useSelector} from 'react-redux';

import {useOverlays, useToasts} from '~contexts/app';
import {dismissBackupReminder, isBackupReminderDue, recordExport} from '~domain/backupReminder';
import {formatBackupError} from '~formatting/backup';
import {selectSettings} from '~redux/selectors/records';
import {selectToday} from '~redux/selectors/session';
import {exportBackup, importBackup, pickBackupFile, readBackup} from '~redux/thunks/backup';
import {commitCommand} from '~redux/thunks/commit';
import {saveFile, shareFile} from '~redux/thunks/files';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useShareExport} from './useShareExport';

const KEPT_OUTCOMES = ['shared', 'saved'];

export const useIsBackupReminderDue = () =>
  useSelector(state => isBackupReminderDue(selectSettings(state), selectToday(state)));

/** Returns a function that resolves the ledger in the file that the user picks, if it is valid. */
export const useBackupPicker = () => {
  const dispatch = useDispatch();
  const {showDialog, runWithProgress} = useOverlays();
  return async () => {
    // A native pick can stay pending, so input is blocked only after it.
    const file = await dispatch(pickBackupFile());
    const result =
      file && !file.errorCode
        ? await runWithProgress(ar.backup.reading, () => dispatch(readBackup(file.text)))
        : file;
    if (result?.errorCode) {
      const message = ar.backup.rejectedMessage(formatBackupError(result));
      showDialog({variant: 'error', title: ar.backup.rejectedTitle, message});
    }
    return result?.ledger;
  };
};

export const useBackupActions = () => {
  const {runThunk} = useCommands();
  const shareExport = useShareExport();
  const {showDialog} = useOverlays();
  const {clearToasts} = useToasts();

  const askWhetherSaved = () =>
    showDialog({
      variant: 'question',
      title: ar.backup.savedQuestion,
      message: ar.backup.savedExplanation,
      confirmLabel: ar.backup.savedYes,
      cancelLabel: ar.backup.savedNo,
    });

  const deliverBackup = async createDeliveryThunk => {
    const {outcome} = await shareExport(exportBackup(), createDeliveryThunk);
    const isKept =
      outcome === 'unknown' ? Boolean(await askWhetherSaved()) : KEPT_OUTCOMES.includes(outcome);
    if (isKept) {
      await runThunk(commitCommand(recordExport, undefined, {isBackedUp: true}), {
        successMessage: outcome === 'saved' ? ar.backup.saved : undefined,
      });
    }
    return isKept;
  };

  return {
    /** Opens the share sheet. Resolves true only if the backup is known to be kept. */
    exportBackup: () => deliverBackup(shareFile),

    /** Saves to a location that the user chooses, and resolves true if it did. */
    saveBackup: () => deliverBackup(saveFile),

    dismissReminder: () =>
      runThunk(commitCommand(dismissBackupReminder, undefined, {isBackedUp: true}), {
        progressMessage: ar.common.saving,
      }),

    importBackup: backup => {
      // A pending undo belongs to the ledger that is being replaced.
      clearToasts();
      return runThunk(importBackup(backup), {
        progressMessage: ar.backup.importing,
        successMessage: ar.backup.imported,
      });
    },
  };
};
