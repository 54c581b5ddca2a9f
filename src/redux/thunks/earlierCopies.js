import {calculateLedgerTotals, findLatestChange} from '~domain/ledgerSummary';
import {logError} from '~services/logError';

import {readBackup} from './files';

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

/**
 * Resolves `{copies}`, newest first, or `{errorCode}`. It reads one file at a time and keeps only
 * its summary, as a ledger can take tens of megabytes.
 */
export const listIntactCopies = maxCount => async (dispatch, _getState, services) => {
  const copies = [];
  try {
    for (const copy of await services.repository.listCopies()) {
      const {ledger} = await dispatch(readEarlierCopy(copy.id));
      if (ledger) {
        copies.push(summarizeCopy(copy, ledger));
      }
      if (copies.length >= maxCount) {
        break;
      }
    }
  } catch (error) {
    logError('listCopies', error);
    return {errorCode: 'copy_unreadable'};
  }
  return {copies};
};
