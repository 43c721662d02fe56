import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EggTile, TILE_SIZE, type EggTileState } from './EggTile';
import { useEditHunt } from '../../hooks/useEditHunt';
import type { Egg, Hunt } from '../../lib/hunt';
import { getEggColor } from '../../lib/hunters';
import { selectEgg } from '../../lib/huntProgress';
import { layout } from '../../theme';

interface EggStripProps {
  hunt: Hunt;
  shownEgg: Egg;
}

export function EggStrip({ hunt, shownEgg }: EggStripProps) {
  const editHunt = useEditHunt(hunt.id);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Egg>>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const shownIndex = shownEgg.position - 1;

  useEffect(() => {
    if (stripWidth === 0) return;
    const offset = Math.max(0, (shownIndex + 0.5) * TILE_SIZE - stripWidth / 2);
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [shownIndex, stripWidth, isMotionReduced]);

  const openEgg = useCallback(
    (eggId: string) => editHunt((current) => selectEgg(current, eggId)),
    [editHunt],
  );

  function getTileState(egg: Egg): EggTileState {
    if (egg.found) return 'found';
    if (egg.id === hunt.currentEggId && (hunt.sequential || egg === shownEgg)) return 'current';
    return hunt.sequential ? 'locked' : 'open';
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      tabIndex={0}
      data={hunt.eggs}
      keyExtractor={(egg) => egg.id}
      renderItem={({ item }) => (
        <EggTile
          eggId={item.id}
          position={item.position}
          color={getEggColor(hunt.hunters, item.position)}
          state={getTileState(item)}
          onOpen={openEgg}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: TILE_SIZE, offset: index * TILE_SIZE })}
      onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={layout.fill}
      contentContainerStyle={styles.tiles}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, justifyContent: 'center' },
});
