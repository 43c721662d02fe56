import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../theme';

interface ProgressBarProps {
  label: string;
  value: number;
  maxValue: number;
}

export function ProgressBar({ label, value, maxValue }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / Math.max(maxValue, 1)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, minWidth: 96, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
});
