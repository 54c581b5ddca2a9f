import {issueReceipt} from '~domain/commands/receipts';
import {applyNextNumbers, raiseCounters} from '~domain/receiptCounters';
import {RECEIPT_COUNTERS} from '~domain/receiptSeries';

import {commitCommand} from './commit';

// The flags repeat the counters, and are ahead of a ledger recovered from an older file.
export const readDeviceCounters = async flags =>
  Object.fromEntries(
    await Promise.all(
      RECEIPT_COUNTERS.map(async counter => [counter, await flags.readReceiptCounter(counter)]),
    ),
  );

const writeDeviceCounters = (flags, ledger, counters = RECEIPT_COUNTERS) =>
  Promise.all(
    counters.map(counter => flags.writeReceiptCounter(counter, ledger.settings[counter])),
  );

export const commitReceipt =
  id =>
  async (dispatch, _getState, {flags}) => {
    const deviceCounters = await readDeviceCounters(flags);
    const result = await dispatch(commitCommand(issueReceipt, {id, deviceCounters}));
    const advancedCounters = RECEIPT_COUNTERS.filter(
      counter => result.ledger?.settings[counter] > deviceCounters[counter],
    );
    await writeDeviceCounters(flags, result.ledger, advancedCounters);
    return result;
  };

/** Resolves the open ledger with the highest numbers that this phone has issued. */
export const readNumberedLedger =
  () =>
  async (_dispatch, getState, {flags}) => {
    const deviceCounters = await readDeviceCounters(flags);
    return raiseCounters(getState().ledger, deviceCounters);
  };

/** Runs a `commitCommand` thunk that sets the counters, and then copies them to the flags. */
export const commitCounters =
  commitThunk =>
  async (dispatch, _getState, {flags}) => {
    const result = await dispatch(commitThunk);
    if (!result.errorCode) {
      await writeDeviceCounters(flags, result.ledger);
    }
    return result;
  };

export const commitNextNumbers = values => commitCounters(commitCommand(applyNextNumbers, values));
