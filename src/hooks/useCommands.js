import {useDispatch} from 'react-redux';

import {useOverlays, usePlatform, useToasts} from '~contexts/app';
import {deleteRecord} from '~domain/commands/records';
import {formatError} from '~formatting/errors';
import {commitCommand} from '~redux/thunks/commit';
import {commitUndo} from '~redux/thunks/undo';
import {undoOffered} from '~redux/undoSlice';
import {ar} from '~translations/ar';

/** The `WriteResult` of a write that the user declined. */
export const CANCELLED = {errorCode: 'cancelled'};

// The store shows a failed save in its own banner.
const SILENT_ERROR_CODES = ['save_failed', CANCELLED.errorCode];

/**
 * @typedef {object} Feedback What the user sees of a write.
 * @property {string} [progressMessage] Blocks input while it runs. A form shows its own spinner.
 * @property {string} [successMessage] A toast.
 * @property {string} [undoMessage] A toast that offers undo. It names the record.
 */

/** Runs writes and shows their results. Each function resolves a `WriteResult`. */
export const useCommands = () => {
  const dispatch = useDispatch();
  const {crypto} = usePlatform();
  const {showDialog, runWithProgress} = useOverlays();
  const {showToast} = useToasts();

  const showError = errorCode =>
    showDialog({variant: 'error', title: ar.common.actionFailed, message: formatError(errorCode)});

  const showUndoToast = (message, change) => {
    const undoWrite = async () => {
      const {errorCode} = await runThunk(commitUndo(change), {
        progressMessage: ar.undo.inProgress,
        successMessage: ar.undo.done,
      });
      if (errorCode) {
        showUndoToast(message, change);
      }
    };
    showToast({message, isTransient: false, action: {label: ar.common.undo, onPress: undoWrite}});
  };

  /** @param {Feedback} feedback */
  const runThunk = async (thunk, {progressMessage, successMessage, undoMessage} = {}) => {
    const result = progressMessage
      ? await runWithProgress(progressMessage, () => dispatch(thunk))
      : await dispatch(thunk);
    if (result.errorCode) {
      if (!SILENT_ERROR_CODES.includes(result.errorCode)) {
        showError(result.errorCode);
      }
    } else if (undoMessage) {
      // Frozen, so that Immer does not traverse its two ledgers.
      dispatch(undoOffered(Object.freeze(result)));
      showUndoToast(undoMessage, result);
    } else if (successMessage) {
      showToast({message: successMessage});
    }
    return result;
  };

  const runCommand = (command, input, feedback) =>
    runThunk(commitCommand(command, input), feedback);

  /** Runs a `command` that deletes, after the confirmation dialog `prompt`. */
  const confirmDeleteCommand = async (command, input, {prompt, ...feedback}) =>
    (await showDialog({variant: 'delete', ...prompt}))
      ? runCommand(command, input, {progressMessage: ar.common.deleting, ...feedback})
      : CANCELLED;

  return {
    runThunk,
    runCommand,
    confirmDeleteCommand,
    showError,

    /** Runs a command that saves one record, which gets an id when `fields` has none. */
    saveRecord: async (command, fields, feedback) => {
      const id = fields.id ?? crypto.createUuid();
      const result = await runCommand(command, {...fields, id}, feedback);
      return result.errorCode ? result : {...result, id};
    },

    confirmDelete: (collection, id, options) =>
      confirmDeleteCommand(deleteRecord, {collection, id}, options),

    refuseDelete: (name, message) =>
      showDialog({variant: 'warning', title: ar.common.cannotDelete(name), message}),
  };
};
