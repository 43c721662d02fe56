import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Thumbnail } from './Thumbnail';
import { Touchable, type TouchableProps } from './Touchable';
import { colors, layout, radius, spacing, type ColorName } from '../../theme';

const MARKS = {
  locked: { icon: 'lock-closed', color: 'premiumText', surface: 'surface' },
  checked: { icon: 'checkmark', color: 'textInverse', surface: 'accent' },
  swap: { icon: 'shuffle', color: 'accent', surface: 'surface' },
  remove: { icon: 'close', color: 'textPrimary', surface: 'surface' },
} as const satisfies Record<string, { icon: IconName; color: ColorName; surface: ColorName }>;

interface PictureTileProps extends TouchableProps {
  source: number | undefined;
  name: string;
  width: number;
  marks: (keyof typeof MARKS | false)[];
  isSelected?: boolean;
  /** Drawn over the bottom edge of the picture. */
  badge?: ReactNode;
}

/** A named square picture in a grid. */
export function PictureTile({
  source,
  name,
  width,
  marks,
  isSelected = false,
  badge,
  ...touchableProps
}: PictureTileProps) {
  return (
    <Touchable style={[styles.tile, { width }]} {...touchableProps}>
      <View>
        <Thumbnail source={source} size={width} />
        {isSelected && <View style={styles.ring} />}
        <View style={styles.marks}>
          {marks
            .filter((mark) => mark !== false)
            .map((mark) => (
              <View
                key={mark}
                style={[
                  layout.center,
                  styles.mark,
                  { backgroundColor: colors[MARKS[mark].surface] },
                ]}
              >
                <Icon name={MARKS[mark].icon} color={MARKS[mark].color} size={15} />
              </View>
            ))}
        </View>
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      <AppText variant="captionStrong" isCentered>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6 },
  ring: {
    position: 'absolute',
    inset: -4,
    borderColor: colors.accent,
    borderRadius: radius.card + 4,
    borderWidth: 2.5,
  },
  marks: { position: 'absolute', top: 6, right: 6, flexDirection: 'row', gap: spacing.xs },
  mark: { width: 26, height: 26, borderRadius: radius.pill },
  badge: { position: 'absolute', bottom: 6, alignSelf: 'center' },
});
