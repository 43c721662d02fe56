import { useSettingsStore } from './useStoreState';
import { NO_LOCKOUT, PASSCODE_LOCKOUT_DURATION_MS, type Lockout } from '../lib/lockout';

/** The `CodeChallenge` props for the lockout that the passcode and the adult check share. */
export function usePasscodeLockout(onPass: () => void) {
  const lockout = useSettingsStore((state) => state.settings.passcodeLockout);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const onLockoutChange = (passcodeLockout: Lockout) => void updateSettings({ passcodeLockout });
  return {
    lockout,
    lockoutDurationMs: PASSCODE_LOCKOUT_DURATION_MS,
    onLockoutChange,
    onPass() {
      if (lockout.failedAttemptCount > 0) onLockoutChange(NO_LOCKOUT);
      onPass();
    },
  };
}
