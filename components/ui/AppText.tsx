import { Text, type TextProps } from 'react-native';

import {
  colors,
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  textStyles,
  type ColorName,
  type TextVariant,
} from '../../theme';

const LARGE_FONT_SIZE = 27;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const textStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={
        textStyle.fontSize >= LARGE_FONT_SIZE ? LIMITED_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
