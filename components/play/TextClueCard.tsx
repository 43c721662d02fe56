import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PlayCard } from './PlayCard';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getClueFontSize } from '../../lib/clueFontSize';
import { spacing, textStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { Picture } from '../ui/Picture';

/** The size on a tablet, and the limit of system text scaling on a phone. */
const LARGEST_FONT_SIZE = 38;
const LINE_HEIGHT_RATIO = textStyles.clue.lineHeight / textStyles.clue.fontSize;

interface TextClueCardProps {
  text: string;
  turnLabel: ReactNode;
  hint: ReactNode;
}

export function TextClueCard({ text, turnLabel, hint }: TextClueCardProps) {
  const { contentWidth, isCompact, isNarrow, isWide } = useWindowLayout();
  const scrollRef = useRef<ScrollView>(null);
  const padding = isCompact ? spacing.md : spacing.lg;
  const maxFontSize = isWide ? LARGEST_FONT_SIZE : textStyles.clue.fontSize;
  const fontSize = getClueFontSize(text, contentWidth - 2 * padding, maxFontSize);
  const [hintOffset, setHintOffset] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  // Either measurement can arrive first, and a scroll is limited to the measured content.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: Math.max(0, hintOffset - spacing.md) });
    scrollRef.current?.flashScrollIndicators();
  }, [hintOffset, contentHeight]);

  return (
    <View style={styles.area}>
      <View style={styles.topSpace} />
      {!isCompact && !isNarrow && (
        <Picture source={ILLUSTRATIONS.rabbitPeeking} style={styles.rabbit} />
      )}
      <PlayCard style={styles.card}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          persistentScrollbar
          alwaysBounceVertical={false}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={styles.scroller}
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal: padding, paddingVertical: padding - spacing.xs },
          ]}
        >
          {turnLabel}
          <AppText
            variant="clue"
            color="playText"
            isCentered
            maxFontSizeMultiplier={LARGEST_FONT_SIZE / fontSize}
            style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
          >
            {text}
          </AppText>
          {hint && (
            <View onLayout={(event) => setHintOffset(event.nativeEvent.layout.y)}>{hint}</View>
          )}
        </ScrollView>
      </PlayCard>
      <View style={styles.bottomSpace} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  topSpace: { flex: 1 },
  bottomSpace: { flex: 4 },
  rabbit: { zIndex: 1, alignSelf: 'center', width: 106, height: 104, marginBottom: -11 },
  // The padding keeps scrolled text clear of the rabbit's paws.
  card: { flexShrink: 1, paddingVertical: spacing.md },
  scroller: { flexGrow: 0 },
  content: { gap: spacing.md },
});
