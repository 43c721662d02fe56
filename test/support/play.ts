import { advanceTime, launchApp, screen, tap } from './app';
import { buildHunt } from './builders';
import { createFakeServices } from './fakeServices';

export const FOUND_ANIMATION_MS = 2000;

export const TEXT_EGGS = [
  { text: 'First clue', hint: 'First hint' },
  { text: 'Second clue', hint: 'Second hint' },
  { text: 'Third clue' },
];

/** Services that hold one hunt, which was open in Play when the app closed. */
export function createPlayServices({ settings = {}, ...huntOptions } = {}) {
  const hunt = buildHunt({ eggs: TEXT_EGGS, foundCount: 0, ...huntOptions });
  return createFakeServices({ hunts: [hunt], settings: { activeHuntId: hunt.id, ...settings } });
}

export function launchPlay(options) {
  return launchApp(createPlayServices(options));
}

/** Presses "Found it!" and waits for the next clue. */
export async function findCurrentEgg() {
  await tap('Found it!');
  await advanceTime(FOUND_ANIMATION_MS);
}

export function getFoundFlags({ huntStore }) {
  return huntStore.getStoredHunts()[0].eggs.map((egg) => egg.found);
}

export function getTileLabels() {
  return screen
    .getAllByLabelText(/^Egg \d+, /)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
