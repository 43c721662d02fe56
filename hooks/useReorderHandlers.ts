import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

export const DROP_ANIMATION_MS = 120;
const MISSED_REORDER_TIMEOUT_MS = DROP_ANIMATION_MS + 300;

/**
 * Calls `onMove` once for each drop. react-native-reorderable-list 0.18 omits `onReorder` when a
 * card is released exactly on its new position, so that move is applied after a timeout. Include
 * `keyRevision` in the item keys: it remounts the cells that such a drop leaves translated.
 */
export function useReorderHandlers(onMove: (fromIndex: number, toIndex: number) => void) {
  const [keyRevision, setKeyRevision] = useState(0);
  const missedReorderTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDropApplied = useRef(false);

  useEffect(() => () => clearTimeout(missedReorderTimer.current), []);

  const awaitReorder = useCallback(
    (fromIndex: number, toIndex: number) => {
      isDropApplied.current = false;
      missedReorderTimer.current = setTimeout(() => {
        isDropApplied.current = true;
        onMove(fromIndex, toIndex);
        setKeyRevision((revision) => revision + 1);
      }, MISSED_REORDER_TIMEOUT_MS);
    },
    [onMove],
  );

  const onDragEnd = useCallback(
    ({ from, to }: ReorderableListReorderEvent) => {
      'worklet';
      if (from !== to) scheduleOnRN(awaitReorder, from, to);
    },
    [awaitReorder],
  );

  function onReorder({ from, to }: ReorderableListReorderEvent) {
    clearTimeout(missedReorderTimer.current);
    if (!isDropApplied.current) onMove(from, to);
  }

  return { keyRevision, onDragEnd, onReorder };
}
