import {
  addPhotoEgg,
  addRiddleEgg,
  addTextEgg,
  createHunt,
  getPhotoFileNames,
  moveEgg,
  removeEgg,
  switchRiddle,
  updateEgg,
} from '../../lib/huntEdits';
import { buildEditContext, buildHunt, getRiddle, NOW } from '../support/builders';

const context = buildEditContext();
const riddle = getRiddle('classic-fridge');
const emptyHunt = buildHunt();
const eggs = ['A', 'B', 'C', 'D'].map((text) => ({ text }));
const fourEggHunt = buildHunt({ eggs });

const formatOrder = (hunt) => hunt.eggs.map((egg) => `${egg.position}${egg.text}`).join(' ');

describe('a new hunt', () => {
  it('is an empty draft with sequential mode off', () => {
    expect(createHunt('Garden', context)).toMatchObject({
      name: 'Garden',
      status: 'draft',
      sequential: false,
      eggs: [],
      currentEggId: null,
      createdAt: NOW,
      updatedAt: NOW,
    });
  });
});

describe('adding an egg', () => {
  it('appends it, unfound, to its hunt', () => {
    expect(addRiddleEgg(fourEggHunt, riddle, context).eggs[4]).toMatchObject({
      huntId: fourEggHunt.id,
      position: 5,
      found: false,
      foundAt: null,
    });
  });

  it('stores a copy of a riddle’s text and hint', () => {
    expect(addRiddleEgg(emptyHunt, riddle, context).eggs).toMatchObject([
      { clueType: 'library', libraryRiddleId: riddle.id, text: riddle.text, hint: riddle.hint },
    ]);
  });

  it('allows a riddle that the hunt already uses', () => {
    const hunt = addRiddleEgg(buildHunt({ eggs: [{ riddleId: riddle.id }] }), riddle, context);
    expect(new Set(hunt.eggs.map((egg) => egg.id)).size).toBe(2);
  });

  it('stores the fields of a text clue', () => {
    const fields = { text: 'Look up', hint: 'Leaves', answerNote: 'Oak', pin: '0042' };
    expect(addTextEgg(emptyHunt, fields, context).eggs).toMatchObject([
      { clueType: 'customText', photoUri: null, ...fields },
    ]);
  });

  it('stores the file name of a photo clue', () => {
    expect(addPhotoEgg(emptyHunt, 'tree.jpg', context).eggs).toMatchObject([
      { clueType: 'customPhoto', photoUri: 'tree.jpg', text: null },
    ]);
  });

  it.each([
    ['text', addTextEgg, { text: 'Look up' }],
    ['photo', addPhotoEgg, 'tree.jpg'],
  ])('links a %s clue to a new ledger entry', (type, addEgg, clue) => {
    const hunt = addEgg(emptyHunt, clue, context);
    expect(hunt.customClues).toEqual([{ id: hunt.eggs[0].customClueId, type, createdAt: NOW }]);
  });
});

describe('editing an egg', () => {
  it('changes no other egg', () => {
    const hunt = updateEgg(fourEggHunt, fourEggHunt.eggs[1].id, { text: 'X' });
    expect(formatOrder(hunt)).toBe('1A 2X 3C 4D');
  });

  it('switches the riddle and keeps the position, note and PIN', () => {
    const hunt = buildHunt({
      eggs: [{ text: 'A' }, { riddleId: riddle.id, answerNote: 'Top shelf', pin: '0042' }],
    });
    const { id, text, hint } = getRiddle('fridge-3');
    expect(switchRiddle(hunt, hunt.eggs[1].id, getRiddle(id), context).eggs[1]).toEqual({
      ...hunt.eggs[1],
      libraryRiddleId: id,
      text,
      hint,
    });
  });
});

describe('deleting an egg', () => {
  it('renumbers the rest', () => {
    expect(formatOrder(removeEgg(fourEggHunt, fourEggHunt.eggs[1].id))).toBe('1A 2C 3D');
  });

  it('deletes one egg for a double tap', () => {
    const eggId = fourEggHunt.eggs[0].id;
    expect(formatOrder(removeEgg(removeEgg(fourEggHunt, eggId), eggId))).toBe('1B 2C 3D');
  });
});

describe('reordering', () => {
  it.each([
    [3, 0, '1D 2A 3B 4C'],
    [0, 3, '1B 2C 3D 4A'],
    [1, 2, '1A 2C 3B 4D'],
    [2, 2, '1A 2B 3C 4D'],
  ])('moves index %i to index %i', (fromIndex, toIndex, expectedOrder) => {
    expect(formatOrder(moveEgg(fourEggHunt, fromIndex, toIndex))).toBe(expectedOrder);
  });

  it.each([
    [0, -1],
    [3, 4],
    [4, 0],
  ])('ignores the out-of-range move from index %i to index %i', (fromIndex, toIndex) => {
    expect(moveEgg(fourEggHunt, fromIndex, toIndex)).toEqual(fourEggHunt);
  });

  it('keeps the found flags with their eggs', () => {
    const hunt = moveEgg(buildHunt({ eggs, foundCount: 1 }), 0, 2);
    expect(hunt.eggs.map((egg) => egg.found)).toEqual([false, false, true, false]);
  });
});

describe('the photo files of a hunt', () => {
  it('come from its photo eggs only', () => {
    const hunt = buildHunt({
      eggs: [{ text: 'A' }, { photoUri: 'a.jpg' }, { riddleId: riddle.id }],
    });
    expect(getPhotoFileNames(hunt)).toEqual(['a.jpg']);
  });
});
