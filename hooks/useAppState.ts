import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

export function useAppStateListener(listener: (state: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}

export function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');
  useAppStateListener((state) => setIsInBackground(state === 'background'));
  return isInBackground;
}
