import { StyleSheet, View } from 'react-native';

import { getHuntCardLabel, type HuntCardProps } from './HuntCard';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useResolvedTheme } from '../../hooks/useStoreState';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { countFoundEggs } from '../../lib/huntProgress';
import { layout, sizes, spacing } from '../../theme';
import { StatusBadge } from '../hunt/StatusBadge';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EggRow } from '../ui/EggRow';
import { Picture } from '../ui/Picture';
import { ProgressBar } from '../ui/ProgressBar';
import { SceneImage } from '../ui/SceneImage';
import { Touchable } from '../ui/Touchable';

const MAX_DRAWN_EGG_COUNT = 8;
const SCENE_HEIGHT_RATIO = 0.37;

export function InProgressHuntCard({ hunt, summary, onOpen, onPlay, menuButton }: HuntCardProps) {
  const { background } = useResolvedTheme(hunt);
  const { contentWidth } = useWindowLayout();
  const sceneHeight = contentWidth * SCENE_HEIGHT_RATIO;
  const eggCount = hunt.eggs.length;
  const foundCount = countFoundEggs(hunt);
  return (
    <Card style={styles.card}>
      <Touchable aria-label={getHuntCardLabel(hunt, summary)} onPress={onOpen}>
        <View style={{ height: sceneHeight }}>
          <SceneImage background={background} focusPercent={76} />
          <Picture
            source={ILLUSTRATIONS.rabbitSitting}
            contentFit="contain"
            style={styles.rabbit}
          />
        </View>
        <View style={[layout.wrappingRow, styles.titleRow]}>
          <AppText variant="sectionTitle" style={layout.shrink}>
            {hunt.name}
          </AppText>
          <StatusBadge status={hunt.status} />
        </View>
      </Touchable>
      <View style={[layout.wrappingRow, styles.progressRow]}>
        <View style={styles.progress}>
          {eggCount <= MAX_DRAWN_EGG_COUNT ? (
            <EggRow count={eggCount} filledCount={foundCount} eggHeight={22} />
          ) : (
            <ProgressBar label="Eggs found" value={foundCount} maxValue={eggCount} />
          )}
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
        </View>
        <Button
          label="Resume"
          accessibleLabel={`Resume ${hunt.name}`}
          icon="play"
          onPress={onPlay}
          style={styles.resumeButton}
        />
      </View>
      <View style={[styles.menu, { top: sceneHeight }]}>{menuButton}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  rabbit: { position: 'absolute', right: '6%', bottom: '2%', width: '28%', height: '88%' },
  titleRow: {
    justifyContent: 'space-between',
    paddingVertical: 11,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget,
  },
  menu: { position: 'absolute', right: 0 },
  progressRow: { columnGap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  progress: { flexGrow: 100, gap: 6 },
  resumeButton: { flexGrow: 1, minHeight: sizes.touchTarget },
});
