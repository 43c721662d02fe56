import { goBack } from '../../hooks/usePlannerNavigation';
import { PasscodeSetup } from '../gate/PasscodeSetup';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

export function PasscodeScreen() {
  return (
    <Screen header={<Header exit="close" />}>
      <PasscodeSetup onDone={goBack} />
    </Screen>
  );
}
