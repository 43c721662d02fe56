import { useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { DRAG_DELAY_MS, EggCard } from './EggCard';
import { EmptyHunt } from './EmptyHunt';
import { HuntOverview } from './HuntOverview';
import { PasscodeSuggestion } from './PasscodeSuggestion';
import { useDragWindowSize } from '../../hooks/useDragWindowSize';
import { useEditHunt } from '../../hooks/useEditHunt';
import { DROP_ANIMATION_MS, useReorderHandlers } from '../../hooks/useReorderHandlers';
import type { Hunt } from '../../lib/hunt';
import { moveEgg } from '../../lib/huntEdits';
import { layout, spacing } from '../../theme';

/** Just after the card's long press, so that the pan never competes with swipe-back. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;
const CELL_ANIMATIONS = { opacity: 1 };

export function EggList({ hunt }: { hunt: Hunt }) {
  const editHunt = useEditHunt(hunt.id);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const { windowSize, onDragStart, onIndexChange, resetWindowSize } = useDragWindowSize();
  const eggCount = hunt.eggs.length;

  const handleMove = useCallback(
    (fromIndex: number, toIndex: number) => {
      editHunt((current) => moveEgg(current, fromIndex, toIndex));
      resetWindowSize();
      AccessibilityInfo.announceForAccessibility(`Now egg ${toIndex + 1}`);
    },
    [editHunt, resetWindowSize],
  );
  const { keyRevision, onDragEnd, onReorder } = useReorderHandlers(handleMove);

  return (
    <ReorderableList
      testID="egg-list"
      data={hunt.eggs}
      keyExtractor={(egg) => `${egg.id}:${keyRevision}`}
      renderItem={({ item }) => (
        <EggCard egg={item} isLast={item.position === eggCount} onMove={handleMove} />
      )}
      onDragStart={onDragStart}
      onIndexChange={onIndexChange}
      onDragEnd={onDragEnd}
      onReorder={onReorder}
      animationDuration={DROP_ANIMATION_MS}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      initialNumToRender={8}
      windowSize={windowSize}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<HuntOverview hunt={hunt} />}
      ListEmptyComponent={<EmptyHunt huntId={hunt.id} />}
      ListFooterComponent={PasscodeSuggestion}
      contentContainerStyle={[layout.content, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
});
