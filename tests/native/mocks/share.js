// Follows RNShare.mm, RNShareImpl.java and share_download_paths.xml in react-native-share.
import {Platform} from 'react-native';

import {DIRECTORIES, disk} from './disk';

const createShareTargetState = () => ({
  /** `{message}` or `{path, type, text}` for each completed share. */
  receivedItems: [],
  isCancelling: false,
  /** Android: the receiving app finishes with RESULT_OK, whether or not it kept the item. */
  setsResultOk: false,
});

export const shareTarget = createShareTargetState();

export const resetShareTarget = () => Object.assign(shareTarget, createShareTargetState());

const readSharedFile = (url, type) => {
  const path = decodeURIComponent(new URL(url).pathname);
  if (Platform.OS === 'android' && !path.startsWith(`${DIRECTORIES.caches}/`)) {
    throw new Error(`The file provider does not expose "${path}"`);
  }
  return {path, type, text: disk.files.get(path).toString()};
};

export const library = {
  open: async ({url, type, message, failOnCancel = true}) => {
    const item = url === undefined ? {message} : readSharedFile(url, type);
    if (!shareTarget.isCancelling) {
      shareTarget.receivedItems.push(item);
    }

    const success = Platform.OS === 'ios' ? !shareTarget.isCancelling : shareTarget.setsResultOk;
    if (!success && failOnCancel) {
      throw new Error('User did not share');
    }
    return success ? {success} : {success, dismissedAction: true};
  },
};
