import {read} from '@dr.pogodin/react-native-fs';
import {errorCodes, pick, releaseSecureAccess, types} from '@react-native-documents/picker';

import {readBinaryFile, readTextFile} from './fileContent';

/** True if the user cancelled the system's file dialog, or it was open already. */
export const isDismissal = error =>
  [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code);

const pickDocument = async () => {
  try {
    // `open` reads the document in place, where `import` would copy it into the sandbox on iOS.
    // Android providers label JSON inconsistently, so no type is filtered out.
    const [pickedDocument] = await pick({mode: 'open', type: types.allFiles});
    return pickedDocument;
  } catch (error) {
    if (isDismissal(error)) {
      return null;
    }
    throw error;
  }
};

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
  const pickedDocument = await pickDocument();
  if (pickedDocument === null) {
    return null;
  }

  const {uri, size, name} = pickedDocument;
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

/** Both resolve `{isTooLarge: true}` above `maxBytes`, and null if cancelled or already open. */
export const filePicker = {
  pickTextFile: maxBytes => pickFile(maxBytes, async path => ({text: await readTextFile(path)})),

  pickBinaryFile: maxBytes =>
    pickFile(maxBytes, async (path, name) => ({
      bytes: await readBinaryFile(path),
      name: name ?? '',
    })),
};
