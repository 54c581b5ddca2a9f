import {issueReceipt} from '~domain/commands/entries';
import {findRemovedRecords} from '~domain/commands/undo';

import {commitChange} from './commit';

/** Resolves `{id}`, which is new when `fields` has none, or `{errorCode}`. */
export const commitSave = (command, fields) => async (dispatch, _getState, services) => {
  const id = fields.id ?? services.createId();
  const {errorCode} = await dispatch(commitChange(command, {...fields, id}));
  return errorCode ? {errorCode} : {id};
};

/** Resolves `{removedRecords}`, which `restoreRecords` takes, or `{errorCode}`. */
export const commitDelete = (command, id) => async dispatch => {
  const {errorCode, previousLedger, ledger} = await dispatch(commitChange(command, {id}));
  return errorCode ? {errorCode} : {removedRecords: findRemovedRecords(previousLedger, ledger)};
};

export const commitReceipt = id => async (dispatch, _getState, services) => {
  const lastDeviceNumber = await services.flags.readLastReceiptNumber();
  const {errorCode, ledger} = await dispatch(commitChange(issueReceipt, {id, lastDeviceNumber}));
  if (!errorCode && ledger.settings.lastReceiptNumber > lastDeviceNumber) {
    await services.flags.writeLastReceiptNumber(ledger.settings.lastReceiptNumber);
  }
  return {errorCode};
};
