import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import type { Hunt } from '../../lib/hunt';
import { CLASSIC_RIDDLES } from '../../lib/library';
import { getHuntRoutes } from '../../lib/routes';
import { colors, layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';

export function ClassicCard({ hunt }: { hunt: Hunt }) {
  const usedRiddleIds = new Set(hunt.eggs.map((egg) => egg.libraryRiddleId));
  const usedCount = CLASSIC_RIDDLES.filter((riddle) => usedRiddleIds.has(riddle.id)).length;
  const usage = usedCount > 0 ? ` · ${usedCount} in this hunt` : '';
  return (
    <TouchableCard
      onPress={() => router.push(getHuntRoutes(hunt.id).classic)}
      style={[layout.row, styles.card]}
    >
      <Picture source={ILLUSTRATIONS.eggTrio} style={styles.eggs} />
      <View style={layout.fill}>
        <AppText variant="sectionTitle">Classic</AppText>
        <AppText variant="caption" color="textSecondary">
          {CLASSIC_RIDDLES.length} free riddles{usage}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="accent" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    backgroundColor: colors.accentSurface,
    borderColor: colors.accentBorder,
  },
  eggs: { width: 90, height: 60 },
});
