import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius } from '../../theme';

interface ProgressBarProps {
  label: string;
  value: number;
  maxValue: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, maxValue, style }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${(100 * value) / Math.max(maxValue, 1)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, minWidth: 96, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: {
    position: 'absolute',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
