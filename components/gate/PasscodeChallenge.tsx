import { useState } from 'react';

import { AdultCheck } from './AdultCheck';
import { CodeChallenge } from './CodeChallenge';
import { GatePanel } from './GatePanel';
import { PasscodeSetup } from './PasscodeSetup';
import { usePasscodeLockout } from '../../hooks/usePasscodeLockout';
import { useSettingsStore } from '../../hooks/useStoreState';
import { Button } from '../ui/Button';

/** Asks for the passcode, and leads through its reset when it is forgotten. */
export function PasscodeChallenge({ onPass }: { onPass: () => void }) {
  const passcode = useSettingsStore((state) => state.settings.passcode);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [step, setStep] = useState<'entry' | 'adultCheck' | 'setup'>('entry');
  const lockoutProps = usePasscodeLockout(onPass);

  if (step === 'setup') return <PasscodeSetup onDone={onPass} />;

  if (passcode === null) {
    return (
      <GatePanel title="Passcode cleared" message="Your hunts are just as you left them.">
        <Button label="Set a new passcode" onPress={() => setStep('setup')} />
        <Button variant="text" label="Not now" onPress={onPass} />
      </GatePanel>
    );
  }

  if (step === 'adultCheck') {
    return (
      <AdultCheck onPass={() => void updateSettings({ passcode: null })}>
        <Button variant="text" label="I remember the passcode" onPress={() => setStep('entry')} />
      </AdultCheck>
    );
  }

  return (
    <GatePanel title="Grown-ups only" message="Enter the secret-keeper passcode.">
      <CodeChallenge
        expectedCode={passcode}
        failureMessage="That’s not the passcode."
        {...lockoutProps}
      />
      <Button variant="text" label="Forgot passcode?" onPress={() => setStep('adultCheck')} />
    </GatePanel>
  );
}
