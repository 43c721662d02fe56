import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, LIMITED_FONT_SCALE, radius, spacing, tones, type Tone } from '../../theme';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { surface, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="label" color={text} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

export function PremiumBadge() {
  return <Badge label="Premium" tone="premium" icon="lock-closed" />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
