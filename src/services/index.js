import {createExporter} from './exporter';
import {createFlags} from './flags';
import {createLedgerRepository} from './ledgerRepository';
import {createPinHasher} from './pinHasher';
import {createTaskQueue} from './taskQueue';

/** Builds everything that the thunks use for I/O. */
export const createServices = platform => ({
  repository: createLedgerRepository(platform.fileSystem),
  flags: createFlags(platform.flagStorage),
  pinHasher: createPinHasher(platform.crypto),
  exporter: createExporter(platform),
  filePicker: platform.filePicker,
  shareSheet: platform.shareSheet,
  createId: () => platform.crypto.createUuid(),
  enqueueWrite: createTaskQueue(),
  enqueueLockCheck: createTaskQueue(),
});
