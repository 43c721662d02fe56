import type { Egg } from './hunt';
import { findLocation } from './library';
import { normalizeSingleLineText } from './text';

export const PHOTO_MISSING_MESSAGE = 'Photo missing – retake in editor';

/** The label can reveal the answer, so only planners see it. */
export function getEggLabel(egg: Egg): string {
  const customLabel = egg.clueType === 'customPhoto' ? 'Photo clue' : 'Your clue';
  return findLocation(egg.locationId)?.name ?? egg.answerNote ?? customLabel;
}

/** Returns where a library egg goes. A custom egg without a note is identified by its clue. */
export function getPlacementNote(egg: Egg): string | null {
  const location = findLocation(egg.locationId);
  if (location) return egg.answerNote ?? location.placementInstruction;
  return egg.answerNote === null && egg.text !== null ? normalizeSingleLineText(egg.text) : null;
}
