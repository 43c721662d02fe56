import { ErrorScreen } from './ErrorScreen';
import { useActiveHuntId, useGateStore, useSettingsStore } from '../../hooks/useStoreState';
import { Button } from '../ui/Button';

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  const isPlaying = useActiveHuntId() !== null;
  const requirePasscode = useGateStore((state) => state.requirePasscode);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  // A relaunch returns to Play, so an error that repeats there needs its own exit.
  function exitPlay() {
    void updateSettings({ activeHuntId: null });
    onRetry();
  }

  return (
    <ErrorScreen
      title="Something went wrong"
      message="Your saved hunts are safe."
      actionLabel="Try again"
      onAction={onRetry}
    >
      {isPlaying && (
        <Button variant="text" label="Go to your hunts" onPress={() => requirePasscode(exitPlay)} />
      )}
    </ErrorScreen>
  );
}
