import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {runFileDialog} from './fileDialog';

const toFileUrl = path => `file://${encodeURI(path)}`;

const openShareSheet = async content => {
  const {success} = await Share.open({...content, failOnCancel: false});
  // On Android, `success` is the receiving app's activity result, which says nothing of delivery.
  if (Platform.OS === 'android') {
    return {outcome: 'unknown'};
  }
  return {outcome: success ? 'shared' : 'cancelled'};
};

const saveFile = async ({path, mimeType}) => {
  const {document, isBlocked} = await runFileDialog(() =>
    saveDocuments({
      sourceUris: [toFileUrl(path)],
      mimeType,
      fileName: path.split('/').at(-1),
      copy: true,
    }),
  );
  if (!document) {
    return isBlocked ? {errorCode: 'file_dialog_blocked'} : {outcome: 'cancelled'};
  }
  // Android resolves a failed copy, with its cause in `error`.
  if (document.error) {
    throw new Error(`saveDocuments failed for "${path}": ${document.error}`);
  }
  return {outcome: 'saved'};
};

/** Each resolves `{outcome}`: 'shared' or 'saved', 'cancelled', or 'unknown'. */
export const shareSheet = {
  /** On Android, `path` must be under the cache directory, which the file provider exposes. */
  shareFile: ({path, mimeType}) => openShareSheet({url: toFileUrl(path), type: mimeType}),

  shareText: text => openShareSheet({message: text}),

  /** Copies the file to a location that the user chooses. Resolves `{errorCode}` as a pick does. */
  saveFile,
};
