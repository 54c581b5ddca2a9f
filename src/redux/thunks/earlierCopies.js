import {calculateLedgerTotals, findLatestChange} from '~domain/ledgerSummary';
import {migrateLedger} from '~domain/migrations';
import {logError} from '~services/logError';

import {readBackup} from './backup';

/** Checks a copy as it would a backup file. Resolves `{ledger}` without a PIN, or `{errorCode}`. */
export const readEarlierCopy = copyId => async (dispatch, _getState, services) => {
  try {
    return await dispatch(readBackup(await services.repository.readCopy(copyId)));
  } catch (error) {
    logError('readCopy', error);
    return {errorCode: 'copy_unreadable'};
  }
};

const summarizeCopy = (copy, ledger) => ({
  ...copy,
  savedAt: copy.savedAt ?? findLatestChange(ledger),
  currency: ledger.settings.currency,
  totals: calculateLedgerTotals(ledger),
});

/** Resolves null for a damaged copy. Its records are validated only when it is opened. */
const readCopySummary = async (repository, copy) => {
  try {
    return summarizeCopy(copy, migrateLedger(JSON.parse(await repository.readCopy(copy.id))));
  } catch (error) {
    logError('readCopySummary', error);
    return null;
  }
};

/**
 * Passes each copy's summary to `onCopy`, newest first, and resolves `{}` or `{errorCode}`. It reads
 * one file at a time, as a ledger can take tens of megabytes, and stops once `signal` is aborted.
 */
export const readCopySummaries =
  (onCopy, signal) =>
  async (_dispatch, _getState, {repository}) => {
    try {
      for (const copy of await repository.listCopies()) {
        const summary = !signal.aborted && (await readCopySummary(repository, copy));
        if (summary) {
          onCopy(summary);
        }
      }
      return {};
    } catch (error) {
      logError('listCopies', error);
      return {errorCode: 'copy_unreadable'};
    }
  };

/** Resolves the summary of the newest copy whose records are all valid, or null. */
export const findNewestIntactCopy = () => async (dispatch, _getState, services) => {
  try {
    for (const copy of await services.repository.listCopies()) {
      const {ledger} = await dispatch(readEarlierCopy(copy.id));
      if (ledger) {
        return summarizeCopy(copy, ledger);
      }
    }
  } catch (error) {
    logError('listCopies', error);
  }
  return null;
};
