import {issueReceipt} from '~domain/commands/receipts';

import {commitCommand} from './commit';

export const commitReceipt = id => async (dispatch, _getState, services) => {
  const lastReceiptNumber = await services.flags.readLastReceiptNumber();
  const result = await dispatch(
    commitCommand(issueReceipt, {id, deviceCounters: {lastReceiptNumber}}),
  );
  if (!result.errorCode && result.ledger.settings.lastReceiptNumber > lastReceiptNumber) {
    await services.flags.writeLastReceiptNumber(result.ledger.settings.lastReceiptNumber);
  }
  return result;
};
