import { randomUUID } from 'node:crypto';

import {
  addPhotoEgg,
  addRiddleEgg,
  addTextEgg,
  createHunt,
  setHuntOptions,
  updateEgg,
} from '../../lib/huntEdits';
import { markEggFound, startHunt } from '../../lib/huntProgress';
import { RIDDLES } from '../../lib/library';
import { DEFAULT_SETTINGS } from '../../lib/settings';

export const NOW = '2027-03-27T20:00:00.000Z';

export function buildEditContext(overrides = {}) {
  return { now: NOW, createId: randomUUID, isPremium: true, customClueCount: 0, ...overrides };
}

export function getRiddle(riddleId) {
  const riddle = RIDDLES.find(({ id }) => id === riddleId);
  if (!riddle) throw new Error(`No riddle has riddleId "${riddleId}".`);
  return riddle;
}

function addEgg(hunt, { riddleId, photoUri, text, ...fields }) {
  const context = buildEditContext();
  let nextHunt;
  if (riddleId) nextHunt = addRiddleEgg(hunt, getRiddle(riddleId), context);
  else if (photoUri) nextHunt = addPhotoEgg(hunt, photoUri, context);
  else nextHunt = addTextEgg(hunt, { text }, context);
  return updateEgg(nextHunt, nextHunt.eggs.at(-1).id, fields);
}

/**
 * Builds a valid hunt through the app's rules. Each of `eggs` has a `riddleId`, `photoUri` or
 * `text`, and any other egg field. `foundCount` starts the hunt and finds that many eggs.
 */
export function buildHunt({ name = 'Garden', eggs = [], foundCount = null, ...options } = {}) {
  let hunt = eggs.reduce(addEgg, setHuntOptions(createHunt(name, buildEditContext()), options));
  if (foundCount === null) return hunt;
  hunt = startHunt(hunt, NOW);
  for (let index = 0; index < foundCount; index += 1) {
    hunt = markEggFound(hunt, hunt.currentEggId, NOW);
  }
  return hunt;
}

/** Returns `eggs` entries that use the first `count` riddles, starting with the Classic ones. */
export function buildRiddleEggs(count) {
  return Array.from({ length: count }, (_, index) => ({
    riddleId: RIDDLES[index % RIDDLES.length].id,
  }));
}

export function buildSettings(overrides = {}) {
  return { ...DEFAULT_SETTINGS, ...overrides };
}
