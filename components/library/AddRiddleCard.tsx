import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRiddleGroupLabel, RiddleCard } from './RiddleCard';
import { LOCATION_IMAGES } from '../../assets/locationImages';
import { findLocation, type LibraryRiddle } from '../../lib/library';
import { colors, layout, radius, sizes } from '../../theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Thumbnail } from '../ui/Thumbnail';

interface AddRiddleCardProps {
  riddle: LibraryRiddle;
  /** How many eggs of the hunt use this riddle. */
  eggCount: number;
  onAdd: (riddle: LibraryRiddle) => void;
}

export const AddRiddleCard = memo(function AddRiddleCard({
  riddle,
  eggCount,
  onAdd,
}: AddRiddleCardProps) {
  // Classic riddles share one page, so each shows its location in place of an age.
  const location = riddle.free ? findLocation(riddle.locationId) : undefined;
  const label = location?.name ?? getRiddleGroupLabel(riddle);
  const usage = eggCount > 1 ? `In this hunt ×${eggCount}` : 'In this hunt';
  return (
    <RiddleCard
      aria-label={`Add riddle: ${label}${eggCount > 0 ? `, ${usage}` : ''}. ${riddle.text} Hint: ${riddle.hint}`}
      riddle={riddle}
      label={label}
      isHighlighted={eggCount > 0}
      picture={location && <Thumbnail source={LOCATION_IMAGES[location.id]} size={44} />}
      badge={eggCount > 0 && <Badge label={usage} tone="accent" icon="checkmark" />}
      trailing={
        <View style={[layout.center, styles.addMark]}>
          <Icon name="add" size={24} color="accent" />
        </View>
      }
      onPress={() => onAdd(riddle)}
    />
  );
});

const styles = StyleSheet.create({
  addMark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
  },
});
