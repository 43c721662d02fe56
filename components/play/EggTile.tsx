import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EggColor } from '../../lib/hunt';
import { layout, sizes } from '../../theme';
import { AppText } from '../ui/AppText';
import { EggImage } from '../ui/EggImage';
import { Icon } from '../ui/Icon';
import { PlainEgg } from '../ui/PlainEgg';
import { Touchable } from '../ui/Touchable';

export const TILE_SIZE = sizes.playTouchTarget;

export type EggTileState = 'found' | 'current' | 'open' | 'locked';

interface EggTileProps {
  eggId: string;
  position: number;
  color: EggColor;
  state: EggTileState;
  onOpen: (eggId: string) => void;
}

/** Shows only the number and state of an egg. */
export const EggTile = memo(function EggTile({
  eggId,
  position,
  color,
  state,
  onOpen,
}: EggTileProps) {
  const number = (
    <AppText
      variant={position < 100 ? 'playButton' : 'captionStrong'}
      color={state === 'current' ? 'playText' : 'textSecondary'}
      allowFontScaling={false}
    >
      {position}
    </AppText>
  );

  if (state === 'open') {
    return (
      <Touchable
        aria-label={`Egg ${position}, not found yet`}
        onPress={() => onOpen(eggId)}
        style={[layout.center, styles.tile]}
      >
        <PlainEgg height={40}>{number}</PlainEgg>
      </Touchable>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Egg ${position}, ${state}`}
      style={[layout.center, styles.tile]}
    >
      {state === 'found' && <EggImage color={color} height={40} />}
      {state === 'current' && (
        <PlainEgg height={46} color="playAction">
          {number}
        </PlainEgg>
      )}
      {state === 'locked' && (
        <PlainEgg height={40}>
          <Icon name="lock-closed" size={14} color="controlBorder" />
        </PlainEgg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE + 4 },
});
