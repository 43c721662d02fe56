import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export interface Sound {
  play(): void;
  playFromStart(): void;
  pause(): void;
  setVolume(volume: number): void;
  dispose(): void;
}

/** Every field is explicit, because a call resets the omitted ones to platform defaults. */
export function configureAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
    shouldRouteThroughEarpiece: false,
  });
}

export function createSound(source: number, { loop }: { loop: boolean }): Sound {
  // A pause would otherwise deactivate the iOS audio session, which cuts off speech.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.loop = loop;

  function play() {
    try {
      player.play();
    } catch (error) {
      // iOS throws when the audio session is unavailable, such as during a call.
      console.warn('Audio playback failed.', error);
    }
  }

  return {
    play,
    playFromStart() {
      player.seekTo(0).then(play, console.warn);
    },
    pause: () => player.pause(),
    setVolume(volume) {
      player.volume = volume;
    },
    dispose() {
      player.pause();
      player.remove();
      player.release();
    },
  };
}
