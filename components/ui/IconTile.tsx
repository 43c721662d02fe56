import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { colors, layout, radius, tones, type Tone } from '../../theme';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 36 }: IconTileProps) {
  const { surface, text } = tones[tone];
  const shape = { width: size, height: size, borderRadius: radius.input };
  return (
    <View style={[layout.center, shape, { backgroundColor: colors[surface] }]}>
      <Icon name={icon} color={text} size={Math.max(20, size * 0.44)} />
    </View>
  );
}
