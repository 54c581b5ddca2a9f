import {serializeLedger} from '~domain/backupLimits';
import {recordUnexportedChange} from '~domain/backupReminder';
import {findInexactTotal} from '~domain/integrity';
import {RuleError} from '~domain/ruleError';
import {logError} from '~services/logError';

import {ledgerSaved} from '../ledgerSlice';
import {saveFailed} from '../sessionSlice';

/**
 * @typedef {object} WriteResult What every write resolves; none rejects.
 * @property {string} [errorCode] Set when nothing was written, and then alone.
 * @property {object} [previousLedger]
 * @property {object} [ledger]
 * @property {string} [id] The saved record's id, when the write saved one record.
 */

export const createCommandContext = ({createId}) => ({now: new Date().toISOString(), createId});

const applyCommand = (previousLedger, command, input, context) => {
  const ledger = command(previousLedger, input, context);
  if (findInexactTotal(ledger)) {
    throw new RuleError('total_too_large', 'A sum of amounts exceeds Number.MAX_SAFE_INTEGER');
  }
  return ledger;
};

/** A `RuleError` keeps its own code; any other error is logged and reported as `errorCode`. */
export const handleError = (operation, error, errorCode) => {
  if (error instanceof RuleError) {
    return {errorCode: error.errorCode};
  }
  logError(operation, error);
  return {errorCode};
};

/**
 * The write path: runs `command` on the result of the write before it, saves the file, and only
 * then updates the store. With `isBackedUp`, the backup reminder does not count the change.
 * With `isImport`, the file that the save replaces stays in the history.
 * @returns {Function} A thunk that resolves a {@link WriteResult}.
 */
export const commitCommand =
  (command, input, {isImport = false, isBackedUp = false} = {}) =>
  (dispatch, getState, services) =>
    services.enqueueWrite(async () => {
      const previousLedger = getState().ledger;
      const context = createCommandContext(services);
      let ledger;
      try {
        ledger = applyCommand(previousLedger, command, input, context);
      } catch (error) {
        return handleError('commitCommand', error, 'unexpected_error');
      }
      if (ledger === previousLedger) {
        return {previousLedger, ledger};
      }

      ledger = isBackedUp ? ledger : recordUnexportedChange(ledger, context);
      try {
        const {replaceLedger, saveLedger} = services.repository;
        const text = serializeLedger(ledger, previousLedger);
        await (isImport ? replaceLedger : saveLedger)(ledger, {text});
      } catch (error) {
        const failure = handleError('saveLedger', error, 'save_failed');
        if (failure.errorCode === 'save_failed') {
          dispatch(saveFailed());
        }
        return failure;
      }
      dispatch(ledgerSaved({ledger}));
      return {previousLedger, ledger};
    });
