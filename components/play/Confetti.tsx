import { useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { confettiColors, layout } from '../../theme';

const PIECE_COUNTS = { burst: 18, fall: 36 };
/** Successive multiples modulo 1 spread evenly without forming a visible pattern. */
const GOLDEN_RATIO = 0.618034;

interface ConfettiProps {
  /** `burst` flies out from the centre once; `fall` repeats down the window. */
  motion: 'burst' | 'fall';
  /** From 0 to 1. */
  progress: SharedValue<number>;
}

export function Confetti({ motion, progress }: ConfettiProps) {
  // The pieces mount after the first frame, so they do not delay the response to a tap.
  const isAfterFirstFrame = useDeferredValue(true, false);
  if (useReducedMotion() || !isAfterFirstFrame) return null;
  return (
    <View style={[layout.decoration, motion === 'burst' && layout.center]}>
      {Array.from({ length: PIECE_COUNTS[motion] }, (_, index) => (
        <ConfettiPiece key={index} index={index} motion={motion} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index, motion, progress }: ConfettiProps & { index: number }) {
  const { width, height } = useWindowDimensions();
  const fraction = index / PIECE_COUNTS[motion];
  const phaseOffset = (index * GOLDEN_RATIO) % 1;

  const motionStyle = useAnimatedStyle(() => {
    const phase = motion === 'burst' ? progress.get() : (progress.get() + phaseOffset) % 1;
    const rotate = `${(phaseOffset + phase * (index % 2 === 0 ? 2 : -2)) * 360}deg`;
    const angle = fraction * 2 * Math.PI;
    const distance = phase * (130 + phaseOffset * 110);
    const horizontalOffset = Math.sin(phase * 4 * Math.PI + index) * 18;
    const translateX =
      motion === 'burst' ? Math.cos(angle) * distance : fraction * width + horizontalOffset;
    const translateY = motion === 'burst' ? Math.sin(angle) * distance : phase * (height + 60) - 80;
    return { transform: [{ translateX }, { translateY }, { rotate }] };
  });

  const backgroundColor = confettiColors[index % confettiColors.length];
  const shape = index % 4 === 0 ? styles.dot : styles.strip;
  return <Animated.View style={[shape, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', width: 9, height: 9, borderRadius: 5 },
  strip: { position: 'absolute', width: 8, height: 15, borderRadius: 2 },
});
