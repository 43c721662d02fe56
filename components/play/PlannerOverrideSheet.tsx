import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Egg, Hunt } from '../../lib/hunt';
import { findEgg, findLastFoundEgg } from '../../lib/huntProgress';
import { layout, spacing } from '../../theme';
import { EggAnswer } from '../hunt/EggAnswer';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Row, RowGroup } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface PlannerOverrideSheetProps {
  hunt: Hunt;
  onMarkFound: (egg: Egg) => void;
  onMarkUnfound: (egg: Egg) => void;
  onClose: () => void;
}

export function PlannerOverrideSheet({
  hunt,
  onMarkFound,
  onMarkUnfound,
  onClose,
}: PlannerOverrideSheetProps) {
  const [isAnswerShown, setIsAnswerShown] = useState(false);
  const currentEgg = findEgg(hunt, hunt.currentEggId);
  const lastFoundEgg = findLastFoundEgg(hunt);

  return (
    <Sheet title="Grown-up help" onClose={onClose}>
      <RowGroup>
        {currentEgg && isAnswerShown && (
          <View style={[layout.row, styles.answer]}>
            <EggAnswer egg={currentEgg} />
          </View>
        )}
        {currentEgg && !isAnswerShown && (
          <Row
            title={`Show where egg ${currentEgg.position} is`}
            subtitle="Turn the screen away first"
            leading={<IconTile icon="eye" tone="customClue" />}
            trailing={null}
            onPress={() => setIsAnswerShown(true)}
          />
        )}
        {currentEgg && (
          <Row
            title="Count it as found"
            subtitle={currentEgg.pin === null ? 'For an egg that has gone astray' : 'No PIN needed'}
            leading={<IconTile icon="checkmark" tone="accent" />}
            trailing={null}
            onPress={() => onMarkFound(currentEgg)}
          />
        )}
        {lastFoundEgg && (
          <Row
            title={`Put back egg ${lastFoundEgg.position}`}
            subtitle="The last one found"
            leading={<IconTile icon="arrow-undo" tone="premium" />}
            trailing={null}
            onPress={() => onMarkUnfound(lastFoundEgg)}
          />
        )}
      </RowGroup>
      <Button label="Back to the hunt" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answer: { padding: spacing.md },
});
