import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Egg, Hunter } from '../../lib/hunt';
import { layout } from '../../theme';
import { EggAnswer } from '../hunt/EggAnswer';
import { EggNumber } from '../hunt/EggNumber';
import { Badge } from '../ui/Badge';
import { TouchableCard } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';

interface PlacementCardProps {
  egg: Egg;
  hunter: Hunter | undefined;
  isHuntStarted: boolean;
  onToggle: (egg: Egg) => void;
}

export const PlacementCard = memo(function PlacementCard({
  egg,
  hunter,
  isHuntStarted,
  onToggle,
}: PlacementCardProps) {
  const foundBadge = egg.found ? (
    <Badge label="Found" tone="accent" icon="checkmark" />
  ) : (
    <Badge label="Still hidden" tone="premium" />
  );
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={egg.isPlaced}
      onPress={() => onToggle(egg)}
      style={[layout.row, styles.card]}
    >
      <EggNumber position={egg.position} />
      <EggAnswer
        egg={egg}
        hunter={hunter}
        badges={
          <>
            {egg.pin !== null && <Badge label={`PIN ${egg.pin}`} tone="highlight" />}
            {isHuntStarted && foundBadge}
          </>
        }
      />
      <CheckMark isChecked={egg.isPlaced} />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: 10 },
});
