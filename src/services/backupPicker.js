import {MAX_BACKUP_BYTES, parseBackup} from '~domain/backup';

/** Resolves `parseBackup`'s result for the chosen file, or null when the user cancels. */
export const pickBackup = async filePicker => {
  let file;
  try {
    file = await filePicker.pickTextFile(MAX_BACKUP_BYTES);
  } catch {
    return {errorCode: 'read_failed', path: ''};
  }
  if (file === null) {
    return null;
  }
  return file.isTooLarge ? {errorCode: 'file_too_large', path: ''} : parseBackup(file.text);
};
