import {useDispatch, useSelector} from 'react-redux';

import {useOverlays, useToasts} from '~contexts/app';
import {dismissBackupReminder, isBackupReminderDue, recordExport} from '~domain/backupReminder';
import {formatBackupError} from '~formatting/backup';
import {selectSettings} from '~redux/selectors/records';
import {selectToday} from '~redux/selectors/session';
import {commitCommand} from '~redux/thunks/commit';
import {exportBackup, importBackup, pickBackup} from '~redux/thunks/files';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';
import {useShareExport} from './useShareExport';

export const useIsBackupReminderDue = () =>
  useSelector(state => isBackupReminderDue(selectSettings(state), selectToday(state)));

/** Returns a function that resolves the ledger in the file that the user picks, if it is valid. */
export const useBackupPicker = () => {
  const dispatch = useDispatch();
  const {showDialog, runWithProgress} = useOverlays();
  return async () => {
    const result = await runWithProgress(ar.backup.reading, () => dispatch(pickBackup()));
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

  return {
    exportBackup: async () => {
      const {outcome} = await shareExport(exportBackup());
      if (outcome === 'shared' || (outcome === 'unknown' && (await askWhetherSaved()))) {
        await runThunk(commitCommand(recordExport, undefined, {isBackedUp: true}));
      }
    },

    dismissReminder: () =>
      runThunk(commitCommand(dismissBackupReminder, undefined, {isBackedUp: true}), {
        progressMessage: ar.common.saving,
      }),

    importBackup: async backup => {
      // A pending undo belongs to the ledger that is being replaced.
      clearToasts();
      const {errorCode} = await runThunk(importBackup(backup), {
        progressMessage: ar.backup.importing,
        successMessage: ar.backup.imported,
      });
      return !errorCode;
    },
  };
};
