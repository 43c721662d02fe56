import { z } from 'zod/v3';

export const PIN_LOCKOUT_DURATION_MS = 30_000;
export const PASSCODE_LOCKOUT_DURATION_MS = 60_000;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const CLOCK_TOLERANCE_MS = 1000;

export const lockoutSchema = z.object({
  failedAttemptCount: z.number().int().nonnegative(),
  /** Milliseconds since the epoch. */
  lockedUntil: z.number().nullable(),
});

export type Lockout = z.infer<typeof lockoutSchema>;

export const NO_LOCKOUT: Lockout = { failedAttemptCount: 0, lockedUntil: null };

export function recordFailedAttempt(lockout: Lockout, durationMs: number, nowMs: number): Lockout {
  const failedAttemptCount = lockout.failedAttemptCount + 1;
  const isLockedOut = failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT;
  return { failedAttemptCount, lockedUntil: isLockedOut ? nowMs + durationMs : null };
}

/** Returns the remaining wait, at most `maxRemainingMs` even if the clock was set back. */
export function getRemainingMs(lockout: Lockout, maxRemainingMs: number, nowMs: number): number {
  return Math.max(0, Math.min((lockout.lockedUntil ?? nowMs) - nowMs, maxRemainingMs));
}

/** Ends the lockout at `remainingMs` 0, and moves a deadline that a clock change made too late. */
export function clampLockout(lockout: Lockout, remainingMs: number, nowMs: number): Lockout {
  if (remainingMs === 0 || lockout.lockedUntil === null) return NO_LOCKOUT;
  const lockedUntil = nowMs + remainingMs;
  const isTooLate = lockout.lockedUntil > lockedUntil + CLOCK_TOLERANCE_MS;
  return isTooLate ? { ...lockout, lockedUntil } : lockout;
}
