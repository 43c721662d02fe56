import { AppText } from '../ui/AppText';
import { PlainEgg } from '../ui/PlainEgg';

export function EggNumber({ position }: { position: number }) {
  return (
    <PlainEgg height={34} color="accentSurface">
      <AppText variant="captionStrong" color="accentText" allowFontScaling={false}>
        {position}
      </AppText>
    </PlainEgg>
  );
}
