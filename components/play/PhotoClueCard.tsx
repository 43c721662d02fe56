import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PlayIconButton } from './PlayButton';
import { PlayCard } from './PlayCard';
import { spacing } from '../../theme';
import { CluePhoto } from '../hunt/CluePhoto';

interface PhotoClueCardProps {
  fileName: string | null;
  turnLabel: ReactNode;
  hint: ReactNode;
  onExpand: () => void;
}

export function PhotoClueCard({ fileName, turnLabel, hint, onExpand }: PhotoClueCardProps) {
  return (
    <PlayCard style={styles.card}>
      {turnLabel}
      <CluePhoto fileName={fileName}>
        <PlayIconButton
          icon="expand"
          label="Make the photo bigger"
          onPress={onExpand}
          style={styles.expandButton}
        />
      </CluePhoto>
      {hint && (
        <ScrollView tabIndex={0} persistentScrollbar style={styles.hint}>
          {hint}
        </ScrollView>
      )}
    </PlayCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, padding: 10 },
  expandButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  hint: { flexGrow: 0, maxHeight: '35%' },
});
