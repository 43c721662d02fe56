import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  colors,
  layout,
  LIMITED_FONT_SCALE,
  radius,
  sizes,
  spacing,
  type ColorName,
} from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PlayButtonProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  isPrimary?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PlayButton({
  label,
  icon,
  iconColor = 'playText',
  isPrimary = false,
  onPress,
  style,
}: PlayButtonProps) {
  const { isCompact, isNarrow } = useWindowLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        layout.center,
        styles.button,
        isNarrow && styles.narrow,
        isPrimary && styles.primary,
        isPrimary && !isCompact && styles.tall,
        style,
      ]}
      pressedStyle={styles.pressed}
    >
      {icon && <Icon name={icon} size={isNarrow ? 20 : 24} color={iconColor} />}
      <AppText
        variant={isPrimary ? 'playTitle' : 'playButton'}
        color="playText"
        isCentered
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.playTouchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    boxShadow: `0 4px 0 ${colors.playKeyShadow}`,
  },
  narrow: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.playAction, boxShadow: `0 5px 0 ${colors.playActionShadow}` },
  tall: { minHeight: 72 },
  pressed: { transform: [{ translateY: 4 }], boxShadow: [] },
});
