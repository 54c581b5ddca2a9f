const SETUP_DONE_KEY = 'setupDone';
const BACKGROUNDED_AT_KEY = 'backgroundedAt';
const LAST_RECEIPT_NUMBER_KEY = 'lastReceiptNumber';

/**
 * Small values kept outside the ledger. A flag that cannot be written or read counts as absent,
 * and absence is always the safe case, so only `clearFlags` rejects.
 */
export const createFlags = flagStorage => {
  const readFlag = key => flagStorage.getItem(key).catch(() => null);
  const writeFlag = (key, value) => flagStorage.setItem(key, String(value)).catch(() => {});

  return {
    isSetupDone: async () => (await readFlag(SETUP_DONE_KEY)) !== null,
    markSetupDone: () => writeFlag(SETUP_DONE_KEY, true),
    readBackgroundedAt: async () => Number(await readFlag(BACKGROUNDED_AT_KEY)) || null,
    writeBackgroundedAt: timeMs => writeFlag(BACKGROUNDED_AT_KEY, timeMs),
    readLastReceiptNumber: async () => Number(await readFlag(LAST_RECEIPT_NUMBER_KEY)) || 0,
    writeLastReceiptNumber: number => writeFlag(LAST_RECEIPT_NUMBER_KEY, number),
    clearFlags: () => flagStorage.clear(),
  };
};
