import {
  getLockoutSeconds,
  getRemainingLockoutMs,
  hasBackgroundTimedOut,
  NO_LOCKOUT,
  normalizePin,
  recordFailedAttempt,
} from './pin';

const START = {wallMs: Date.parse('2027-01-10T09:00:00.000Z'), uptimeMs: 1_000_000};
const LOCKED_UNTIL = '2027-01-10T09:00:30.000Z';
const HOUR_MS = 3_600_000;

const advanceClock = (elapsedWallMs, elapsedUptimeMs) => ({
  wallMs: START.wallMs + elapsedWallMs,
  uptimeMs: START.uptimeMs + elapsedUptimeMs,
});

test.each(['0123', '٠١٢٣', '۰۱۲۳', ' 01 2 3 ', '\u200f0123'])('normalizePin reads %j', text => {
  expect(normalizePin(text)).toBe('0123');
});

test('the first failure after a right PIN counts from 0', () => {
  const lockout = {failedAttempts: 4, lockedUntil: null, ...NO_LOCKOUT};

  expect(recordFailedAttempt(lockout, START.wallMs).failedAttempts).toBe(1);
});

test.each([
  ['counts the first failure', NO_LOCKOUT, 1, null],
  ['allows a fourth failure', {failedAttempts: 3, lockedUntil: null}, 4, null],
  ['blocks for 30 s at the fifth', {failedAttempts: 4, lockedUntil: null}, 5, LOCKED_UNTIL],
  ['counts from 1 after a lockout', {failedAttempts: 5, lockedUntil: LOCKED_UNTIL}, 1, null],
])('recordFailedAttempt %s', (_title, lockout, failedAttempts, lockedUntil) => {
  expect(recordFailedAttempt(lockout, START.wallMs)).toEqual({failedAttempts, lockedUntil});
});

test.each([
  [0, 30],
  [29_001, 1],
  [30_000, 0],
  [HOUR_MS, 0],
])('getLockoutSeconds after %i ms of uptime is %i', (elapsedMs, expectedSeconds) => {
  expect(getLockoutSeconds(START.uptimeMs + 30_000, advanceClock(0, elapsedMs))).toBe(
    expectedSeconds,
  );
});

describe('getRemainingLockoutMs', () => {
  const lockout = {lockedUntil: LOCKED_UNTIL, endUptimeMs: START.uptimeMs + 30_000};

  test.each([
    ['10 s', 10_000, 10_000, 20_000],
    ['an hour', HOUR_MS, HOUR_MS, 0],
    ['a clock set forward at once', HOUR_MS, 0, 30_000],
    ['10 s and a clock set forward', HOUR_MS, 10_000, 20_000],
    ['10 s and a clock set back', -HOUR_MS, 10_000, 30_000],
    ['25 s and a reboot', 25_000, -START.uptimeMs, 5000],
    ['an hour and a reboot', HOUR_MS, -START.uptimeMs, 0],
  ])('after %s', (_title, elapsedWallMs, elapsedUptimeMs, expectedMs) => {
    expect(getRemainingLockoutMs(lockout, advanceClock(elapsedWallMs, elapsedUptimeMs))).toBe(
      expectedMs,
    );
  });

  test('is 0 once the right PIN has cleared lockedUntil', () => {
    expect(getRemainingLockoutMs({...lockout, lockedUntil: null}, START)).toBe(0);
  });
});

describe('hasBackgroundTimedOut', () => {
  test.each([
    ['no time', 0, 0, false],
    ['exactly 5 minutes', 300_000, 300_000, false],
    ['4 minutes asleep', 240_000, 1000, false],
    ['a time correction of 2 s', 58_000, 60_000, false],
    ['over 5 minutes asleep', 300_001, 1000, true],
    ['over 5 minutes of uptime', 300_000, 300_001, true],
    ['hours, with the clock set back to a minute later', 60_000, 3 * HOUR_MS, true],
    ['a minute, with the clock set back over 2 s', 57_999, 60_000, true],
    ['a clock set back before the start', -1, 0, true],
  ])('after %s', (_title, elapsedWallMs, elapsedUptimeMs, expectedResult) => {
    expect(hasBackgroundTimedOut(START, advanceClock(elapsedWallMs, elapsedUptimeMs))).toBe(
      expectedResult,
    );
  });

  test('is true when the start time is unknown', () => {
    expect(hasBackgroundTimedOut({wallMs: null, uptimeMs: 0}, {wallMs: 0, uptimeMs: 0})).toBe(true);
  });
});
