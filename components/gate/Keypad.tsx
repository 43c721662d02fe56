import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, layout, radius, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export type KeypadVariant = 'planner' | 'play';

interface KeypadProps {
  variant: KeypadVariant;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ variant, isDisabled, onDigit, onDelete }: KeypadProps) {
  const { isCompact } = useWindowLayout();
  const isPlay = variant === 'play';
  const compactHeight = isPlay ? sizes.playTouchTarget : sizes.touchTarget;
  const keyStyle = [layout.center, styles.key, { height: isCompact ? compactHeight : 64 }];
  const gap = isCompact ? spacing.sm : spacing.md;

  function renderDigit(digit: string) {
    return (
      <Touchable
        key={digit}
        isRepeatable
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, isPlay ? styles.playKey : styles.plannerKey]}
      >
        <AppText variant={isPlay ? 'playTitle' : 'screenTitle'}>{digit}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, { gap }, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={layout.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={layout.row}>
        <View style={keyStyle} />
        {renderDigit('0')}
        <Touchable
          aria-label="Delete digit"
          isRepeatable
          disabled={isDisabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: sizes.maxPanelWidth },
  disabled: { opacity: 0.4 },
  key: { flex: 1, borderRadius: radius.sheet, borderWidth: 1, borderColor: 'transparent' },
  plannerKey: { backgroundColor: colors.surface, borderColor: colors.border },
  playKey: { backgroundColor: colors.playKey, boxShadow: `0 3px 0 ${colors.playKeyShadow}` },
});
