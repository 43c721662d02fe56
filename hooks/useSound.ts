import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useIsInBackground } from './useAppState';
import { useSettingsStore } from './useStoreState';
import { THEME_FILES } from '../assets/themeFiles';
import type { Track } from '../lib/themes';
import { createSound, type Sound } from '../services/audio';

function useSoundRef(source: number | undefined, loop: boolean) {
  const soundRef = useRef<Sound | null>(null);
  useEffect(() => {
    if (source === undefined) return;
    const sound = createSound(source, { loop });
    soundRef.current = sound;
    return () => {
      soundRef.current = null;
      sound.dispose();
    };
  }, [source, loop]);
  return soundRef;
}

/** Loops `track` while the screen is focused, the app is in the foreground and sound is on. */
export function useMusic(track: Track | null, volume = 1): void {
  const source = track ? THEME_FILES[track.file] : undefined;
  const soundRef = useSoundRef(source, true);
  const isSoundOn = useSettingsStore((state) => state.settings.soundOn);
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();

  useEffect(() => {
    soundRef.current?.setVolume(volume);
  }, [soundRef, source, volume]);

  // Native code resumes playback on foreground, so each return applies the expected state again.
  useEffect(() => {
    if (isSoundOn && isFocused && !isInBackground) soundRef.current?.play();
    else soundRef.current?.pause();
  }, [soundRef, source, isSoundOn, isFocused, isInBackground]);
}

/** Loads `source` and returns a function that plays it, in the foreground with sound on. */
export function useSoundEffect(source: number): () => void {
  const soundRef = useSoundRef(source, false);
  const isSoundOn = useSettingsStore((state) => state.settings.soundOn);
  const isInBackground = useIsInBackground();
  const canPlay = isSoundOn && !isInBackground;

  useEffect(() => {
    if (!canPlay) soundRef.current?.pause();
  }, [soundRef, canPlay]);

  return () => {
    if (canPlay) soundRef.current?.playFromStart();
  };
}
