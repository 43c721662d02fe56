import {
  getRemainingMs,
  clampLockout,
  NO_LOCKOUT,
  PASSCODE_LOCKOUT_DURATION_MS,
  PIN_LOCKOUT_DURATION_MS,
  recordFailedAttempt,
} from '../../lib/lockout';
import { NOW } from '../support/builders';

const NOW_MS = Date.parse(NOW);
const DAY_MS = 86_400_000;

describe.each([
  ['egg PIN', PIN_LOCKOUT_DURATION_MS, 30_000],
  ['passcode', PASSCODE_LOCKOUT_DURATION_MS, 60_000],
])('the %s lockout', (_description, durationMs, expectedWaitMs) => {
  const failAttempts = (attemptCount, initialLockout = NO_LOCKOUT) =>
    Array.from({ length: attemptCount }).reduce(
      (lockout) => recordFailedAttempt(lockout, durationMs, NOW_MS),
      initialLockout,
    );
  const getWaitMs = (lockout, nowMs = NOW_MS) => getRemainingMs(lockout, durationMs, nowMs);
  const updateLockout = (lockout, nowMs) => clampLockout(lockout, getWaitMs(lockout, nowMs), nowMs);
  const activeLockout = failAttempts(5);

  it('has no wait after 4 failed attempts', () => {
    expect(getWaitMs(failAttempts(4))).toBe(0);
  });

  it(`waits ${expectedWaitMs} ms after 5 failed attempts`, () => {
    expect(getWaitMs(activeLockout)).toBe(expectedWaitMs);
  });

  it('counts down', () => {
    expect(getWaitMs(activeLockout, NOW_MS + 12_000)).toBe(expectedWaitMs - 12_000);
  });

  it('never has a negative wait', () => {
    expect(getWaitMs(activeLockout, NOW_MS + DAY_MS)).toBe(0);
  });

  it('needs no new stored value during the countdown', () => {
    expect(updateLockout(activeLockout, NOW_MS + 12_000)).toBe(activeLockout);
  });

  it('allows 5 more attempts after it ends', () => {
    const endedLockout = updateLockout(activeLockout, NOW_MS + expectedWaitMs);
    const waits = [4, 5].map((attemptCount) => getWaitMs(failAttempts(attemptCount, endedLockout)));
    expect(waits).toEqual([0, expectedWaitMs]);
  });

  it('shows no longer wait when the clock is set back', () => {
    expect(getWaitMs(activeLockout, NOW_MS - DAY_MS)).toBe(expectedWaitMs);
  });

  it('ends one duration after the clock was set back', () => {
    const lockout = updateLockout(activeLockout, NOW_MS - DAY_MS);
    expect(getWaitMs(lockout, NOW_MS - DAY_MS + expectedWaitMs)).toBe(0);
  });
});
