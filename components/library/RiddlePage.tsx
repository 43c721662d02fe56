import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddRiddleCard } from './AddRiddleCard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEditHunt } from '../../hooks/useEditHunt';
import type { Hunt } from '../../lib/hunt';
import { addRiddleEgg } from '../../lib/huntEdits';
import type { LibraryRiddle } from '../../lib/library';
import { getHuntRoutes } from '../../lib/routes';
import { playSelectionHaptic } from '../../services/haptics';
import { layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { RowText } from '../ui/Row';
import { Screen, ScreenScrollView } from '../ui/Screen';

interface RiddlePageProps {
  hunt: Hunt;
  riddles: LibraryRiddle[];
  picture: ReactNode;
  category: string;
  title: string;
  description: string;
}

/** A group of riddles, each of which adds an egg. The page stays open for the next. */
export function RiddlePage({
  hunt,
  riddles,
  picture,
  category,
  title,
  description,
}: RiddlePageProps) {
  const editHunt = useEditHunt(hunt.id);
  const [initialEggCount] = useState(hunt.eggs.length);
  const addedMessage = hunt.eggs.length > initialEggCount ? `Egg ${hunt.eggs.length} added` : null;
  useAnnouncement(addedMessage);

  const addRiddle = useCallback(
    (riddle: LibraryRiddle) => {
      playSelectionHaptic();
      editHunt((current, context) => addRiddleEgg(current, riddle, context));
    },
    [editHunt],
  );

  return (
    <Screen header={<Header />}>
      <ScreenScrollView>
        <View style={[layout.row, styles.heading]}>
          {picture}
          <View style={styles.headingText}>
            <AppText variant="label" color="textTertiary">
              {category}
            </AppText>
            <AppText role="heading" variant="screenTitle">
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </View>
        </View>
        <View style={styles.riddles}>
          {riddles.map((riddle) => (
            <AddRiddleCard
              key={riddle.id}
              riddle={riddle}
              eggCount={hunt.eggs.filter((egg) => egg.libraryRiddleId === riddle.id).length}
              onAdd={addRiddle}
            />
          ))}
        </View>
      </ScreenScrollView>
      {addedMessage !== null && (
        <BottomBar>
          <RowText title={addedMessage} subtitle="Add more, or go back to the hunt." />
          <Button
            label="Done"
            onPress={() => router.dismissTo(getHuntRoutes(hunt.id).editor)}
            style={styles.doneButton}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg },
  headingText: { flex: 1, gap: 2 },
  riddles: { gap: 10 },
  doneButton: { paddingHorizontal: spacing.xxl },
});
