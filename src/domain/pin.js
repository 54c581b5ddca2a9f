import {cleanNumericText} from './text';

// A clock reading is `{wallMs, uptimeMs}`. The user can set the wall clock. Uptime cannot be set,
// but it pauses while the phone sleeps, so it is a lower bound of the time that has elapsed.

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const LOCKOUT_DURATION_MS = 30_000;
const MAX_FAILED_ATTEMPTS = 5;
const BACKGROUND_LOCK_TIMEOUT_MS = 5 * 60_000;
// How far a network time correction may move the wall clock back.
const CLOCK_TOLERANCE_MS = 2000;

export const NO_LOCKOUT = {failedAttempts: 0, lockedUntil: null};

export const normalizePin = text => cleanNumericText(text).replace(/ /g, '');

/** Input is blocked during a lockout, so a `lockedUntil` here is one that has ended. */
export const recordFailedAttempt = (lockout, wallMs) => {
  const failedAttempts = (lockout.lockedUntil === null ? lockout.failedAttempts : 0) + 1;
  const isBlocked = failedAttempts >= MAX_FAILED_ATTEMPTS;
  return {
    failedAttempts,
    lockedUntil: isBlocked ? new Date(wallMs + LOCKOUT_DURATION_MS).toISOString() : null,
  };
};

/** A running app times its lockout by uptime alone. */
export const getLockoutSeconds = (endUptimeMs, {uptimeMs}) =>
  Math.ceil(Math.max(0, endUptimeMs - uptimeMs) / 1000);

/** What is left of a stored lockout when the app starts: the longer of the two clocks' answers. */
export const getRemainingLockoutMs = ({lockedUntil, endUptimeMs}, {wallMs, uptimeMs}) => {
  if (lockedUntil === null) {
    return 0;
  }
  const remainingWallMs = Math.min(Date.parse(lockedUntil) - wallMs, LOCKOUT_DURATION_MS);
  const remainingUptimeMs = endUptimeMs - uptimeMs;
  const hasRebooted = remainingUptimeMs > LOCKOUT_DURATION_MS;
  return Math.max(0, remainingWallMs, hasRebooted ? 0 : remainingUptimeMs);
};

/** Compares two clock readings. An unknown start time, or a clock set back, counts as a timeout. */
export const hasBackgroundTimedOut = (start, end) => {
  if (start.wallMs === null) {
    return true;
  }
  const elapsedWallMs = end.wallMs - start.wallMs;
  const elapsedUptimeMs = end.uptimeMs - start.uptimeMs;
  const isClockSetBack = elapsedWallMs < Math.max(0, elapsedUptimeMs - CLOCK_TOLERANCE_MS);
  return isClockSetBack || Math.max(elapsedWallMs, elapsedUptimeMs) > BACKGROUND_LOCK_TIMEOUT_MS;
};
