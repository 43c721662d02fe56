import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Celebration } from './Celebration';
import { CluePanel } from './CluePanel';
import { FoundEggPanel } from './FoundEggPanel';
import { PhotoViewer } from './PhotoViewer';
import { PinSheet } from './PinSheet';
import { PlannerOverrideSheet } from './PlannerOverrideSheet';
import { PlayHeader } from './PlayHeader';
import { SOUND_EFFECTS } from '../../assets/soundEffects';
import { useBackgroundTimeout } from '../../hooks/useBackgroundTimeout';
import { useEditHunt } from '../../hooks/useEditHunt';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useMusic, useSoundEffect } from '../../hooks/useSound';
import { useSpeech } from '../../hooks/useSpeech';
import { useGateStore, useResolvedTheme, useSettingsStore } from '../../hooks/useStoreState';
import type { Egg, Hunt } from '../../lib/hunt';
import { findEgg, markEggFound, markEggUnfound } from '../../lib/huntProgress';
import { playSuccessHaptic } from '../../services/haptics';
import { colors, spacing } from '../../theme';
import { OverlayHost } from '../ui/Overlay';
import { SaveFailureNotice } from '../ui/SaveFailureNotice';
import { SceneImage } from '../ui/SceneImage';

const MUSIC_VOLUME = 0.6;
const MUSIC_VOLUME_DURING_SPEECH = 0.12;

type PlayOverlay = 'pin' | 'photo' | 'plannerOverride';

export function PlayScreen({ hunt }: { hunt: Hunt }) {
  const editHunt = useEditHunt(hunt.id);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const requirePasscode = useGateStore((state) => state.requirePasscode);
  const requireAdult = useGateStore((state) => state.requireAdult);
  const insets = useSafeAreaInsets();
  const { background, track } = useResolvedTheme(hunt);
  const speech = useSpeech();
  const playChime = useSoundEffect(SOUND_EFFECTS.foundChime);
  const [overlay, setOverlay] = useState<PlayOverlay | null>(null);
  const [justFoundEggId, setJustFoundEggId] = useState<string | null>(null);

  const currentEgg = findEgg(hunt, hunt.currentEggId);
  const justFoundEgg = findEgg(hunt, justFoundEggId);
  const shownEgg = justFoundEgg ?? currentEgg;
  const closeOverlay = () => setOverlay(null);
  const requestExit = () => requirePasscode(() => void updateSettings({ activeHuntId: null }));
  const requestOverride = () => requireAdult(() => setOverlay('plannerOverride'));

  useMusic(track, speech.isSpeaking ? MUSIC_VOLUME_DURING_SPEECH : MUSIC_VOLUME);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useHardwareBack(requestExit);
  usePreventRemove(true, requestExit);
  useBackgroundTimeout(closeOverlay);

  function markFound(egg: Egg) {
    editHunt((current, { now }) => markEggFound(current, egg.id, now));
    setJustFoundEggId(egg.id);
    closeOverlay();
    playSuccessHaptic();
    playChime();
  }

  function markUnfound(egg: Egg) {
    editHunt((current) => markEggUnfound(current, egg.id));
    setJustFoundEggId(null);
    closeOverlay();
  }

  function renderOverlay() {
    if (overlay === 'plannerOverride') {
      return (
        <PlannerOverrideSheet
          hunt={hunt}
          onMarkFound={markFound}
          onMarkUnfound={markUnfound}
          onClose={closeOverlay}
        />
      );
    }
    if (!currentEgg || overlay === null) return null;
    return overlay === 'pin' ? (
      <PinSheet egg={currentEgg} onPass={() => markFound(currentEgg)} onClose={closeOverlay} />
    ) : (
      <PhotoViewer fileName={currentEgg.photoUri} onClose={closeOverlay} />
    );
  }

  function renderPanel() {
    if (justFoundEgg) {
      return (
        <FoundEggPanel
          hunt={hunt}
          egg={justFoundEgg}
          onUndo={() => markUnfound(justFoundEgg)}
          onEnd={() => setJustFoundEggId(null)}
        />
      );
    }
    if (!currentEgg) {
      return <Celebration hunt={hunt} onExit={requestExit} onRequestOverride={requestOverride} />;
    }
    return (
      <CluePanel
        key={currentEgg.id}
        hunt={hunt}
        egg={currentEgg}
        speech={speech}
        onExpandPhoto={() => setOverlay('photo')}
        onFound={() => (currentEgg.pin === null ? markFound(currentEgg) : setOverlay('pin'))}
      />
    );
  }

  return (
    <OverlayHost overlay={renderOverlay()}>
      <StatusBar style={background.statusBarStyle} />
      <View
        style={[
          styles.screen,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <SceneImage background={background} />
        {shownEgg && (
          <PlayHeader
            hunt={hunt}
            shownEgg={shownEgg}
            onExit={requestExit}
            onRequestOverride={requestOverride}
          />
        )}
        <SaveFailureNotice />
        {renderPanel()}
      </View>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.portraitSurface },
});
