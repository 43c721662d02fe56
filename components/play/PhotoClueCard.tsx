import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PlayCard } from './PlayCard';
import { PlayIconButton } from './PlayIconButtons';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout, spacing } from '../../theme';
import { CluePhoto } from '../hunt/CluePhoto';

const CARD_PADDING = 10;
const PORTRAIT_ASPECT_RATIO = 3 / 4;

interface PhotoClueCardProps {
  fileName: string | null;
  turnLabel: ReactNode;
  hint: ReactNode;
  onExpand: () => void;
}

export function PhotoClueCard({ fileName, turnLabel, hint, onExpand }: PhotoClueCardProps) {
  const { contentWidth } = useWindowLayout();
  const [aspectRatio, setAspectRatio] = useState(PORTRAIT_ASPECT_RATIO);
  const photoHeight = (contentWidth - 2 * CARD_PADDING) / aspectRatio;
  return (
    <View style={styles.area}>
      <PlayCard style={[layout.shrink, styles.card]}>
        {turnLabel}
        <View style={[layout.shrink, { height: photoHeight }]}>
          <CluePhoto
            fileName={fileName}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          >
            <PlayIconButton
              icon="expand"
              label="Make the photo bigger"
              onPress={onExpand}
              style={styles.expandButton}
            />
          </CluePhoto>
        </View>
        {hint && (
          <ScrollView tabIndex={0} persistentScrollbar style={styles.hint}>
            {hint}
          </ScrollView>
        )}
      </PlayCard>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center' },
  card: { gap: spacing.sm, padding: CARD_PADDING },
  expandButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  hint: { flexGrow: 0, flexShrink: 0, maxHeight: 104 },
});
