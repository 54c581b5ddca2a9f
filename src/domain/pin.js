import {cleanNumericText} from './text';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_DURATION_MS = 30_000;
const BACKGROUND_LOCK_TIMEOUT_MS = 5 * 60_000;

export const NO_LOCKOUT = {failedAttempts: 0, lockedUntil: null};

export const normalizePin = text => cleanNumericText(text).replace(/ /g, '');

const getLockoutEnd = nowMs => new Date(nowMs + LOCKOUT_DURATION_MS).toISOString();

export const getLockoutSeconds = ({lockedUntil}, nowMs) => {
  const remainingMs = lockedUntil === null ? 0 : Date.parse(lockedUntil) - nowMs;
  return Math.ceil(Math.max(0, Math.min(remainingMs, LOCKOUT_DURATION_MS)) / 1000);
};

/** Ends an expired lockout, and shortens one that a clock set back has made too long. */
export const normalizeLockout = ({failedAttempts, lockedUntil}, nowMs) => {
  if (lockedUntil === null) {
    return {failedAttempts, lockedUntil};
  }
  if (Date.parse(lockedUntil) <= nowMs) {
    return NO_LOCKOUT;
  }
  const latestEnd = getLockoutEnd(nowMs);
  return {failedAttempts, lockedUntil: lockedUntil < latestEnd ? lockedUntil : latestEnd};
};

export const recordFailedAttempt = (lockout, nowMs) => {
  const failedAttempts = lockout.failedAttempts + 1;
  return {
    failedAttempts,
    lockedUntil: failedAttempts >= MAX_FAILED_ATTEMPTS ? getLockoutEnd(nowMs) : null,
  };
};

/** An unknown start time, or a clock set back, counts as a timeout. */
export const hasBackgroundTimedOut = (backgroundedAtMs, nowMs) =>
  backgroundedAtMs === null ||
  nowMs < backgroundedAtMs ||
  nowMs - backgroundedAtMs > BACKGROUND_LOCK_TIMEOUT_MS;
