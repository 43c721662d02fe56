import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getHuntRoutes } from '../../lib/routes';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Picture } from '../ui/Picture';

export function EmptyHunt({ huntId }: { huntId: string }) {
  const { isCompact } = useWindowLayout();
  return (
    <View style={!isCompact && styles.padded}>
      <EmptyState
        isNested
        illustration={!isCompact && <Picture source={ILLUSTRATIONS.eggTrio} style={styles.eggs} />}
        title="Let’s hide some eggs"
        message="Add them one by one, or let us pick the spots and riddles for you."
      >
        <Button
          label="Quick hunt"
          icon="sparkles"
          onPress={() => router.push(getHuntRoutes(huntId).quickHunt)}
          style={styles.button}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingVertical: spacing.xl },
  eggs: { width: 150, height: 100 },
  button: { paddingHorizontal: spacing.xxl },
});
