import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAgeRange, type LibraryRiddle } from '../../lib/library';
import { layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import type { TouchableProps } from '../ui/Touchable';

export function getRiddleGroupLabel({ ageRange }: LibraryRiddle): string {
  return ageRange === null ? 'Classic' : `Ages ${formatAgeRange(ageRange)}`;
}

interface RiddleCardProps extends TouchableProps {
  riddle: LibraryRiddle;
  label: string;
  isHighlighted: boolean;
  picture?: ReactNode;
  badge?: ReactNode;
  trailing: ReactNode;
}

export function RiddleCard({
  riddle,
  label,
  picture,
  badge,
  trailing,
  ...cardProps
}: RiddleCardProps) {
  return (
    <TouchableCard style={styles.card} {...cardProps}>
      <View style={[layout.wrappingRow, styles.labelRow]}>
        {picture}
        <AppText variant="label" color="textTertiary">
          {label}
        </AppText>
        {badge}
      </View>
      <View style={layout.row}>
        <AppText variant="bodyStrong" style={layout.fill}>
          {riddle.text}
        </AppText>
        {trailing}
      </View>
      <AppText variant="caption" color="textSecondary">
        Hint: {riddle.hint}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  labelRow: { minHeight: 22 },
});
