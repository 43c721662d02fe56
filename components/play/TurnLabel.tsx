import { StyleSheet, View } from 'react-native';

import type { Hunter } from '../../lib/hunt';
import { formatTurn } from '../../lib/hunters';
import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { EggImage } from '../ui/EggImage';

export function TurnLabel({ hunter }: { hunter: Hunter }) {
  return (
    <View style={styles.label}>
      <EggImage color={hunter.color} height={26} />
      <AppText variant="playButton" color="playText" style={layout.shrink}>
        {formatTurn(hunter)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.playKey,
    borderRadius: radius.sheet,
  },
});
