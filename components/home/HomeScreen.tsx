import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { HomeEmptyState } from './HomeEmptyState';
import { HomeHeader } from './HomeHeader';
import { HuntListItem } from './HuntListItem';
import { NewHuntSheet } from './NewHuntSheet';
import { UnreadableHuntsNotice } from './UnreadableHuntsNotice';
import { useOpenPlannerRoute } from '../../hooks/useOpenPlannerRoute';
import { useGateStore, useHuntsStore } from '../../hooks/useStoreState';
import type { Hunt } from '../../lib/hunt';
import { sortHunts } from '../../lib/huntList';
import { getHuntRoutes } from '../../lib/routes';
import { layout, spacing } from '../../theme';
import { HuntMenu } from '../hunt/HuntMenu';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';

export function HomeScreen() {
  const huntIds = useHuntsStore(
    useShallow((state) => sortHunts([...state.hunts.values()]).map((hunt) => hunt.id)),
  );
  const requirePasscode = useGateStore((state) => state.requirePasscode);
  const setUnlocked = useGateStore((state) => state.setUnlocked);
  const openPlannerRoute = useOpenPlannerRoute();
  const [menuHunt, setMenuHunt] = useState<Hunt | null>(null);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  useFocusEffect(useCallback(() => setUnlocked(false), [setUnlocked]));

  /** The name sheet counts as a planner screen, so the gate can cover it. */
  function toggleNameSheet(isOpen: boolean) {
    setUnlocked(isOpen);
    setIsNameSheetOpen(isOpen);
  }

  function openNewHunt(huntId: string) {
    setIsNameSheetOpen(false);
    openPlannerRoute(getHuntRoutes(huntId).editor);
  }

  const overlay = isNameSheetOpen ? (
    <NewHuntSheet onCreated={openNewHunt} onClose={() => toggleNameSheet(false)} />
  ) : (
    menuHunt && <HuntMenu hunt={menuHunt} onClose={() => setMenuHunt(null)} />
  );

  return (
    <Screen header={<HomeHeader />} overlay={overlay}>
      <FlatList
        data={huntIds}
        keyExtractor={(huntId) => huntId}
        renderItem={({ item }) => <HuntListItem huntId={item} onOpenMenu={setMenuHunt} />}
        initialNumToRender={6}
        windowSize={5}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {huntIds.length > 0 && <ScreenTitle title="Your hunts" />}
            <UnreadableHuntsNotice />
          </View>
        }
        ListEmptyComponent={HomeEmptyState}
        contentContainerStyle={[layout.content, styles.list]}
      />
      <BottomBar>
        <Button
          label="New hunt"
          icon="add"
          onPress={() => requirePasscode(() => toggleNameSheet(true))}
          style={layout.fill}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.md },
});
