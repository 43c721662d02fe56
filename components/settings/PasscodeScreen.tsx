import { useEffect } from 'react';

import { goBack } from '../../hooks/navigation';
import { useGateStore } from '../../hooks/useStoreState';
import { PasscodeSetup } from '../gate/PasscodeSetup';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

export function PasscodeScreen() {
  // The route can open without the gate while no passcode exists. Setting one must not close it.
  const setUnlocked = useGateStore((state) => state.setUnlocked);
  useEffect(() => setUnlocked(true), [setUnlocked]);

  return (
    <Screen header={<Header exit="close" />}>
      <PasscodeSetup onDone={goBack} />
    </Screen>
  );
}
