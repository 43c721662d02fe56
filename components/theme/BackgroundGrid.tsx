import { StyleSheet, View } from 'react-native';

import { THEME_FILES } from '../../assets/themeFiles';
import { useIsPremium } from '../../hooks/useStoreState';
import { useGridLayout } from '../../hooks/useWindowLayout';
import { joinParts } from '../../lib/text';
import { BACKGROUNDS, isAssetLocked, type Background } from '../../lib/themes';
import { spacing } from '../../theme';
import { Badge } from '../ui/Badge';
import { PictureTile } from '../ui/PictureTile';
import { Section } from '../ui/Section';

const MIN_TILE_WIDTH = 76;

interface BackgroundGridProps {
  currentBackground: Background;
  selectedBackground: Background;
  onSelect: (background: Background) => void;
}

export function BackgroundGrid({
  currentBackground,
  selectedBackground,
  onSelect,
}: BackgroundGridProps) {
  const isPremium = useIsPremium();
  const { tileWidth } = useGridLayout(MIN_TILE_WIDTH, spacing.md);

  function renderTile(background: Background) {
    const isLocked = isAssetLocked(background, isPremium);
    const isSelected = background === selectedBackground;
    const isCurrent = background === currentBackground;
    return (
      <PictureTile
        key={background.id}
        role="radio"
        aria-checked={isSelected}
        aria-label={joinParts([background.name, isLocked && 'locked', isCurrent && 'in use'])}
        source={THEME_FILES[background.thumbnailFile]}
        name={background.name}
        width={tileWidth}
        isSelected={isSelected}
        marks={[isLocked ? 'locked' : isSelected && 'checked']}
        badge={isCurrent && <Badge label="In use" tone="plain" />}
        onPress={() => onSelect(background)}
      />
    );
  }

  return (
    <Section label="Background">
      <View role="radiogroup" aria-label="Background" style={styles.grid}>
        {BACKGROUNDS.map(renderTile)}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingTop: spacing.xs },
});
