import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CodeEntry } from './CodeEntry';
import { ErrorStatus } from './ErrorStatus';
import { GatePanel } from './GatePanel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedbackStore, useHuntsStore, useSettingsStore } from '../../hooks/useStoreState';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { passcodeFormSchema } from '../../lib/forms';
import { PASSCODE_LENGTH } from '../../lib/limits';
import { NO_LOCKOUT } from '../../lib/lockout';
import { sizes } from '../../theme';
import { Notice } from '../ui/Notice';

export function PasscodeSetup({ onDone }: { onDone: () => void }) {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showToast = useFeedbackStore((state) => state.showToast);
  const { control, setValue, trigger, clearErrors, formState } = useValidatedForm(
    passcodeFormSchema,
    { passcode: '', confirmation: '' },
  );
  const passcode = useWatch({ control, name: 'passcode' });
  const isConfirming = passcode !== '';
  const isEggPin = useHuntsStore((state) =>
    [...state.hunts.values()].some(({ eggs }) => eggs.some((egg) => egg.pin === passcode)),
  );
  const errorMessage = formState.errors.confirmation?.message;
  useAnnouncement(isConfirming ? 'Type it again' : errorMessage);

  function acceptFirstEntry(code: string) {
    clearErrors();
    setValue('passcode', code);
    return true;
  }

  async function confirmEntry(code: string) {
    setValue('confirmation', code);
    if (!(await trigger())) {
      setValue('passcode', '');
      return false;
    }
    void updateSettings({ passcode, passcodeLockout: NO_LOCKOUT });
    showToast('Passcode set');
    onDone();
    return true;
  }

  return (
    <GatePanel
      title={isConfirming ? 'Type it again' : 'Choose a passcode'}
      message={isConfirming ? 'Just to be sure.' : 'Four digits that the hunters won’t guess.'}
    >
      {isEggPin && (
        <View style={styles.warning}>
          <Notice
            tone="premium"
            icon="warning"
            message="This is also an egg’s PIN"
            detail="Hunters who find it could unlock the answers."
          />
        </View>
      )}
      <CodeEntry
        length={PASSCODE_LENGTH}
        onSubmit={isConfirming ? confirmEntry : acceptFirstEntry}
        status={errorMessage && <ErrorStatus message={errorMessage} />}
      />
    </GatePanel>
  );
}

const styles = StyleSheet.create({
  warning: { width: '100%', maxWidth: sizes.maxPanelWidth },
});
