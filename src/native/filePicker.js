import {read} from '@dr.pogodin/react-native-fs';
import {pick, releaseSecureAccess, types} from '@react-native-documents/picker';

import {readBinaryFile, readTextFile} from './fileContent';
import {runFileDialog} from './fileDialog';

// `open` reads the document in place, where `import` would copy it into the sandbox on iOS.
// Android providers label JSON inconsistently, so no type is filtered out.
const PICK_OPTIONS = {mode: 'open', type: types.allFiles};

// The file library does not decode a file:// URI, and needs a content:// URI unchanged.
const getReadablePath = uri => (uri.startsWith('file://') ? decodeURIComponent(uri) : uri);

const exceedsSize = async (path, reportedSize, maxBytes) => {
  if (reportedSize > 0) {
    return reportedSize > maxBytes;
  }
  // The provider reported no size: test whether a byte exists at offset maxBytes.
  return (await read(path, 1, maxBytes, 'base64')) !== '';
};

const pickFile = async (maxBytes, readContent) => {
  const {document, isBlocked} = await runFileDialog(() => pick(PICK_OPTIONS));
  if (!document) {
    return isBlocked ? {errorCode: 'file_dialog_blocked'} : null;
  }

  const {uri, size, name} = document;
  try {
    const path = getReadablePath(uri);
    if (await exceedsSize(path, size, maxBytes)) {
      return {isTooLarge: true};
    }
    return await readContent(path, name);
  } finally {
    await releaseSecureAccess([uri]);
  }
};

/**
 * Both resolve `{isTooLarge: true}` above `maxBytes`, null after a cancel, and `{errorCode}` while an
 * earlier dialog has not settled.
 */
export const filePicker = {
  pickTextFile: maxBytes => pickFile(maxBytes, async path => ({text: await readTextFile(path)})),

  pickBinaryFile: maxBytes =>
    pickFile(maxBytes, async (path, name) => ({
      bytes: await readBinaryFile(path),
      name: name ?? '',
    })),
};
