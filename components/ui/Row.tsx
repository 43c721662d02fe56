import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { colors, layout, spacing, type ColorName } from '../../theme';

const CHEVRON = <Icon name="chevron-forward" color="textTertiary" />;

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
}

export function RowText({ title, subtitle, titleColor }: RowTextProps) {
  return (
    <View style={layout.fill}>
      <AppText variant="bodyStrong" color={titleColor}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

export interface RowProps extends RowTextProps, TouchableProps {
  leading?: ReactNode;
  /** Defaults to a chevron; null shows nothing. */
  trailing?: ReactNode;
}

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  trailing = CHEVRON,
  style,
  ...touchableProps
}: RowProps) {
  return (
    <Touchable style={[layout.row, styles.row, style]} {...touchableProps}>
      {leading}
      <RowText title={title} subtitle={subtitle} titleColor={titleColor} />
      {trailing}
    </Touchable>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: spacing.md, paddingVertical: 10 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
