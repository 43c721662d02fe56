import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { Background } from '../../lib/themes';
import { colors, radius, shadows, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Picture } from '../ui/Picture';
import { SceneImage } from '../ui/SceneImage';

/** A miniature of Play. */
export function ThemePreview({ background }: { background: Background }) {
  const { contentWidth } = useWindowLayout();
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of ${background.name}`}
      style={[styles.preview, { height: contentWidth * 0.64 }]}
    >
      <SceneImage background={background} focusPercent={62} />
      <View style={styles.badge}>
        <Badge label="Preview" tone="plain" />
      </View>
      <View style={styles.clue}>
        <Picture source={ILLUSTRATIONS.rabbitPeeking} style={styles.rabbit} />
        <View style={styles.card}>
          <AppText variant="playBody" color="playText" allowFontScaling={false}>
            Your clue goes here
          </AppText>
        </View>
      </View>
      <View style={styles.button}>
        <AppText variant="playButton" color="playText" allowFontScaling={false}>
          Found it!
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radius.sheet,
  },
  badge: { position: 'absolute', top: 10, left: 10 },
  clue: { alignItems: 'center' },
  rabbit: { zIndex: 1, width: 56, height: 55, marginBottom: -6 },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: shadows.high,
  },
  button: {
    paddingHorizontal: spacing.xl,
    paddingVertical: 6,
    backgroundColor: colors.playAction,
    borderRadius: radius.pill,
    boxShadow: `0 3px 0 ${colors.playActionShadow}`,
  },
});
