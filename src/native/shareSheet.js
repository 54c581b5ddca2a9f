import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {isDismissal} from './filePicker';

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
  let savedDocument;
  try {
    [savedDocument] = await saveDocuments({
      sourceUris: [toFileUrl(path)],
      mimeType,
      fileName: path.split('/').at(-1),
      copy: true,
    });
  } catch (error) {
    if (isDismissal(error)) {
      return {outcome: 'cancelled'};
    }
    throw error;
  }
  // Android resolves a failed copy, with its cause in `error`.
  if (savedDocument.error) {
    throw new Error(`saveDocuments failed for "${path}": ${savedDocument.error}`);
  }
  return {outcome: 'saved'};
};

/** Each resolves `{outcome}`: 'shared' or 'saved', 'cancelled', or 'unknown'. */
export const shareSheet = {
  /** On Android, `path` must be under the cache directory, which the file provider exposes. */
  shareFile: ({path, mimeType}) => openShareSheet({url: toFileUrl(path), type: mimeType}),

  shareText: text => openShareSheet({message: text}),

  /** Copies the file to a location that the user chooses. The outcome is never 'unknown'. */
  saveFile,
};
