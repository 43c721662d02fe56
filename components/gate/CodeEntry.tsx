import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Keypad, type KeypadVariant } from './Keypad';
import { playErrorHaptic } from '../../services/haptics';
import { layout, spacing } from '../../theme';
import { EggRow } from '../ui/EggRow';
import { Icon } from '../ui/Icon';

const SHAKE_OFFSETS = [-12, 12, -9, 9, -4, 0];

interface CodeEntryProps {
  length: number;
  variant?: KeypadVariant;
  isDisabled?: boolean;
  /** Receives the code after its last digit. Returning false shakes the pad. */
  onSubmit: (code: string) => boolean | Promise<boolean>;
  /** Shown between the slots and the keypad. */
  status: ReactNode;
}

export function CodeEntry({
  length,
  variant = 'planner',
  isDisabled = false,
  onSubmit,
  status,
}: CodeEntryProps) {
  const [digits, setDigits] = useState('');
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  async function appendDigit(digit: string) {
    const code = digits + digit;
    setDigits(code.length < length ? code : '');
    if (code.length < length || (await onSubmit(code))) return;
    playErrorHaptic();
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))));
  }

  return (
    <Animated.View style={[styles.container, shakeStyle]}>
      <View
        accessible
        role="img"
        aria-label={`${digits.length} of ${length} digits entered`}
        style={layout.row}
      >
        {variant === 'play' ? (
          <EggRow count={length} filledCount={digits.length} eggHeight={44} />
        ) : (
          Array.from({ length }, (_, index) => (
            <Icon
              key={index}
              name={index < digits.length ? 'ellipse' : 'ellipse-outline'}
              color={index < digits.length ? 'accent' : 'controlBorder'}
            />
          ))
        )}
      </View>
      <View style={[layout.center, styles.status]}>{status}</View>
      <Keypad
        variant={variant}
        isDisabled={isDisabled}
        onDigit={(digit) => void appendDigit(digit)}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center' },
  status: { minHeight: spacing.xxl, paddingVertical: spacing.xs },
});
