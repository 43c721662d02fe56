import { useWatch } from 'react-hook-form';

import { ErrorStatus } from './CodeChallenge';
import { CodeEntry } from './CodeEntry';
import { GatePanel } from './GatePanel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedbackStore, useSettingsStore } from '../../hooks/useStoreState';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { passcodeFormSchema } from '../../lib/forms';
import { PASSCODE_LENGTH } from '../../lib/limits';
import { NO_LOCKOUT } from '../../lib/lockout';

export function PasscodeSetup({ onDone }: { onDone: () => void }) {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showToast = useFeedbackStore((state) => state.showToast);
  const { control, setValue, trigger, clearErrors, formState } = useValidatedForm(
    passcodeFormSchema,
    { passcode: '', confirmation: '' },
  );
  const passcode = useWatch({ control, name: 'passcode' });
  const isConfirming = passcode !== '';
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
      <CodeEntry
        length={PASSCODE_LENGTH}
        onSubmit={isConfirming ? confirmEntry : acceptFirstEntry}
        status={errorMessage && <ErrorStatus message={errorMessage} />}
      />
    </GatePanel>
  );
}
