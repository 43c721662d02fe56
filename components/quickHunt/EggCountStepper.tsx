import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../lib/text';
import { layout, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { RowText } from '../ui/Row';

interface EggCountStepperProps {
  eggCount: number;
  maxEggCount: number;
  onChange: (eggCount: number) => void;
}

export function EggCountStepper({ eggCount, maxEggCount, onChange }: EggCountStepperProps) {
  useAnnouncement(formatCount(eggCount, 'egg'));
  return (
    <Card style={[layout.row, styles.card]}>
      <RowText title="Eggs" />
      <IconButton
        icon="remove"
        label="Fewer eggs"
        surface="surfaceMuted"
        isRepeatable
        disabled={eggCount <= 1}
        onPress={() => onChange(eggCount - 1)}
      />
      <AppText variant="sectionTitle" isCentered style={styles.count}>
        {eggCount}
      </AppText>
      <IconButton
        icon="add"
        label="More eggs"
        surface="surfaceMuted"
        isRepeatable
        disabled={eggCount >= maxEggCount}
        onPress={() => onChange(eggCount + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingLeft: spacing.lg },
  count: { minWidth: 28 },
});
