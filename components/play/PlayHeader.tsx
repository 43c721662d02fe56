import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { EggStrip } from './EggStrip';
import { MuteButton, OverrideButton, PlayIconButton } from './PlayIconButtons';
import type { Egg, Hunt } from '../../lib/hunt';
import { colors, layout, radius, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';

interface PlayHeaderProps {
  hunt: Hunt;
  shownEgg: Egg;
  onExit: () => void;
  onRequestOverride: () => void;
}

export function PlayHeader({ hunt, shownEgg, onExit, onRequestOverride }: PlayHeaderProps) {
  // The strip follows one frame behind, so that the panel answers a tap first.
  const stripHunt = useDeferredValue(hunt);
  const stripEgg = useDeferredValue(shownEgg);
  return (
    <View style={[layout.content, styles.header]}>
      <View style={styles.topRow}>
        <PlayIconButton icon="chevron-back" label="Back" onPress={onExit} />
        <View style={[layout.center, styles.pill, styles.title]}>
          <AppText
            role="heading"
            variant="playHeading"
            color="playText"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
          >
            Egg {shownEgg.position} of {hunt.eggs.length}
          </AppText>
        </View>
        <MuteButton />
      </View>
      <View style={[styles.pill, styles.stripRow]}>
        <EggStrip hunt={stripHunt} shownEgg={stripEgg} />
        <View style={styles.divider} />
        <OverrideButton onPress={onRequestOverride} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, gap: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pill: { backgroundColor: colors.surface, borderRadius: radius.pill },
  title: { flexShrink: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  stripRow: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  divider: { width: 1, height: 28, backgroundColor: colors.border },
});
