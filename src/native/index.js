import {crypto} from './crypto';
import {datePicker} from './datePicker';
import {filePicker} from './filePicker';
import {fileSystem} from './fileSystem';
import {flagStorage} from './flagStorage';
import {pdfRenderer} from './pdfRenderer';
import {shareSheet} from './shareSheet';
import {splash} from './splash';

export const nativePlatform = {
  fileSystem,
  flagStorage,
  crypto,
  filePicker,
  shareSheet,
  datePicker,
  pdfRenderer,
  splash,
};
