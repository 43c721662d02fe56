import { useCameraPermissions } from 'expo-camera';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppStateListener } from './useAppState';
import { useGateStore } from './useStoreState';

/** Asks for the camera when the screen is focused, and checks again on each return to the app. */
export function useCameraPermission() {
  const [permission, showPrompt, refreshPermission] = useCameraPermissions({ get: false });
  const beginSystemPrompt = useGateStore((state) => state.beginSystemPrompt);

  const requestPermission = useCallback(() => {
    const endSystemPrompt = beginSystemPrompt();
    void showPrompt().finally(endSystemPrompt);
  }, [beginSystemPrompt, showPrompt]);

  useFocusEffect(
    useCallback(() => {
      void refreshPermission().then(({ status }) => {
        if (status === 'undetermined') requestPermission();
      });
    }, [refreshPermission, requestPermission]),
  );

  // Never request here: on Android the prompt itself changes the app state.
  useAppStateListener((state) => {
    if (state === 'active') void refreshPermission();
  });

  return { permission, requestPermission };
}
