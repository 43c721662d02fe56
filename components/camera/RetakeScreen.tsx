import { useNavigation } from 'expo-router';

import { CameraCapture } from './CameraCapture';
import { useStores } from '../../hooks/AppProvider';
import { goBack } from '../../hooks/navigation';
import type { EggScreenProps } from '../shell/HuntRoute';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

export function RetakeScreen({ hunt, egg }: EggScreenProps) {
  const { photoActions } = useStores();
  const navigation = useNavigation();

  async function replacePhoto(captureUri: string) {
    await photoActions.replacePhoto(hunt.id, egg.id, captureUri);
    if (navigation.isFocused()) goBack();
  }

  return (
    <Screen header={<Header exit="close" title={`Retake egg ${egg.position}`} />}>
      <CameraCapture onUsePhoto={replacePhoto} />
    </Screen>
  );
}
