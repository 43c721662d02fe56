import { Redirect, useLocalSearchParams } from 'expo-router';

import { RiddlePage } from './RiddlePage';
import { LOCATION_IMAGES } from '../../assets/locationImages';
import { useIsPremium } from '../../hooks/useStoreState';
import { findLocation, getLocationRiddles, isLocationLocked, ROOM_NAMES } from '../../lib/library';
import { getHuntRoutes, getPremiumRoute } from '../../lib/routes';
import { NotFoundScreen } from '../shell/ErrorScreen';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { Thumbnail } from '../ui/Thumbnail';

export function LocationScreen({ hunt }: HuntScreenProps) {
  const { locationId } = useLocalSearchParams<{ locationId: string }>();
  const isPremium = useIsPremium();
  const location = findLocation(locationId);

  if (!location) return <NotFoundScreen subject="hiding spot" />;
  if (isLocationLocked(location, isPremium)) {
    return <Redirect href={getPremiumRoute(getHuntRoutes(hunt.id).getLocationRoute(locationId))} />;
  }
  return (
    <RiddlePage
      hunt={hunt}
      riddles={getLocationRiddles(locationId).filter(({ id }) => location.riddleIds.includes(id))}
      picture={<Thumbnail source={LOCATION_IMAGES[locationId]} size={88} />}
      category={ROOM_NAMES[location.room]}
      title={location.name}
      description={location.placementInstruction}
    />
  );
}
