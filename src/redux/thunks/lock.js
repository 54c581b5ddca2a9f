import {updateSettings} from '~domain/commands/settings';
import {
  getLockoutSeconds,
  getRemainingLockoutMs,
  hasBackgroundTimedOut,
  LOCKOUT_DURATION_MS,
  NO_LOCKOUT,
  recordFailedAttempt,
} from '~domain/pin';
import {readClock} from '~services/clock';
import {logError} from '~services/logError';

import {lockoutChanged} from '../ledgerSlice';
import {selectHasPin} from '../selectors/session';
import {backgroundEntered, foregroundEntered, lockoutEndSet, unlocked} from '../sessionSlice';
import {commitCommand} from './commit';

const setLockoutEnd = endUptimeMs =>
  lockoutEndSet({endUptimeMs, seconds: getLockoutSeconds(endUptimeMs, readClock())});

export const refreshLockout = () => (dispatch, getState) =>
  dispatch(setLockoutEnd(getState().session.lockout.endUptimeMs));

/** Continues a lockout that began before this start. */
export const resumeLockout =
  ({lockedUntil}) =>
  async (dispatch, _getState, {flags}) => {
    const endUptimeMs = await flags.readLockoutEnd();
    const clock = readClock();
    dispatch(
      setLockoutEnd(clock.uptimeMs + getRemainingLockoutMs({lockedUntil, endUptimeMs}, clock)),
    );
  };

/**
 * The one write that reaches the store even when the save fails: with full storage, wrong PINs
 * must still count and the right one must still unlock. Runs inside the write queue.
 */
const storeLockout = lockout => async (dispatch, getState, services) => {
  const {failedAttempts, lockedUntil} = getState().ledger.settings;
  if (lockout.failedAttempts !== failedAttempts || lockout.lockedUntil !== lockedUntil) {
    const ledger = updateSettings(getState().ledger, lockout);
    await services.repository.saveLedger(ledger).catch(error => logError('storeLockout', error));
    dispatch(lockoutChanged({ledger}));
  }
};

const countFailedAttempt = clock => async (dispatch, getState, services) => {
  const lockout = recordFailedAttempt(getState().ledger.settings, clock.wallMs);
  if (lockout.lockedUntil !== null) {
    const endUptimeMs = clock.uptimeMs + LOCKOUT_DURATION_MS;
    dispatch(setLockoutEnd(endUptimeMs));
    await services.flags.writeLockoutEnd(endUptimeMs);
  }
  await dispatch(storeLockout(lockout));
};

/** Every PIN prompt goes through this check, so they share one counter. */
export const verifyPin = pin => (dispatch, getState, services) =>
  services.enqueueWrite(async () => {
    const {ledger, session} = getState();
    const clock = readClock();
    if (getLockoutSeconds(session.lockout.endUptimeMs, clock) > 0) {
      return {errorCode: 'pin_blocked'};
    }
    if (!services.pinHasher.matchesPin(pin, ledger.settings)) {
      await dispatch(countFailedAttempt(clock));
      return {errorCode: 'wrong_pin'};
    }
    await dispatch(storeLockout(NO_LOCKOUT));
    return {};
  });

/** A correct PIN does not unlock if a background timeout occurred while its save was pending. */
export const unlockWithPin = pin => async (dispatch, getState) => {
  const {timeoutCount} = getState().session;
  const result = await dispatch(verifyPin(pin));
  if (!result.errorCode && timeoutCount === getState().session.timeoutCount) {
    dispatch(unlocked());
  }
  return result;
};

/** Sets the PIN, or removes it when `pin` is undefined. */
export const commitPin = pin => (dispatch, _getState, services) =>
  dispatch(
    commitCommand(updateSettings, services.pinHasher.createPinSettings(pin), {isBackedUp: true}),
  );

// Both transitions share a queue, so that a quick switch away and back keeps its order. Each reads
// the clock before it joins the queue, which may not run again until the app is back.

export const enterBackground = () => (dispatch, getState, services) => {
  const {wallMs, uptimeMs} = readClock();
  return services.enqueueLockCheck(async () => {
    if (!getState().session.isInBackground) {
      dispatch(backgroundEntered({uptimeMs}));
      await services.flags.writeBackgroundedAt(wallMs);
    }
  });
};

export const enterForeground = () => (dispatch, getState, services) => {
  const end = readClock();
  return services.enqueueLockCheck(async () => {
    const {isInBackground, backgroundedAtUptimeMs} = getState().session;
    if (isInBackground) {
      const wallMs = await services.flags.readBackgroundedAt();
      const hasTimedOut = hasBackgroundTimedOut({wallMs, uptimeMs: backgroundedAtUptimeMs}, end);
      dispatch(foregroundEntered({shouldLock: hasTimedOut && selectHasPin(getState())}));
    }
  });
};
