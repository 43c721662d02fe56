import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, layout, radius, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface HoldButtonProps {
  label: string;
  durationMs: number;
  onHoldChange: (isHolding: boolean) => void;
  onComplete: () => void;
}

export function HoldButton({ label, durationMs, onHoldChange, onComplete }: HoldButtonProps) {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  // `onLongPress` is cancelled when the finger drifts 10 points, which is common in a long hold.
  const holdTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(holdTimer.current), []);

  function setHolding(isHolding: boolean) {
    clearTimeout(holdTimer.current);
    if (isHolding) holdTimer.current = setTimeout(onComplete, durationMs);
    // The fill reports elapsed time, so reduced motion does not skip it.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(isHolding ? withTiming(1, timing) : 0);
    onHoldChange(isHolding);
  }

  return (
    <Touchable
      accessibilityActions={[{ name: 'longpress', label: 'Show the sum' }]}
      onAccessibilityAction={onComplete}
      onPressIn={() => setHolding(true)}
      onPressOut={() => setHolding(false)}
      style={[layout.row, styles.button]}
      pressedStyle={null}
    >
      <Animated.View style={[layout.decoration, styles.fill, fillStyle]} />
      <Icon name="finger-print" size={28} color="accentText" />
      <AppText variant="button" color="accentText" selectable={false} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: '100%',
    maxWidth: sizes.maxPanelWidth,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.xl,
    backgroundColor: colors.accentSurface,
    borderColor: colors.accent,
    borderRadius: radius.sheet,
    borderWidth: 1.5,
  },
  fill: { backgroundColor: colors.accentBorder, transformOrigin: 'left' },
});
