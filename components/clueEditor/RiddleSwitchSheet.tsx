import { useIsFocused } from 'expo-router';

import { openPremium } from '../../hooks/navigation';
import { useIsPremium } from '../../hooks/useStoreState';
import { getLocationRiddles, isRiddleAvailable, type LibraryRiddle } from '../../lib/library';
import { getRiddleGroupLabel, RiddleCard } from '../library/RiddleCard';
import { PremiumBadge } from '../ui/Badge';
import { CheckMark } from '../ui/CheckMark';
import { Row, RowGroup } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface RiddleSwitchSheetProps {
  locationId: string;
  selectedRiddleId: string | null;
  onSelect: (riddle: LibraryRiddle) => void;
  onClose: () => void;
}

export function RiddleSwitchSheet({
  locationId,
  selectedRiddleId,
  onSelect,
  onClose,
}: RiddleSwitchSheetProps) {
  const isPremium = useIsPremium();
  // An open sheet consumes Android's back button, so it unmounts while Premium covers it.
  if (!useIsFocused()) return null;

  const riddles = getLocationRiddles(locationId);
  const availableRiddles = riddles.filter((riddle) => isRiddleAvailable(riddle, isPremium));
  const lockedRiddles = riddles.filter((riddle) => !availableRiddles.includes(riddle));

  return (
    <Sheet title="Change riddle" onClose={onClose}>
      {availableRiddles.map((riddle) => (
        <RiddleCard
          key={riddle.id}
          role="radio"
          aria-checked={riddle.id === selectedRiddleId}
          riddle={riddle}
          label={getRiddleGroupLabel(riddle)}
          isHighlighted={riddle.id === selectedRiddleId}
          trailing={<CheckMark isChecked={riddle.id === selectedRiddleId} />}
          onPress={() => onSelect(riddle)}
        />
      ))}
      {lockedRiddles.length > 0 && (
        <RowGroup>
          {lockedRiddles.map((riddle) => (
            <Row
              key={riddle.id}
              title={getRiddleGroupLabel(riddle)}
              trailing={<PremiumBadge />}
              onPress={openPremium}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
