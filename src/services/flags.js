import {logError} from './logError';

const SETUP_DONE_KEY = 'setupDone';
const BACKGROUNDED_AT_KEY = 'backgroundedAt';
const LOCKOUT_END_KEY = 'lockoutEndUptime';
const RECOVERY_NOTICE_KEY = 'recoveryNotice';

/**
 * Small values kept outside the ledger. A flag that cannot be written or read counts as absent,
 * and absence is always the safe case, so only `clearFlags` rejects.
 */
export const createFlags = flagStorage => {
  const readFlag = key =>
    flagStorage.getItem(key).catch(error => {
      logError(`readFlag(${key})`, error);
      return null;
    });
  const writeFlag = (key, value) =>
    flagStorage.setItem(key, String(value)).catch(error => logError(`writeFlag(${key})`, error));
  const readNumber = async key => Number(await readFlag(key)) || 0;

  return {
    isSetupDone: async () => (await readFlag(SETUP_DONE_KEY)) !== null,
    markSetupDone: () => writeFlag(SETUP_DONE_KEY, true),
    readBackgroundedAt: async () => (await readNumber(BACKGROUNDED_AT_KEY)) || null,
    writeBackgroundedAt: wallMs => writeFlag(BACKGROUNDED_AT_KEY, wallMs),
    readLockoutEnd: () => readNumber(LOCKOUT_END_KEY),
    writeLockoutEnd: uptimeMs => writeFlag(LOCKOUT_END_KEY, uptimeMs),
    /** The recovery that the user has not confirmed yet, as `{savedAt}`, or null. */
    readRecoveryNotice: async () => JSON.parse(await readFlag(RECOVERY_NOTICE_KEY)),
    writeRecoveryNotice: notice => writeFlag(RECOVERY_NOTICE_KEY, JSON.stringify(notice)),
    /** `counter` is the settings field of a series: lastReceiptNumber or lastRefundNumber. */
    readReceiptCounter: readNumber,
    writeReceiptCounter: writeFlag,
    clearFlags: () => flagStorage.clear(),
  };
};
