import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Confetti } from './Confetti';
import { PlayButton } from './PlayButton';
import { PlayCard } from './PlayCard';
import { MuteButton, OverrideButton } from './PlayIconButtons';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { SOUND_EFFECTS } from '../../assets/soundEffects';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSoundEffect } from '../../hooks/useSound';
import type { Hunt } from '../../lib/hunt';
import { formatCount, formatList } from '../../lib/text';
import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { EggImage } from '../ui/EggImage';
import { Picture } from '../ui/Picture';

const CYCLE_MS = 6000;
const HOPS_PER_CYCLE = 7;

interface CelebrationProps {
  hunt: Hunt;
  onExit: () => void;
  onRequestOverride: () => void;
}

export function Celebration({ hunt, onExit, onRequestOverride }: CelebrationProps) {
  const { eggs, hunters, completionMessage } = hunt;
  const title = eggs.length === 1 ? 'You found it!' : 'You found them\u00A0all!';
  const playFanfare = useSoundEffect(SOUND_EFFECTS.fanfare);
  const handleMount = useEffectEvent(playFanfare);
  const progress = useSharedValue(0);
  const hopStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -10 * Math.abs(Math.sin(progress.get() * HOPS_PER_CYCLE * Math.PI)) },
    ],
  }));
  useAnnouncement(title);

  useEffect(() => {
    handleMount();
    progress.set(withRepeat(withTiming(1, { duration: CYCLE_MS, easing: Easing.linear }), -1));
  }, [progress]);

  return (
    <View style={layout.fill}>
      <Confetti motion="fall" progress={progress} />
      <ScrollView tabIndex={0} contentContainerStyle={[layout.content, styles.content]}>
        <PlayCard style={styles.card}>
          <AppText role="heading" variant="playHeadline" color="playText" isCentered>
            {title}
          </AppText>
          <AppText variant="playBody" color="textSecondary" isCentered>
            {formatCount(eggs.length, 'egg')}. Happy Easter!
          </AppText>
          {completionMessage !== null && (
            <View style={styles.completionMessage}>
              <AppText variant="playHeading" color="playText" isCentered>
                {completionMessage}
              </AppText>
            </View>
          )}
          {hunters.length > 0 && (
            <>
              <View style={[layout.wrappingRow, styles.hunterEggs]}>
                {hunters.map(({ color }) => (
                  <EggImage key={color} color={color} height={32} />
                ))}
              </View>
              <AppText variant="playButton" color="playText" isCentered>
                Thank you, {formatList(hunters.map(({ name }) => name))}!
              </AppText>
            </>
          )}
        </PlayCard>
        <Animated.View style={[styles.rabbit, hopStyle]}>
          <Picture source={ILLUSTRATIONS.rabbitBasket} contentFit="contain" style={layout.fill} />
        </Animated.View>
      </ScrollView>
      <View style={[layout.content, layout.row, styles.actions]}>
        <PlayButton label="Back" icon="chevron-back" onPress={onExit} style={layout.fill} />
        <MuteButton />
        <OverrideButton onPress={onRequestOverride} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  card: { gap: spacing.sm, padding: spacing.xl },
  completionMessage: {
    marginTop: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.premiumSurface,
    borderRadius: radius.card,
  },
  hunterEggs: { justifyContent: 'center', paddingTop: spacing.xs },
  rabbit: { flexGrow: 1, minHeight: 140, maxHeight: 380 },
  actions: { paddingTop: spacing.sm },
});
