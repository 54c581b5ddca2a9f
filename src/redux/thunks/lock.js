import {updateSettings} from '~domain/commands/settings';
import {
  hasBackgroundTimedOut,
  NO_LOCKOUT,
  recordFailedAttempt,
  normalizeLockout,
} from '~domain/pin';

import {lockoutChanged} from '../ledgerSlice';
import {selectHasPin} from '../selectors/session';
import {backgroundEntered, foregroundEntered, unlocked} from '../sessionSlice';
import {commitCommand} from './commit';

/**
 * The one write that reaches the store even when the save fails: with full storage, wrong PINs
 * must still count and the right one must still unlock. Runs inside the write queue.
 */
const storeLockout = lockout => async (dispatch, getState, services) => {
  const {failedAttempts, lockedUntil} = getState().ledger.settings;
  if (lockout.failedAttempts !== failedAttempts || lockout.lockedUntil !== lockedUntil) {
    const ledger = updateSettings(getState().ledger, lockout);
    await services.repository.saveLedger(ledger).catch(() => {});
    dispatch(lockoutChanged({ledger}));
  }
};

export const refreshLockout = () => (dispatch, getState, services) =>
  services.enqueueWrite(() =>
    dispatch(storeLockout(normalizeLockout(getState().ledger.settings, Date.now()))),
  );

/** Every PIN prompt goes through this check, so they share one counter. */
export const verifyPin = pin => (dispatch, getState, services) =>
  services.enqueueWrite(async () => {
    const {settings} = getState().ledger;
    const lockout = normalizeLockout(settings, Date.now());
    if (lockout.lockedUntil !== null) {
      return {errorCode: 'pin_blocked'};
    }
    const isCorrect = services.pinHasher.matchesPin(pin, settings);
    await dispatch(storeLockout(isCorrect ? NO_LOCKOUT : recordFailedAttempt(lockout, Date.now())));
    return isCorrect ? {} : {errorCode: 'wrong_pin'};
  });

export const unlockWithPin = pin => async dispatch => {
  const result = await dispatch(verifyPin(pin));
  if (!result.errorCode) {
    dispatch(unlocked());
  }
  return result;
};

/** Sets the PIN, or removes it when `pin` is undefined. */
export const commitPin = pin => async (dispatch, getState, services) => {
  const result = await dispatch(
    commitCommand(updateSettings, services.pinHasher.createPinSettings(pin), {isBackedUp: true}),
  );
  if (!result.errorCode) {
    // A second save puts the new PIN in the previous file too, so a recovery cannot bring back the
    // old one. The change itself is already saved, so a failure here is not the user's concern.
    await services
      .enqueueWrite(() => services.repository.saveLedger(getState().ledger))
      .catch(() => {});
  }
  return result;
};

// Both transitions share a queue, so that a quick switch away and back keeps its order.

export const enterBackground = nowMs => (dispatch, getState, services) =>
  services.enqueueLockCheck(async () => {
    if (!getState().session.isInBackground) {
      dispatch(backgroundEntered());
      await services.flags.writeBackgroundedAt(nowMs);
    }
  });

export const enterForeground = nowMs => (dispatch, getState, services) =>
  services.enqueueLockCheck(async () => {
    if (getState().session.isInBackground) {
      const hasTimedOut = hasBackgroundTimedOut(await services.flags.readBackgroundedAt(), nowMs);
      dispatch(foregroundEntered({shouldLock: hasTimedOut && selectHasPin(getState())}));
    }
  });
