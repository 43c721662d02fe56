import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` after `delayMs`. A new `restartKey` starts the timeout again. */
export function useTimeout(onTimeout: () => void, delayMs: number, restartKey?: unknown): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, restartKey]);
}
