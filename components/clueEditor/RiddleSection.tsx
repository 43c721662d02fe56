import { StyleSheet, View } from 'react-native';

import { getEggLabel } from '../../lib/eggLabels';
import type { Egg } from '../../lib/hunt';
import { findLocation } from '../../lib/library';
import { layout, spacing } from '../../theme';
import { EggThumbnail } from '../hunt/EggThumbnail';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row, RowGroup, RowText } from '../ui/Row';

interface RiddleSectionProps {
  egg: Egg;
  text: string | null;
  onSwitch: () => void;
}

export function RiddleSection({ egg, text, onSwitch }: RiddleSectionProps) {
  return (
    <RowGroup>
      <View style={styles.riddle}>
        <View style={layout.row}>
          <EggThumbnail egg={egg} />
          <RowText
            title={getEggLabel(egg)}
            subtitle={findLocation(egg.locationId)?.placementInstruction}
          />
        </View>
        <AppText variant="playBody" color="playText">
          {text}
        </AppText>
      </View>
      <Row
        title="Change riddle"
        titleColor="accent"
        leading={<Icon name="shuffle" color="accent" />}
        onPress={onSwitch}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  riddle: { gap: spacing.md, padding: spacing.md },
});
