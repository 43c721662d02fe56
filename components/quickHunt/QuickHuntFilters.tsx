import { View } from 'react-native';

import {
  AGE_RANGES,
  formatAgeRange,
  ROOM_NAMES,
  ROOMS,
  type AgeRange,
  type Room,
} from '../../lib/library';
import { layout } from '../../theme';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';

interface QuickHuntFiltersProps {
  ageRange: AgeRange;
  rooms: Room[];
  onSelectAgeRange: (ageRange: AgeRange) => void;
  onToggleRoom: (room: Room) => void;
}

export function QuickHuntFilters({
  ageRange,
  rooms,
  onSelectAgeRange,
  onToggleRoom,
}: QuickHuntFiltersProps) {
  return (
    <>
      <Section label="Youngest hunter">
        <View role="radiogroup" aria-label="Youngest hunter" style={layout.wrappingRow}>
          {AGE_RANGES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={formatAgeRange(option)}
              isSelected={option === ageRange}
              onPress={() => onSelectAgeRange(option)}
            />
          ))}
        </View>
      </Section>
      <Section label="Where">
        <View style={layout.wrappingRow}>
          {ROOMS.map((room) => (
            <Chip
              key={room}
              role="checkbox"
              label={ROOM_NAMES[room]}
              isSelected={rooms.includes(room)}
              onPress={() => onToggleRoom(room)}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
