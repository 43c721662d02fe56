import { Picture } from './Picture';
import { EGG_IMAGES } from '../../assets/illustrations';
import type { EggColor } from '../../lib/hunt';

const ASPECT_RATIO = 100 / 128;

export function EggImage({ color, height }: { color: EggColor; height: number }) {
  return <Picture source={EGG_IMAGES[color]} style={{ width: height * ASPECT_RATIO, height }} />;
}
