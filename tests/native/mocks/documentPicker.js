// Follows DocPicker.swift and RNDocumentPickerModule.kt in @react-native-documents/picker.
import {Platform} from 'react-native';

import {DIRECTORIES, disk} from './disk';
import {createNativeError} from './nativeError';

const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

const createDocumentPickerState = () => ({
  /** `{name, content, reportedSize}` that the user selects, or null to cancel. */
  selection: null,
  /** The code that `pick` rejects with instead of opening. */
  failureCode: null,
  isOpen: false,
  isCancellingSave: false,
  /** Android: the `error` that `saveDocuments` resolves after a failed copy. */
  saveError: null,
  /** `{name, text}` for each completed save. */
  savedDocuments: [],
  /** URIs picked in `open` mode on iOS and not released yet. */
  securityScopedUris: new Set(),
});

export const documentPicker = createDocumentPickerState();

export const resetDocumentPicker = () => Object.assign(documentPicker, createDocumentPickerState());

const grantAccess = (name, bytes, mode) => {
  if (Platform.OS === 'android') {
    const uri = `content://documents/document/${encodeURIComponent(`primary:Download/${name}`)}`;
    disk.grantedDocuments.set(uri, bytes);
    return uri;
  }
  if (mode === 'import') {
    const copyPath = `${DIRECTORIES.temporary}/Inbox/${name}`;
    disk.files.set(copyPath, bytes);
    return `file://${encodeURI(copyPath)}`;
  }
  const path = `/File Provider Storage/${name}`;
  const uri = `file://${encodeURI(path)}`;
  disk.grantedDocuments.set(path, bytes);
  documentPicker.securityScopedUris.add(uri);
  return uri;
};

export const library = {
  errorCodes,
  types: {allFiles: Platform.select({ios: 'public.item', android: '*/*'})},

  pick: async ({mode = 'import'}) => {
    if (documentPicker.failureCode !== null) {
      throw createNativeError(documentPicker.failureCode, 'The picker failed to open');
    }
    if (documentPicker.isOpen) {
      throw createNativeError(errorCodes.IN_PROGRESS, 'The previous promise did not settle');
    }

    documentPicker.isOpen = true;
    await Promise.resolve();
    documentPicker.isOpen = false;

    if (documentPicker.selection === null) {
      throw createNativeError(errorCodes.OPERATION_CANCELED, 'The user canceled the picker');
    }
    const bytes = Buffer.from(documentPicker.selection.content);
    const {name, reportedSize = bytes.length} = documentPicker.selection;
    return [{uri: grantAccess(name, bytes, mode), name, size: reportedSize}];
  },

  saveDocuments: async ({sourceUris: [uri], fileName, copy = false}) => {
    if (documentPicker.isCancellingSave) {
      throw createNativeError(errorCodes.OPERATION_CANCELED, 'The user canceled the picker');
    }
    const path = decodeURIComponent(new URL(uri).pathname);
    const name = Platform.OS === 'ios' ? path.split('/').at(-1) : fileName;
    if (documentPicker.saveError === null) {
      documentPicker.savedDocuments.push({name, text: disk.files.get(path).toString()});
    }
    if (Platform.OS === 'ios' && !copy) {
      disk.files.delete(path);
    }
    return [{name, error: documentPicker.saveError}];
  },

  releaseSecureAccess: async uris => {
    uris.forEach(uri => {
      if (documentPicker.securityScopedUris.delete(uri)) {
        disk.grantedDocuments.delete(decodeURIComponent(new URL(uri).pathname));
      }
    });
    return null;
  },
};
