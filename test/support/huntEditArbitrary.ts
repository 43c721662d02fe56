import * as fc from 'fast-check';

import {
  addRiddleEgg,
  addTextEgg,
  moveEgg,
  removeEgg,
  setHuntOptions,
  updateEgg,
} from '../../lib/huntEdits';
import {
  markEggFound,
  markEggUnfound,
  resetHunt,
  selectEgg,
  startHunt,
} from '../../lib/huntProgress';
import { CLASSIC_RIDDLES } from '../../lib/library';

/** Wraps `index`, so that any generated number selects an item of a non-empty array. */
export function getWrappedItem(items, index) {
  return items[index % items.length];
}

const getEggId = (hunt, index) => getWrappedItem(hunt.eggs, index)?.id;

const EDITS = {
  addRiddle: (hunt, { index }, context) =>
    addRiddleEgg(hunt, getWrappedItem(CLASSIC_RIDDLES, index), context),
  addText: (hunt, { index }, context) => addTextEgg(hunt, { text: `Clue ${index}` }, context),
  setHint: (hunt, { index, otherIndex }) =>
    updateEgg(hunt, getEggId(hunt, index), { hint: `Hint ${otherIndex}` }),
  remove: (hunt, { index }) => removeEgg(hunt, getEggId(hunt, index)),
  move: (hunt, { index, otherIndex }) =>
    moveEgg(hunt, index % hunt.eggs.length, otherIndex % hunt.eggs.length),
  toggleSequential: (hunt) => setHuntOptions(hunt, { sequential: !hunt.sequential }),
  start: (hunt, _edit, { now }) => startHunt(hunt, now),
  select: (hunt, { index }) => selectEgg(hunt, getEggId(hunt, index)),
  markFound: (hunt, _edit, { now }) => markEggFound(hunt, hunt.currentEggId, now),
  markUnfound: (hunt, { index }) => markEggUnfound(hunt, getEggId(hunt, index)),
  reset: resetHunt,
};

/** These are generated more often, so that hunts grow and reach the finished status. */
const FREQUENT_EDIT_TYPES = ['addRiddle', 'addText', 'start', 'markFound', 'markFound'];

/** Generates one planner or hunter edit of a single hunt. */
export const huntEditArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(EDITS), ...FREQUENT_EDIT_TYPES),
  index: fc.nat(20),
  otherIndex: fc.nat(20),
});

export function applyHuntEdit(hunt, edit, context) {
  return EDITS[edit.type](hunt, edit, context);
}
