import {recordUnexportedChange} from '~domain/backupReminder';
import {RuleError} from '~domain/commands/records';

import {ledgerSaved} from '../ledgerSlice';
import {saveFailed} from '../sessionSlice';

export const createCommandContext = ({createId}) => ({now: new Date().toISOString(), createId});

/**
 * The write path: runs `command` on the result of the write before it, saves the file, and only
 * then updates the store. Resolves `{previousLedger, ledger}` or `{errorCode}`.
 */
export const commitCommand = (command, input) => (dispatch, getState, services) =>
  services.enqueueWrite(async () => {
    const previousLedger = getState().ledger;
    let ledger;
    try {
      ledger = command(previousLedger, input, createCommandContext(services));
    } catch (error) {
      return {errorCode: error instanceof RuleError ? error.errorCode : 'unexpected_error'};
    }
    try {
      if (ledger !== previousLedger) {
        await services.repository.saveLedger(ledger);
      }
    } catch {
      dispatch(saveFailed());
      return {errorCode: 'save_failed'};
    }
    dispatch(ledgerSaved({ledger}));
    return {previousLedger, ledger};
  });

/** Commits a command that changes what a backup holds, so the backup reminder counts it. */
export const commitChange = (command, input) =>
  commitCommand((ledger, _input, context) => {
    const nextLedger = command(ledger, input, context);
    return nextLedger === ledger ? ledger : recordUnexportedChange(nextLedger, context);
  });
