import { ErrorScreen } from './ErrorScreen';
import { useGateStore, useSettingsStore } from '../../hooks/useStoreState';
import type { ParseFailure } from '../../lib/storedValues';

const MESSAGES: Record<ParseFailure, string> = {
  corrupt:
    'Your hunts are safe. A grown-up can reset the settings, which clears the passcode. If you bought Premium, restore it in Settings.',
  newerVersion:
    'They were saved by a newer version of Cottontrail. Update the app to keep them, or have a grown-up reset them. Your hunts are safe.',
};

export function UnreadableSettingsScreen({ failure }: { failure: ParseFailure }) {
  const requireAdult = useGateStore((state) => state.requireAdult);
  const resetSettings = useSettingsStore((state) => state.resetSettings);
  return (
    <ErrorScreen
      title="Settings can’t be read"
      message={MESSAGES[failure]}
      actionLabel="Reset settings"
      onAction={() => requireAdult(() => void resetSettings())}
    />
  );
}
