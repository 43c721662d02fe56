import { AppState } from 'react-native';

/**
 * Calls `onTimeout` after the app has been active for `durationMs`. Time behind a store sheet or
 * sign-in prompt does not count. Returns the function that cancels the timeout.
 */
export function startActiveTimeout(durationMs: number, onTimeout: () => void): () => void {
  let remainingMs = durationMs;
  let resumedAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function resumeTimer() {
    if (timer !== undefined) return;
    resumedAtMs = Date.now();
    timer = setTimeout(() => {
      subscription.remove();
      onTimeout();
    }, remainingMs);
  }

  function pauseTimer() {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    remainingMs -= Date.now() - resumedAtMs;
  }

  const subscription = AppState.addEventListener('change', (state) =>
    state === 'active' ? resumeTimer() : pauseTimer(),
  );
  if (AppState.currentState === 'active') resumeTimer();

  return () => {
    subscription.remove();
    pauseTimer();
  };
}
