import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { AdultCheck } from './AdultCheck';
import { PasscodeChallenge } from './PasscodeChallenge';
import { useGateStore } from '../../hooks/useStoreState';
import type { GateRequest } from '../../store/gateStore';
import { Header } from '../ui/Header';
import { Overlay } from '../ui/Overlay';
import { Screen } from '../ui/Screen';

export function Gate({ request }: { request: GateRequest }) {
  const passGate = useGateStore((state) => state.passGate);
  const dismissGate = useGateStore((state) => state.dismissGate);
  const Challenge = request.challenge === 'passcode' ? PasscodeChallenge : AdultCheck;

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay label="Grown-ups only" onClose={dismissGate}>
      <StatusBar style="dark" />
      <Screen header={request.isDismissible && <Header exit="close" onExit={dismissGate} />}>
        <Challenge onPass={passGate} />
      </Screen>
    </Overlay>
  );
}
