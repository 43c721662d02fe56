import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, layout, radius } from '../../theme';

interface RabbitPortraitProps {
  mood?: 'peeking' | 'puzzled';
  icon?: IconName;
  size?: number;
}

export function RabbitPortrait({ mood = 'peeking', icon, size = 168 }: RabbitPortraitProps) {
  const { isCompact } = useWindowLayout();
  const diameter = isCompact ? size * 0.7 : size;
  const isPeeking = mood === 'peeking';
  return (
    <View style={{ width: diameter, height: diameter }}>
      <View style={styles.circle}>
        <Picture
          source={isPeeking ? ILLUSTRATIONS.rabbitPeeking : ILLUSTRATIONS.rabbitPuzzled}
          contentFit="contain"
          style={isPeeking ? styles.peeking : styles.puzzled}
        />
      </View>
      {icon && (
        <View style={[layout.center, styles.iconCircle]}>
          <Icon name={icon} size={24} color="customClueText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.portraitSurface,
  },
  peeking: { position: 'absolute', left: '4%', top: '11%', width: '92%', height: '92%' },
  puzzled: { position: 'absolute', left: 0, top: '8%', width: '100%', height: '112%' },
  iconCircle: {
    position: 'absolute',
    right: -8,
    bottom: 0,
    width: 52,
    height: 52,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
