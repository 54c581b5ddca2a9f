import {errorCodes} from '@react-native-documents/picker';

// A request that comes sooner than this after the pending one is a repeated tap.
const OPENING_DURATION_MS = 3000;

const pendingRequests = new Set();

/**
 * Runs `openDialog` of the picker library, and resolves `{document}`, with none after a cancel. The
 * library refuses every dialog while one has not settled, which resolves `{isBlocked: true}`.
 */
export const runFileDialog = async openDialog => {
  const request = {startMs: Date.now()};
  pendingRequests.add(request);
  try {
    const [document] = await openDialog();
    return {document};
  } catch (error) {
    if (error.code === errorCodes.IN_PROGRESS) {
      const [oldestRequest] = pendingRequests;
      return {isBlocked: request.startMs - oldestRequest.startMs > OPENING_DURATION_MS};
    }
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return {};
    }
    throw error;
  } finally {
    pendingRequests.delete(request);
  }
};
