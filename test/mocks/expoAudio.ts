import AppState from './appState';

/** Every player created since the start of the test. */
export const players = [];

export const setAudioModeAsync = jest.fn(async () => {});

// Native code pauses on background and resumes on foreground, even after a `pause()` in between.
// This listener is registered first, so it runs before those of the app.
AppState.addEventListener('change', (state) => {
  for (const player of players.filter(({ isReleased }) => !isReleased)) {
    if (state === 'background' && player.playing) {
      Object.assign(player, { playing: false, shouldResume: true });
    } else if (state === 'active' && player.shouldResume) {
      Object.assign(player, { playing: true, shouldResume: false });
    }
  }
});

/** While `isAvailable` is false `play()` throws, as it does on iOS during a call. */
export const audioSession = { isAvailable: true };

export function createAudioPlayer(source) {
  function assertNotReleased() {
    if (player.isReleased) throw new Error('The player was used after release().');
  }

  const player = {
    source,
    loop: false,
    volume: 1,
    playing: false,
    currentTime: 0,
    playCount: 0,
    shouldResume: false,
    isReleased: false,
    play() {
      assertNotReleased();
      if (!audioSession.isAvailable) throw new Error('audioSession.isAvailable is false.');
      player.playCount += 1;
      player.playing = true;
    },
    pause() {
      assertNotReleased();
      player.playing = false;
    },
    async seekTo(seconds) {
      assertNotReleased();
      player.currentTime = seconds;
    },
    remove() {},
    release() {
      player.isReleased = true;
    },
  };
  players.push(player);
  return player;
}
