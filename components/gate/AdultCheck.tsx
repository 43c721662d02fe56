import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CodeChallenge } from './CodeChallenge';
import { GatePanel } from './GatePanel';
import { HoldButton } from './HoldButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePasscodeLockout } from '../../hooks/usePasscodeLockout';
import { ADULT_CHECK_HOLD_MS, generateAdultCheckSum } from '../../lib/adultCheck';
import { sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface AdultCheckProps {
  onPass: () => void;
  /** Shown below the check. */
  children?: ReactNode;
}

export function AdultCheck({ onPass, children }: AdultCheckProps) {
  const [sum, setSum] = useState(() => generateAdultCheckSum(Math.random));
  const [isHolding, setIsHolding] = useState(false);
  const [isHoldComplete, setIsHoldComplete] = useState(false);
  const lockoutProps = usePasscodeLockout(onPass);
  const isSumVisible = isHolding || isHoldComplete;
  useAnnouncement(isHoldComplete ? `What is ${sum.expression}?` : null);

  return (
    <GatePanel
      title="Grown-up check"
      message={isHoldComplete ? 'Now type the answer.' : 'Hold the button and work out the sum.'}
    >
      <Card style={styles.sum}>
        <AppText variant="screenTitle" color={isSumVisible ? 'textPrimary' : 'textTertiary'}>
          {isSumVisible ? sum.expression : '? × ? + ?'}
        </AppText>
      </Card>
      {isHoldComplete ? (
        <CodeChallenge
          expectedCode={sum.answer}
          failureMessage="Not quite. Here’s a new sum."
          onFail={() => setSum(generateAdultCheckSum(Math.random))}
          {...lockoutProps}
        />
      ) : (
        <HoldButton
          label="Hold for 3 seconds"
          durationMs={ADULT_CHECK_HOLD_MS}
          onHoldChange={setIsHolding}
          onComplete={() => setIsHoldComplete(true)}
        />
      )}
      {children}
    </GatePanel>
  );
}

const styles = StyleSheet.create({
  sum: { width: '100%', maxWidth: sizes.maxPanelWidth, alignItems: 'center', padding: spacing.md },
});
