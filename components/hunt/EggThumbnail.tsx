import { LOCATION_IMAGES } from '../../assets/locationImages';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { Egg } from '../../lib/hunt';
import { radius } from '../../theme';
import { IconTile } from '../ui/IconTile';
import { Picture } from '../ui/Picture';
import { Thumbnail } from '../ui/Thumbnail';

/** Shows the answer, so only planners see it. */
export function EggThumbnail({ egg, size = 56 }: { egg: Egg; size?: number }) {
  const { uri, markUnreadable } = usePhotoUri(egg.photoUri);
  if (egg.locationId) return <Thumbnail source={LOCATION_IMAGES[egg.locationId]} size={size} />;
  if (egg.clueType === 'customText') {
    return <IconTile icon="create-outline" tone="customClue" size={size} />;
  }
  if (uri === null) return <IconTile icon="image-outline" tone="danger" size={size} />;
  return (
    <Picture
      source={{ uri }}
      recyclingKey={egg.photoUri}
      onError={markUnreadable}
      style={{ width: size, height: size, borderRadius: radius.input }}
    />
  );
}
