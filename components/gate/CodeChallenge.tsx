import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CodeEntry } from './CodeEntry';
import { ErrorStatus } from './ErrorStatus';
import type { KeypadVariant } from './Keypad';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLockoutCountdown } from '../../hooks/useLockoutCountdown';
import { recordFailedAttempt, type Lockout } from '../../lib/lockout';
import { formatCount } from '../../lib/text';

interface LockoutProps {
  lockout: Lockout;
  lockoutDurationMs: number;
  onLockoutChange: (lockout: Lockout) => void;
}

interface CodeChallengeProps extends LockoutProps {
  expectedCode: string;
  failureMessage: string;
  variant?: KeypadVariant;
  onPass: () => void;
  onFail?: () => void;
}

/** The keypad and lockout rule shared by the egg PIN, the passcode and the adult check. */
export function CodeChallenge({
  expectedCode,
  failureMessage,
  variant,
  onPass,
  onFail,
  ...lockoutProps
}: CodeChallengeProps) {
  const { lockout, lockoutDurationMs, onLockoutChange } = lockoutProps;
  const [hasFailed, setHasFailed] = useState(false);
  const isLockedOut = lockout.lockedUntil !== null;

  function checkCode(code: string) {
    if (code === expectedCode) {
      onPass();
      return true;
    }
    setHasFailed(true);
    AccessibilityInfo.announceForAccessibility(failureMessage);
    onLockoutChange(recordFailedAttempt(lockout, lockoutDurationMs, Date.now()));
    onFail?.();
    return false;
  }

  const failureStatus = hasFailed && lockout.failedAttemptCount > 0 && (
    <ErrorStatus message={failureMessage} />
  );
  return (
    <CodeEntry
      length={expectedCode.length}
      variant={variant}
      isDisabled={isLockedOut}
      onSubmit={checkCode}
      status={isLockedOut ? <LockoutCountdown {...lockoutProps} /> : failureStatus}
    />
  );
}

function LockoutCountdown({ lockout, lockoutDurationMs, onLockoutChange }: LockoutProps) {
  const remainingSeconds = useLockoutCountdown(lockout, lockoutDurationMs, onLockoutChange);
  const message = `Try again in ${formatCount(remainingSeconds, 'second')}`;
  const [initialMessage] = useState(message);
  useAnnouncement(remainingSeconds > 0 ? initialMessage : null);
  return remainingSeconds > 0 && <ErrorStatus message={message} />;
}
