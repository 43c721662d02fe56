import { useCallback, useEffect, useState } from 'react';

import { useServices } from './AppProvider';
import { useAppStateListener } from './useAppState';

export function useSpeech() {
  const { speech } = useServices();
  const [voiceId, setVoiceId] = useState<string | null>(null);
  // A token per call keeps the end of an interrupted utterance from clearing its successor.
  const [utterance, setUtterance] = useState<symbol | null>(null);

  useEffect(() => {
    void speech.findVoiceId().then(setVoiceId);
  }, [speech]);

  const stopSpeaking = useCallback(() => {
    speech.stop();
    setUtterance(null);
  }, [speech]);

  useAppStateListener((state) => {
    if (state === 'background') stopSpeaking();
  });

  async function speakText(text: string) {
    if (voiceId === null) return;
    const token = Symbol();
    setUtterance(token);
    await speech.speak(text, voiceId);
    setUtterance((current) => (current === token ? null : current));
  }

  return { hasVoice: voiceId !== null, isSpeaking: utterance !== null, speakText, stopSpeaking };
}

export type SpeechControls = ReturnType<typeof useSpeech>;
