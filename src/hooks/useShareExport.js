import {shareFile} from '~redux/thunks/files';
import {ar} from '~translations/ar';

import {useCommands} from './useCommands';

/**
 * Returns a function that writes a file with `exportThunk`, then delivers it, by default
 * to the share sheet.
 */
export const useShareExport = () => {
  const {runThunk} = useCommands();
  return async (exportThunk, createDeliveryThunk = shareFile) => {
    const file = await runThunk(exportThunk, {progressMessage: ar.documents.preparing});
    return file.errorCode ? file : runThunk(createDeliveryThunk(file));
  };
};
