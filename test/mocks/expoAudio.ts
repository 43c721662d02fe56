/** Every player created since the start of the test. */
export const players = [];

export const setAudioModeAsync = jest.fn(async () => {});

export function createAudioPlayer(source) {
  function assertNotReleased() {
    if (player.isReleased) throw new Error('The player was used after release().');
  }

  const player = {
    source,
    loop: false,
    volume: 1,
    playing: false,
    isReleased: false,
    play() {
      assertNotReleased();
      player.playing = true;
    },
    pause() {
      assertNotReleased();
      player.playing = false;
    },
    seekTo: async () => assertNotReleased(),
    remove() {},
    release() {
      player.isReleased = true;
    },
  };
  players.push(player);
  return player;
}
