import {useDispatch} from 'react-redux';

import {useOverlays, useToasts} from '~contexts/app';
import {restoreRecords} from '~domain/commands/undo';
import {formatError} from '~formatting/errors';
import {commitChange} from '~redux/thunks/commit';
import {shareFile} from '~redux/thunks/files';
import {commitDelete, commitSave} from '~redux/thunks/records';
import {ar} from '~translations/ar';

/** Dispatches writes and tells the user how they ended. Each resolves a falsy value on failure. */
export const useCommands = () => {
  const dispatch = useDispatch();
  const {showDialog, runWithProgress} = useOverlays();
  const {showToast} = useToasts();

  const showError = errorCode =>
    showDialog({variant: 'error', title: ar.common.actionFailed, message: formatError(errorCode)});

  const runThunk = async (thunk, successMessage) => {
    const result = await dispatch(thunk);
    if (result.errorCode) {
      // The store shows a failed save in its own banner.
      if (result.errorCode !== 'save_failed') {
        showError(result.errorCode);
      }
      return undefined;
    }
    if (successMessage) {
      showToast({message: successMessage});
    }
    return result;
  };

  const runThunkWithProgress = (progressMessage, thunk, successMessage) =>
    runWithProgress(progressMessage, () => runThunk(thunk, successMessage));

  /** Writes a file with `exportThunk`, then opens the share sheet. Resolves the sheet's outcome. */
  const shareExport = async exportThunk => {
    const file = await runThunkWithProgress(ar.documents.preparing, exportThunk);
    return file && (await runThunk(shareFile(file)))?.outcome;
  };

  /** Resolves the record's id. */
  const saveRecord = async (command, fields, successMessage) =>
    (await runThunk(commitSave(command, fields), successMessage))?.id;

  const offerUndo = (message, removedRecords) => {
    const undo = async () => {
      const result = await runWithProgress(ar.common.restoring, () =>
        dispatch(commitChange(restoreRecords, {removedRecords})),
      );
      // There is no result when another undo was still running.
      if (!result || result.errorCode === 'save_failed') {
        offerUndo(message, removedRecords);
      } else if (result.errorCode) {
        showError(result.errorCode);
      } else {
        showToast({message: ar.common.restored});
      }
    };
    showToast({message, isReplaceable: false, action: {label: ar.common.undo, onPress: undo}});
  };

  /** `prompt` is the confirmation dialog; `message` is the toast that offers undo. */
  const deleteRecord = async (command, id, {prompt, message}) => {
    const isConfirmed = await showDialog({variant: 'delete', ...prompt});
    const result =
      isConfirmed && (await runThunkWithProgress(ar.common.deleting, commitDelete(command, id)));
    if (result) {
      offerUndo(message, result.removedRecords);
    }
    return Boolean(result);
  };

  const refuseDelete = (name, message) =>
    showDialog({variant: 'warning', title: ar.common.cannotDelete(name), message});

  return {
    runThunk,
    runThunkWithProgress,
    shareExport,
    saveRecord,
    deleteRecord,
    refuseDelete,
    showError,
  };
};
