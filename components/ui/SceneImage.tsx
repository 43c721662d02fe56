import { Picture } from './Picture';
import { THEME_FILES } from '../../assets/themeFiles';
import type { Background } from '../../lib/themes';
import { layout } from '../../theme';

interface SceneImageProps {
  background: Background;
  /** The vertical focus of the crop, as a percentage from the top. */
  focusPercent?: number;
}

/** Fills its parent with a theme background. */
export function SceneImage({ background, focusPercent = 50 }: SceneImageProps) {
  return (
    <Picture
      source={THEME_FILES[background.file]}
      contentFit="cover"
      contentPosition={{ top: `${focusPercent}%`, left: '50%' }}
      style={layout.decoration}
    />
  );
}
