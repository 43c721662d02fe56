import { players } from '../mocks/expoAudio';

// These functions require assets/themeFiles and assets/soundEffects to be mocked with namedAssets.

export function findPlayer(source) {
  return players.findLast((player) => player.source === source);
}

export function getPlayingSources() {
  return players.filter((player) => player.playing).map((player) => player.source);
}

export function getPlayingTracks() {
  return getPlayingSources().filter((source) => source.startsWith('audio/'));
}
