import { StyleSheet, View } from 'react-native';

import { EggImage } from './EggImage';
import { PlainEgg } from './PlainEgg';
import { getDefaultEggColor } from '../../lib/hunters';
import type { ColorName } from '../../theme';

interface EggRowProps {
  count: number;
  filledCount: number;
  eggHeight: number;
  emptyColor?: ColorName;
}

/** A row of `count` eggs, of which the first `filledCount` are decorated. */
export function EggRow({ count, filledCount, eggHeight, emptyColor }: EggRowProps) {
  return (
    <View style={[styles.row, { gap: eggHeight / 6 }]}>
      {Array.from({ length: count }, (_, index) =>
        index < filledCount ? (
          <EggImage key={index} color={getDefaultEggColor(index + 1)} height={eggHeight} />
        ) : (
          <PlainEgg key={index} color={emptyColor} height={eggHeight} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
