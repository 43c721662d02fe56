import { router, useNavigation } from 'expo-router';

import { useStores } from '../../hooks/AppProvider';
import { getHuntRoutes } from '../../lib/routes';
import { CameraCapture } from '../camera/CameraCapture';
import type { HuntScreenProps } from '../shell/HuntRoute';

export function PhotoTab({ hunt }: HuntScreenProps) {
  const { photoActions } = useStores();
  const navigation = useNavigation();

  async function addPhotoClue(captureUri: string) {
    const eggId = await photoActions.addPhotoClue(hunt.id, captureUri);
    if (navigation.isFocused()) router.replace(getHuntRoutes(hunt.id).getEggRoute(eggId));
  }

  return <CameraCapture onUsePhoto={addPhotoClue} />;
}
