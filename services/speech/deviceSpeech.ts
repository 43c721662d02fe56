import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from './Speech';

/** Android does not parse region tags; the voice id selects the accent. */
const LANGUAGE = 'en';
const SPEECH_RATE = 0.9;

/** Apple's novelty and screen-reader voices, such as "Bubbles" and "Eddy". */
const ROBOTIC_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

export function createDeviceSpeech(): Speech {
  let resolveActiveSpeech: (() => void) | null = null;

  function stop(): void {
    // The engine sends no event for an utterance that it has not started.
    resolveActiveSpeech?.();
    resolveActiveSpeech = null;
    ExpoSpeech.stop().catch(() => null);
  }

  function speak(text: string, voiceId: string): Promise<void> {
    stop();
    return new Promise((resolve) => {
      resolveActiveSpeech = resolve;

      // For an id that has left the list, iOS sends no event and Android uses its default voice,
      // which may send the text over the network.
      void listLocalVoices().then((voices) => {
        const isInterrupted = resolveActiveSpeech !== resolve;
        if (isInterrupted || !voices.some(({ identifier }) => identifier === voiceId)) {
          resolve();
          return;
        }
        ExpoSpeech.speak(text, {
          voice: voiceId,
          language: LANGUAGE,
          rate: SPEECH_RATE,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: () => resolve(),
        });
      });
    });
  }

  return { findVoiceId, speak, stop };
}

async function findVoiceId(): Promise<string | null> {
  const voices = await listLocalVoices();
  const [bestVoice] = voices.sort((first, second) => getVoiceScore(second) - getVoiceScore(first));
  return bestVoice?.identifier ?? null;
}

/** iOS synthesises every voice on the device. On Android only the id's suffix marks a local voice. */
async function listLocalVoices(): Promise<ExpoSpeech.Voice[]> {
  const voices = await ExpoSpeech.getAvailableVoicesAsync().catch(() => []);
  return voices.filter(
    ({ identifier, language }) =>
      language.split('-')[0] === LANGUAGE &&
      (Platform.OS === 'ios' || identifier.endsWith('-local')),
  );
}

/** Each criterion outweighs all later ones together. */
function getVoiceScore({ identifier, language, quality }: ExpoSpeech.Voice): number {
  const criteria = [
    !ROBOTIC_VOICE_PATTERN.test(identifier),
    language === new Intl.DateTimeFormat().resolvedOptions().locale,
    language === 'en-US' || language === 'en-GB',
    quality === ExpoSpeech.VoiceQuality.Enhanced,
  ];
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 0);
}
