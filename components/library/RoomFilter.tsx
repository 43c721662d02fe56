import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ROOM_NAMES, ROOMS, type Room } from '../../lib/library';
import { spacing } from '../../theme';
import { Chip } from '../ui/Chip';

interface RoomFilterProps {
  selectedRoom: Room | null;
  onSelect: (room: Room | null) => void;
}

export const RoomFilter = memo(function RoomFilter({ selectedRoom, onSelect }: RoomFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Room"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...ROOMS].map((room) => (
        <Chip
          key={room ?? 'all'}
          role="radio"
          label={room ? ROOM_NAMES[room] : 'All'}
          isSelected={room === selectedRoom}
          onPress={() => onSelect(room)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
