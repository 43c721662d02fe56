import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { layout, type ColorName } from '../../theme';

/** The egg glyph fills seven eighths of its box. */
const GLYPH_SCALE = 8 / 7;

interface PlainEggProps {
  height: number;
  color?: ColorName;
  children?: ReactNode;
}

/** An undecorated egg with the footprint of an `EggImage`, and an optional number or icon. */
export function PlainEgg({ height, color = 'surfaceMuted', children }: PlainEggProps) {
  const glyphSize = height * GLYPH_SCALE;
  return (
    <View style={[layout.center, { width: height * 0.78, height, paddingTop: height * 0.12 }]}>
      <View style={[layout.center, styles.glyph, { width: glyphSize }]}>
        <Icon name="egg" size={glyphSize} color={color} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', top: 0, bottom: 0 },
});
