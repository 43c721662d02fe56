import { duplicateHunt, removeCustomEggs } from '../../lib/duplicateHunt';
import { HuntRuleError } from '../../lib/huntRules';
import { buildEditContext, buildHunt } from '../support/builders';

const LATER = '2027-03-28T09:00:00.000Z';
const OPTIONS = {
  sequential: true,
  backgroundId: 'burrow',
  musicId: 'none',
  hunters: [{ name: 'Mia', color: 'teal' }],
  completionMessage: 'Well done!',
  pictureHints: true,
};
const original = buildHunt({
  ...OPTIONS,
  eggs: [
    { text: 'Look up', hint: 'Leaves', answerNote: 'Oak', pin: '0042', isPlaced: true },
    { photoUri: 'tree.jpg', pinLockout: { failedAttemptCount: 5, lockedUntil: 1 } },
    { riddleId: 'classic-bed' },
  ],
  foundCount: 1,
});

function copyHunt(hunt, contextOverrides = {}) {
  const context = buildEditContext({ now: LATER, ...contextOverrides });
  return duplicateHunt(hunt, new Map([['tree.jpg', 'copy.jpg']]), context);
}

const copyAsFreeUser = (hunt, customClueCount) =>
  copyHunt(hunt, { isPremium: false, customClueCount });
const getIds = (hunt) => [hunt, ...hunt.eggs, ...hunt.customClues].map(({ id }) => id);

describe('a copy', () => {
  const copy = copyHunt(original);

  it('has the same mode, theme and options', () => {
    expect(copy).toMatchObject(OPTIONS);
  });

  it('has the same clues, notes and PINs, and its own photo files', () => {
    expect(copy.eggs).toMatchObject([
      { position: 1, text: 'Look up', hint: 'Leaves', answerNote: 'Oak', pin: '0042' },
      { position: 2, photoUri: 'copy.jpg' },
      { position: 3, libraryRiddleId: 'classic-bed', photoUri: null },
    ]);
  });

  it('shares no id with the original', () => {
    expect(new Set([...getIds(original), ...getIds(copy)]).size).toBe(12);
  });

  it('links its eggs to itself and to its own ledger', () => {
    expect(copy.eggs.map(({ huntId, customClueId }) => [huntId, customClueId])).toEqual([
      [copy.id, copy.customClues[0].id],
      [copy.id, copy.customClues[1].id],
      [copy.id, null],
    ]);
  });

  it('has no progress', () => {
    expect(copy).toMatchObject({
      status: 'ready',
      startedAt: null,
      currentEggId: null,
      eggs: Array(3).fill({
        found: false,
        foundAt: null,
        isPlaced: false,
        pinLockout: { failedAttemptCount: 0, lockedUntil: null },
      }),
    });
  });

  it('is dated now', () => {
    expect(copy).toMatchObject({ createdAt: LATER, updatedAt: LATER });
  });

  it('is a draft when the original has no eggs', () => {
    expect(copyHunt(buildHunt()).status).toBe('draft');
  });
});

describe('the name of a copy', () => {
  it.each([
    ['is marked as a copy', 'Garden', 'Garden (copy)'],
    ['fits 40 characters', 'a'.repeat(40), `${'a'.repeat(33)} (copy)`],
    ['splits no surrogate pair', '🐣'.repeat(40), `${'🐣'.repeat(33)} (copy)`],
    ['has one space before the mark', `${'a'.repeat(32)} bcdefg`, `${'a'.repeat(32)} (copy)`],
  ])('%s', (_description, name, expectedName) => {
    expect(copyHunt(buildHunt({ name })).name).toBe(expectedName);
  });
});

describe('a free user', () => {
  it('copies custom clues that fit the free slots', () => {
    const hunt = buildHunt({ eggs: [{ text: 'Look up' }] });
    expect(copyAsFreeUser(hunt, 2).customClues).toHaveLength(1);
  });

  it('cannot copy custom clues that do not fit', () => {
    expect(() => copyAsFreeUser(original, 2)).toThrow(new HuntRuleError('customClueLimit'));
  });

  it('copies the hunt without its custom clues, even above the limit', () => {
    expect(copyAsFreeUser(removeCustomEggs(original), 7)).toMatchObject({
      eggs: [{ position: 1, libraryRiddleId: 'classic-bed' }],
      customClues: [],
    });
  });
});
