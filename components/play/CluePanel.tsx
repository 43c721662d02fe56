import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HintBox } from './HintBox';
import { PhotoClueCard } from './PhotoClueCard';
import { PlayButton } from './PlayButton';
import { TextClueCard } from './TextClueCard';
import { TurnLabel } from './TurnLabel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SpeechControls } from '../../hooks/useSpeech';
import type { Egg, Hunt } from '../../lib/hunt';
import { findHunterForEgg, formatTurn } from '../../lib/hunters';
import { joinParts } from '../../lib/text';
import { layout, spacing } from '../../theme';

interface CluePanelProps {
  hunt: Hunt;
  egg: Egg;
  speech: SpeechControls;
  onExpandPhoto: () => void;
  onFound: () => void;
}

/** Key it by egg, so that the hint closes and speech stops when the egg changes. */
export function CluePanel({ hunt, egg, speech, onExpandPhoto, onFound }: CluePanelProps) {
  const { hasVoice, isSpeaking, speakText, stopSpeaking } = speech;
  const [isHintOpen, setIsHintOpen] = useState(false);
  const hunter = findHunterForEgg(hunt.hunters, egg.position);
  const hintLocationId = hunt.pictureHints ? egg.locationId : null;
  const canShowHint = !isHintOpen && (egg.hint !== null || hintLocationId !== null);
  const spokenText = joinParts([egg.text, isHintOpen && egg.hint], '\n\n');
  const canSpeak = hasVoice && spokenText !== '';

  useEffect(() => stopSpeaking, [stopSpeaking]);
  useAnnouncement(
    `Egg ${egg.position}. ${hunter ? `${formatTurn(hunter)}. ` : ''}${egg.text ?? ''}`,
  );

  const turnLabel = hunter && <TurnLabel hunter={hunter} />;
  const hint = isHintOpen && <HintBox text={egg.hint} locationId={hintLocationId} />;

  return (
    <View style={[layout.content, styles.panel]}>
      {egg.text === null ? (
        <PhotoClueCard
          fileName={egg.photoUri}
          turnLabel={turnLabel}
          hint={hint}
          onExpand={onExpandPhoto}
        />
      ) : (
        <TextClueCard text={egg.text} turnLabel={turnLabel} hint={hint} />
      )}
      {(canShowHint || canSpeak) && (
        <View style={styles.secondaryActions}>
          {canShowHint && (
            <PlayButton
              label="Show hint"
              icon="bulb"
              iconColor="playActionShadow"
              onPress={() => setIsHintOpen(true)}
              style={layout.fill}
            />
          )}
          {canSpeak && (
            <PlayButton
              label={isSpeaking ? 'Stop' : 'Read to me'}
              icon={isSpeaking ? 'stop-circle' : 'chatbubble-ellipses'}
              iconColor="accent"
              onPress={() => (isSpeaking ? stopSpeaking() : void speakText(spokenText))}
              style={layout.fill}
            />
          )}
        </View>
      )}
      <PlayButton isPrimary label="Found it!" onPress={onFound} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.md, paddingTop: spacing.sm },
  secondaryActions: { flexDirection: 'row', gap: spacing.sm },
});
