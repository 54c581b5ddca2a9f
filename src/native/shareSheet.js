import {Platform} from 'react-native';
import Share from 'react-native-share';

const openShareSheet = async content => {
  const {success} = await Share.open({...content, failOnCancel: false});
  if (success) {
    return {outcome: 'shared'};
  }
  // Android also reports a cancellation when the receiving app sets no activity result.
  return {outcome: Platform.OS === 'ios' ? 'cancelled' : 'unknown'};
};

export const shareSheet = {
  /** On Android, `path` must be under the cache directory, which the file provider exposes. */
  shareFile: ({path, mimeType}) =>
    openShareSheet({url: `file://${encodeURI(path)}`, type: mimeType}),

  shareText: text => openShareSheet({message: text}),
};
