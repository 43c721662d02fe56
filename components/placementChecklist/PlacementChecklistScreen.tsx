import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlacementCard } from './PlacementCard';
import { useEditHunt } from '../../hooks/useEditHunt';
import { usePrintHunt } from '../../hooks/usePrintHunt';
import type { Egg, Hunt } from '../../lib/hunt';
import { updateEgg } from '../../lib/huntEdits';
import { findHunterForEgg } from '../../lib/hunters';
import { countFoundEggs } from '../../lib/huntProgress';
import { formatCount } from '../../lib/text';
import { layout, spacing } from '../../theme';
import { PlayHuntButton } from '../hunt/PlayHuntButton';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';

function getProgress(hunt: Hunt) {
  if (hunt.startedAt === null) {
    const completedCount = hunt.eggs.filter((egg) => egg.isPlaced).length;
    return {
      title: 'Hide the eggs',
      subtitle: 'Tick each one off as you go.',
      completedCount,
      stateLabel: 'hidden',
    };
  }
  const completedCount = countFoundEggs(hunt);
  const hiddenCount = hunt.eggs.length - completedCount;
  const subtitle =
    hiddenCount === 0
      ? 'Every egg has been found.'
      : `${formatCount(hiddenCount, 'egg')} still hidden.`;
  return { title: 'Hiding list', subtitle, completedCount, stateLabel: 'found' };
}

export function PlacementChecklistScreen({ hunt }: HuntScreenProps) {
  const editHunt = useEditHunt(hunt.id);
  const { isPrinting, printHunt } = usePrintHunt();
  const { title, subtitle, completedCount, stateLabel } = getProgress(hunt);

  const togglePlaced = useCallback(
    (egg: Egg) => editHunt((current) => updateEgg(current, egg.id, { isPlaced: !egg.isPlaced })),
    [editHunt],
  );

  return (
    <Screen header={<Header />}>
      <FlatList
        data={hunt.eggs}
        keyExtractor={(egg) => egg.id}
        renderItem={({ item }) => (
          <PlacementCard
            egg={item}
            hunter={findHunterForEgg(hunt.hunters, item.position)}
            isHuntStarted={hunt.startedAt !== null}
            onToggle={togglePlaced}
          />
        )}
        windowSize={5}
        ListHeaderComponent={
          <View style={styles.heading}>
            <ScreenTitle title={title} subtitle={subtitle} />
            <View style={layout.wrappingRow}>
              <ProgressBar
                label={`Eggs ${stateLabel}`}
                value={completedCount}
                maxValue={hunt.eggs.length}
                style={layout.fill}
              />
              <AppText variant="label" color="textTertiary">
                {completedCount} of {hunt.eggs.length} {stateLabel}
              </AppText>
            </View>
          </View>
        }
        contentContainerStyle={[layout.content, styles.list]}
      />
      <BottomBar>
        <Button
          variant="secondary"
          label="Print"
          icon="print-outline"
          isBusy={isPrinting}
          isDisabled={hunt.status === 'draft'}
          onPress={() => void printHunt(hunt)}
          style={layout.fill}
        />
        <PlayHuntButton hunt={hunt} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  list: { gap: 10, paddingBottom: spacing.lg },
});
