import {recordExport} from '~domain/backupReminder';
import {replaceWithBackup} from '~domain/commands/settings';

import {commitCommand} from './commit';

/** Wraps `(exporter, state) => promise` in a thunk that resolves `{errorCode}` on failure. */
const createExportThunk = share => async (_dispatch, getState, services) => {
  try {
    return await share(services.exporter, getState());
  } catch {
    return {errorCode: 'export_failed'};
  }
};

export const exportBackup = () => async dispatch => {
  const {errorCode, isCancelled} = await dispatch(
    createExportThunk((exporter, {ledger, session}) => exporter.shareBackup(ledger, session.today)),
  );
  if (!errorCode && !isCancelled) {
    await dispatch(commitCommand(recordExport));
  }
  return {errorCode};
};

export const exportEntriesCsv = monthRange =>
  createExportThunk((exporter, {ledger}) => exporter.shareEntriesCsv(ledger, monthRange));

export const exportReceipt = document =>
  createExportThunk(exporter => exporter.shareReceipt(document));

export const exportStatement = document =>
  createExportThunk(exporter => exporter.shareStatement(document));

export const shareText = text => (_dispatch, _getState, services) =>
  services.shareText(text).then(
    () => ({}),
    () => ({errorCode: 'share_failed'}),
  );

export const pickBackup = () => (_dispatch, _getState, services) => services.pickBackup();

export const importBackup = backup => commitCommand(replaceWithBackup, {backup});
