import { router } from 'expo-router';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCustomClueQuota } from '../../hooks/useCustomClueQuota';
import { ROOM_NAMES, type Room } from '../../lib/library';
import { getHuntRoutes, routes } from '../../lib/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RabbitPortrait } from '../ui/RabbitPortrait';

interface NoSearchResultsProps {
  huntId: string;
  room: Room | null;
}

export function NoSearchResults({ huntId, room }: NoSearchResultsProps) {
  const { canAddClue } = useCustomClueQuota();
  const title = room ? `No match in ${ROOM_NAMES[room]}` : 'No spot by that name';
  useAnnouncement(title);
  // The wrapper keeps the state at the top of the list, clear of the keyboard.
  return (
    <View>
      <EmptyState
        isNested
        illustration={<RabbitPortrait mood="puzzled" size={96} />}
        title={title}
        message="You can still hide an egg there."
      >
        <Button
          label="Write your own clue"
          icon="create-outline"
          onPress={() => router.navigate(canAddClue ? getHuntRoutes(huntId).write : routes.premium)}
        />
      </EmptyState>
    </View>
  );
}
