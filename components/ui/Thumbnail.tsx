import { Picture } from './Picture';
import { radius } from '../../theme';

interface ThumbnailProps {
  source: number | undefined;
  size: number;
}

export function Thumbnail({ source, size }: ThumbnailProps) {
  const borderRadius = size > 72 ? radius.card : radius.input;
  return <Picture source={source} style={{ width: size, height: size, borderRadius }} />;
}
