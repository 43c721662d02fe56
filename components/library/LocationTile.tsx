import { router } from 'expo-router';
import { memo } from 'react';

import { LOCATION_IMAGES } from '../../assets/locationImages';
import type { Location } from '../../lib/library';
import { getHuntRoutes, getPremiumRoute } from '../../lib/routes';
import { joinParts } from '../../lib/text';
import { PictureTile } from '../ui/PictureTile';

interface LocationTileProps {
  huntId: string;
  location: Location;
  width: number;
  isLocked: boolean;
  isInHunt: boolean;
}

export const LocationTile = memo(function LocationTile({
  huntId,
  location,
  width,
  isLocked,
  isInHunt,
}: LocationTileProps) {
  const route = getHuntRoutes(huntId).getLocationRoute(location.id);
  const labelParts = [location.name, isLocked && 'locked', isInHunt && 'in this hunt'];
  return (
    <PictureTile
      aria-label={joinParts(labelParts)}
      source={LOCATION_IMAGES[location.id]}
      name={location.name}
      width={width}
      marks={[isInHunt && 'checked', isLocked && 'locked']}
      onPress={() => router.push(isLocked ? getPremiumRoute(route) : route)}
    />
  );
});
