import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';

import { Confetti } from './Confetti';
import { PlayCard } from './PlayCard';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useAnimationProgress } from '../../hooks/useAnimationProgress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTimeout } from '../../hooks/useTimeout';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { Egg, Hunt } from '../../lib/hunt';
import { getEggColor } from '../../lib/hunters';
import { countFoundEggs } from '../../lib/huntProgress';
import { colors, layout, LIMITED_FONT_SCALE, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { EggImage } from '../ui/EggImage';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Touchable } from '../ui/Touchable';

const FOUND_ANIMATION_MS = 2000;
const SPRING_MS = 700;
const SPRING_EASING = Easing.elastic(1.4);
/** Keeps Undo away from where "Found it!" was. */
const FOUND_BUTTON_CLEARANCE = 76;

interface FoundEggPanelProps {
  hunt: Hunt;
  egg: Egg;
  onUndo: () => void;
  onEnd: () => void;
}

export function FoundEggPanel({ hunt, egg, onUndo, onEnd }: FoundEggPanelProps) {
  const { windowHeight } = useWindowLayout();
  const springProgress = useAnimationProgress(SPRING_MS, SPRING_EASING);
  const burstProgress = useAnimationProgress(FOUND_ANIMATION_MS);
  const remainingCount = hunt.eggs.length - countFoundEggs(hunt);
  const message = remainingCount > 0 ? `${remainingCount} more to find` : 'That’s the last one!';
  useTimeout(onEnd, FOUND_ANIMATION_MS, egg.id);
  useAnnouncement(`Hooray! ${message}`);

  const eggStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - springProgress.get()) * 90 }, { scale: springProgress.get() }],
  }));
  const raysStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${burstProgress.get() * 30}deg` }],
  }));
  const raysSize = { width: windowHeight * 0.8, height: windowHeight * 0.8 };

  return (
    <View style={styles.panel}>
      <View style={[layout.center, styles.animationArea]}>
        <Animated.View style={[styles.rays, raysSize, raysStyle]}>
          <Picture source={ILLUSTRATIONS.sunburst} style={layout.fill} />
        </Animated.View>
        <Confetti motion="burst" progress={burstProgress} />
        <Animated.View style={eggStyle}>
          <EggImage color={getEggColor(hunt.hunters, egg.position)} height={windowHeight * 0.23} />
        </Animated.View>
      </View>
      <PlayCard style={styles.card}>
        <AppText variant="playHeadline" color="playText" isCentered>
          Hooray!
        </AppText>
        <AppText
          variant="playBody"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {message}
        </AppText>
        <Touchable aria-label="Undo" onPress={onUndo} style={[layout.center, styles.undoButton]}>
          <Icon name="arrow-undo" color="accent" />
          <AppText variant="playButton" color="accent" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            Undo
          </AppText>
        </Touchable>
      </PlayCard>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', paddingBottom: FOUND_BUTTON_CLEARANCE },
  animationArea: { flex: 1, alignSelf: 'stretch' },
  rays: { position: 'absolute', pointerEvents: 'none' },
  card: { minWidth: 250, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  undoButton: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.playTouchTarget,
    marginTop: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
