import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppSwitcherCover } from './AppSwitcherCover';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackgroundTimeout } from '../../hooks/useBackgroundTimeout';
import { useFeedbackStore, useGateStore, useWriteQueueStore } from '../../hooks/useStoreState';
import { Gate } from '../gate/Gate';
import { DialogHost } from '../ui/DialogHost';
import { OverlayHost } from '../ui/Overlay';
import { SAVE_FAILURE_MESSAGE } from '../ui/SaveFailureNotice';
import { ToastHost } from '../ui/ToastHost';

/** The providers, and the layers that can appear above any screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const gateRequest = useGateStore((state) => state.request);
  const showPlannerGate = useGateStore((state) => state.showPlannerGate);
  const hideDialog = useFeedbackStore((state) => state.hideDialog);
  const hasFailedWrite = useWriteQueueStore((state) => state.hasFailedWrite);

  useAnnouncement(hasFailedWrite ? SAVE_FAILURE_MESSAGE : null);
  useBackgroundTimeout(() => {
    // A dialog is a native modal, so it would stay pressable above the gate.
    hideDialog();
    showPlannerGate();
  });

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <OverlayHost overlay={gateRequest && <Gate request={gateRequest} />}>
          {children}
        </OverlayHost>
        <DialogHost />
        <ToastHost />
        <AppSwitcherCover />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
