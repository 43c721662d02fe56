import { Stack, type ErrorBoundaryProps } from 'expo-router';

import { AppFrame } from '../components/shell/AppFrame';
import { RenderErrorScreen } from '../components/shell/RenderErrorScreen';
import { StartupBoundary } from '../components/shell/StartupBoundary';
import { usePurchaseSubscription } from '../hooks/usePurchaseSubscription';
import { useActiveHuntId, useGateStore, useSettingsStore } from '../hooks/useStoreState';

export default function RootLayout() {
  return (
    <AppFrame>
      <StartupBoundary>
        <GuardedStack />
      </StartupBoundary>
    </AppFrame>
  );
}

/** While a hunt is in Play no other route exists, so no kind of navigation can leave it. */
function GuardedStack() {
  const isPlaying = useActiveHuntId() !== null;
  const hasPasscode = useSettingsStore((state) => state.settings.passcode !== null);
  const isUnlocked = useGateStore((state) => state.isUnlocked);
  usePurchaseSubscription();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isPlaying}>
        <Stack.Screen name="index" options={{ animationTypeForReplace: 'pop' }} />
        <Stack.Protected guard={isUnlocked || !hasPasscode}>
          <Stack.Screen name="(planner)" />
        </Stack.Protected>
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={isPlaying}>
        <Stack.Screen name="play" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack.Protected>
    </Stack>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <StartupBoundary>
        <RenderErrorScreen onRetry={() => void retry()} />
      </StartupBoundary>
    </AppFrame>
  );
}
