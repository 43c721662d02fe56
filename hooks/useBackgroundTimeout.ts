import { useRef } from 'react';

import { useAppStateListener } from './useAppState';
import { useGateStore } from './useStoreState';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** Calls `onTimeout` on return from 60 seconds in the background, unless a system prompt caused it. */
export function useBackgroundTimeout(onTimeout: () => void): void {
  const isSystemPromptOpen = useGateStore((state) => state.isSystemPromptOpen);
  const backgroundedAtMs = useRef<number | null>(null);

  useAppStateListener((state) => {
    if (state === 'background' && !isSystemPromptOpen()) backgroundedAtMs.current ??= Date.now();
    if (state !== 'active' || backgroundedAtMs.current === null) return;
    // The absolute value also counts a clock that was set back.
    const elapsedMs = Math.abs(Date.now() - backgroundedAtMs.current);
    backgroundedAtMs.current = null;
    if (elapsedMs >= BACKGROUND_TIMEOUT_MS) onTimeout();
  });
}
