import { useEffect, useState } from 'react';

import { useTimeout } from './useTimeout';
import { getRemainingMs, clampLockout, type Lockout } from '../lib/lockout';

const TICK_MS = 1000;

/** Returns the seconds left of an active lockout, and passes its end to `onLockoutChange`. */
export function useLockoutCountdown(
  lockout: Lockout,
  durationMs: number,
  onLockoutChange: (lockout: Lockout) => void,
): number {
  const [remainingMs, setRemainingMs] = useState(() =>
    getRemainingMs(lockout, durationMs, Date.now()),
  );

  useTimeout(
    () => setRemainingMs(getRemainingMs(lockout, remainingMs - TICK_MS, Date.now())),
    TICK_MS,
    remainingMs,
  );

  useEffect(() => {
    const clampedLockout = clampLockout(lockout, remainingMs, Date.now());
    if (clampedLockout !== lockout) onLockoutChange(clampedLockout);
  }, [lockout, remainingMs, onLockoutChange]);

  return Math.ceil(remainingMs / 1000);
}
