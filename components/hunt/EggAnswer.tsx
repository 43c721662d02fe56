import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EggThumbnail } from './EggThumbnail';
import { getEggLabel, getPlacementNote } from '../../lib/eggLabels';
import type { Egg, Hunter } from '../../lib/hunt';
import { layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { EggImage } from '../ui/EggImage';

interface EggAnswerProps {
  egg: Egg;
  hunter?: Hunter;
  badges?: ReactNode;
}

/** The picture and location of an egg, as cells of a row. Show it only behind the gate. */
export function EggAnswer({ egg, hunter, badges }: EggAnswerProps) {
  const note = getPlacementNote(egg);
  return (
    <>
      <EggThumbnail egg={egg} />
      <View style={styles.text}>
        <View style={[layout.wrappingRow, styles.titleRow]}>
          <AppText variant="bodyStrong" style={layout.shrink}>
            {getEggLabel(egg)}
          </AppText>
          {badges}
        </View>
        {note !== null && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
        {hunter && (
          <View style={styles.hunter}>
            <EggImage color={hunter.color} height={16} />
            <AppText variant="caption" color="textSecondary" style={layout.shrink}>
              For {hunter.name}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  titleRow: { rowGap: 2 },
  hunter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
