import {replaceWithBackup} from '~domain/commands/settings';

import {undoHistoryCleared} from '../undoSlice';
import {commitCommand} from './commit';

/** Wraps `(services, state) => promise` in a thunk that resolves `{errorCode}` on failure. */
const createFileThunk = (errorCode, run) => async (_dispatch, getState, services) => {
  try {
    return await run(services, getState());
  } catch {
    return {errorCode};
  }
};

export const createExportThunk = write =>
  createFileThunk('export_failed', ({exporter}, state) => write(exporter, state));

export const exportBackup = () =>
  createExportThunk((exporter, {ledger, session}) => exporter.writeBackup(ledger, session.today));

export const exportEntriesCsv = monthRange =>
  createExportThunk((exporter, {ledger}) => exporter.writeEntriesCsv(ledger, monthRange));

export const exportReceipt = document =>
  createExportThunk(exporter => exporter.writeReceipt(document));

export const exportStatement = document =>
  createExportThunk(exporter => exporter.writeStatement(document));

export const shareFile = file =>
  createFileThunk('share_failed', ({shareSheet}) => shareSheet.shareFile(file));

export const shareText = text =>
  createFileThunk('share_failed', ({shareSheet}) => shareSheet.shareText(text));

export const pickBackup = () => (_dispatch, _getState, services) => services.pickBackup();

export const importBackup = backup => dispatch => {
  dispatch(undoHistoryCleared());
  return dispatch(commitCommand(replaceWithBackup, {backup}, {isBackedUp: true}));
};
