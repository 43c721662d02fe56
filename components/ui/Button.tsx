import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { colors, layout, radius, sizes, spacing, type ColorName } from '../../theme';

/** Two buttons still fit side by side on one line each. */
const MAX_LABEL_SCALE = 1.5;

const VARIANTS = {
  primary: { surface: 'filled', text: 'textInverse' },
  secondary: { surface: 'outlined', text: 'textPrimary' },
  destructive: { surface: 'outlined', text: 'danger' },
  text: { surface: 'plain', text: 'accent' },
  destructiveText: { surface: 'plain', text: 'danger' },
} as const satisfies Record<string, { surface: string; text: ColorName }>;

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibleLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibleLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { surface, text } = VARIANTS[variant];
  const isPlain = surface === 'plain';
  const textColor = isDisabled ? 'textTertiary' : text;
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.base, styles[surface], isDisabled && !isPlain && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {!isBusy && icon && <Icon name={icon} color={textColor} />}
      <AppText
        variant={isPlain ? 'bodyStrong' : 'button'}
        color={textColor}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
});
