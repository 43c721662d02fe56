import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In viewport heights, as `FlatList` counts them. */
const IDLE_WINDOW_SIZE = 3;
const LONG_DRAG_WINDOW_SIZE = 41;
const LONG_DRAG_INDEX_DISTANCE = 5;

/** A dragged card unmounts when its origin leaves the list's window, so a long drag widens it. */
export function useDragWindowSize() {
  const [windowSize, setWindowSize] = useState(IDLE_WINDOW_SIZE);
  const startIndex = useSharedValue(0);

  function onDragStart({ index }: { index: number }) {
    'worklet';
    startIndex.set(index);
  }

  function onIndexChange({ index }: { index: number }) {
    'worklet';
    if (Math.abs(index - startIndex.get()) < LONG_DRAG_INDEX_DISTANCE) return;
    scheduleOnRN(setWindowSize, LONG_DRAG_WINDOW_SIZE);
  }

  const resetWindowSize = useCallback(() => setWindowSize(IDLE_WINDOW_SIZE), []);
  return { windowSize, onDragStart, onIndexChange, resetWindowSize };
}
