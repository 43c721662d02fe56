import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useResolvedTheme } from '../../hooks/useStoreState';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { DEFAULT_THEME } from '../../lib/themes';
import { radius, spacing } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Picture } from '../ui/Picture';
import { SceneImage } from '../ui/SceneImage';

export function HomeEmptyState() {
  const { background } = useResolvedTheme(DEFAULT_THEME);
  const { contentWidth, windowHeight } = useWindowLayout();
  const height = Math.min(contentWidth, windowHeight * 0.44);
  return (
    <EmptyState
      illustration={
        <View style={[styles.scene, { height }]}>
          <SceneImage background={background} focusPercent={70} />
          <Picture
            source={ILLUSTRATIONS.rabbitSitting}
            contentFit="contain"
            style={styles.rabbit}
          />
        </View>
      }
      title="No hunts yet"
      message="Pick the hiding spots, and we bring the riddles. Then hand over the phone."
    />
  );
}

const styles = StyleSheet.create({
  scene: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginBottom: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
  },
  rabbit: { height: '56%' },
});
