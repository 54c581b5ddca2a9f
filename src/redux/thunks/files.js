import {handleError} from './commit';

/** Wraps `runTask(services, getState)` in a thunk that resolves `{errorCode}` on failure. */
const createFileThunk = (errorCode, runTask) => async (_dispatch, getState, services) => {
  try {
    return await runTask(services, getState);
  } catch (error) {
    return handleError(`createFileThunk(${errorCode})`, error, errorCode);
  }
};

/**
 * Runs `writeExport(exporter, state, services)` in the write queue. An erase therefore deletes every
 * export that started before it, and cancels every later one.
 */
export const createExportThunk = writeExport =>
  createFileThunk('export_failed', (services, getState) =>
    services.enqueueWrite(() =>
      getState().ledger
        ? writeExport(services.exporter, getState(), services)
        : {errorCode: 'cancelled'},
    ),
  );

/** Runs `pickFile(filePicker)`. Resolves the file, `{errorCode}`, or null when the user cancels. */
export const createPickThunk = pickFile =>
  createFileThunk('read_failed', async ({filePicker}) => {
    const file = await pickFile(filePicker);
    return file?.isTooLarge ? {errorCode: 'file_too_large'} : file;
  });

export const shareFile = file =>
  createFileThunk('share_failed', ({shareSheet}) => shareSheet.shareFile(file));

export const shareText = text =>
  createFileThunk('share_failed', ({shareSheet}) => shareSheet.shareText(text));

export const saveFile = file =>
  createFileThunk('save_file_failed', ({shareSheet}) => shareSheet.saveFile(file));
