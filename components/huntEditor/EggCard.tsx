import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { usePhotoUri } from '../../hooks/usePhotoUri';
import { getEggLabel, PHOTO_MISSING_MESSAGE } from '../../lib/eggLabels';
import type { Egg } from '../../lib/hunt';
import { getHuntRoutes } from '../../lib/routes';
import { joinParts, normalizeSingleLineText } from '../../lib/text';
import { playSelectionHaptic } from '../../services/haptics';
import { layout, shadows, spacing } from '../../theme';
import { EggNumber } from '../hunt/EggNumber';
import { EggThumbnail } from '../hunt/EggThumbnail';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { TouchableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';

export const DRAG_DELAY_MS = 500;

const MOVE_UP = { name: 'moveUp', label: 'Move up' };
const MOVE_DOWN = { name: 'moveDown', label: 'Move down' };

interface EggCardProps {
  egg: Egg;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const EggCard = memo(function EggCard({ egg, isLast, onMove }: EggCardProps) {
  const startDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const { uri } = usePhotoUri(egg.photoUri);
  const index = egg.position - 1;
  const label = getEggLabel(egg);
  const photoPreview = uri === null ? PHOTO_MISSING_MESSAGE : 'Hunters see your photo.';
  const preview = egg.text === null ? photoPreview : normalizeSingleLineText(egg.text);
  const details = joinParts([label, egg.pin && 'has a PIN', egg.found && 'found', preview]);

  return (
    <View style={styles.cell}>
      <TouchableCard
        aria-label={`Egg ${egg.position}: ${details}`}
        accessibilityActions={[...(index > 0 ? [MOVE_UP] : []), ...(isLast ? [] : [MOVE_DOWN])]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(index, nativeEvent.actionName === MOVE_UP.name ? index - 1 : index + 1)
        }
        onPress={() => router.push(getHuntRoutes(egg.huntId).getEggRoute(egg.id))}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => {
          playSelectionHaptic();
          startDrag();
        }}
        isHighlighted={isDragging}
        style={[layout.row, styles.card, isDragging && styles.lifted]}
        pressedStyle={isDragging ? null : undefined}
      >
        <EggNumber position={egg.position} />
        <EggThumbnail egg={egg} />
        <View style={styles.text}>
          <View style={[layout.wrappingRow, styles.labels]}>
            <AppText variant="label" color="textTertiary" numberOfLines={1} style={layout.shrink}>
              {label}
            </AppText>
            {egg.pin !== null && <Badge label="PIN" tone="highlight" icon="keypad" />}
            {egg.found && <Badge label="Found" tone="accent" icon="checkmark" />}
          </View>
          <AppText numberOfLines={2}>{preview}</AppText>
        </View>
        <Icon name="reorder-two-outline" color="controlBorder" />
      </TouchableCard>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingBottom: 10 },
  card: { gap: 10, padding: 10, paddingRight: spacing.sm },
  lifted: { boxShadow: shadows.high },
  text: { flex: 1, gap: 2 },
  labels: { rowGap: 2 },
});
