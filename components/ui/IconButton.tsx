import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { colors, layout, radius, sizes, type ColorName } from '../../theme';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Draws a circle behind the icon. */
  surface?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'textPrimary',
  surface,
  size = sizes.touchTarget,
  style,
  ...touchableProps
}: IconButtonProps) {
  const backgroundColor = surface && colors[surface];
  return (
    <Touchable
      aria-label={label}
      style={[layout.center, styles.circle, { width: size, height: size, backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size / 2} color={touchableProps.disabled ? 'controlBorder' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill },
});
