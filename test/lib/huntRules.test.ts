import { textClueFormSchema, toStoredDraft } from '../../lib/forms';
import { EGG_COLORS } from '../../lib/hunt';
import {
  addPhotoEgg,
  addRiddleEgg,
  addTextEgg,
  removeEgg,
  switchRiddle,
} from '../../lib/huntEdits';
import { canAddCustomClues, countCustomClues, HuntRuleError } from '../../lib/huntRules';
import { isRiddleAvailable, RIDDLES } from '../../lib/library';
import { serializeValue } from '../../lib/storedValues';
import { buildEditContext, buildHunt, buildRiddleEggs, getRiddle } from '../support/builders';

const classicRiddle = getRiddle('classic-fridge');
const premiumRiddle = getRiddle('fridge-1');
const mixedHunt = buildHunt({
  eggs: [{ riddleId: classicRiddle.id }, { text: 'Look up' }, { photoUri: 'tree.jpg' }],
});

const addClassicRiddle = (hunt, context) => addRiddleEgg(hunt, classicRiddle, context);
const CUSTOM_ADDITIONS = [
  ['text', (hunt, context) => addTextEgg(hunt, { text: 'Look down' }, context)],
  ['photo', (hunt, context) => addPhotoEgg(hunt, 'gate.jpg', context)],
];

const buildFreeContext = (customClueCount = 0) =>
  buildEditContext({ isPremium: false, customClueCount });

describe('the free limit', () => {
  it('counts text and photo clues across hunts, but not riddles', () => {
    expect(countCustomClues([mixedHunt, buildHunt({ eggs: [{ text: 'Attic' }] })])).toBe(3);
  });

  it('frees a slot when a custom egg is deleted', () => {
    expect(countCustomClues([removeEgg(mixedHunt, mixedHunt.eggs[2].id)])).toBe(1);
  });

  it.each([
    [0, 3, true],
    [0, 4, false],
    [2, 1, true],
    [2, 2, false],
    [7, 0, true],
    [7, 1, false],
  ])('with %i used, fits %i more: %s', (customClueCount, addedCount, expected) => {
    expect(canAddCustomClues(addedCount, buildFreeContext(customClueCount))).toBe(expected);
  });

  it('does not apply to Classic riddles', () => {
    expect(addClassicRiddle(mixedHunt, buildFreeContext(7)).eggs).toHaveLength(4);
  });

  describe.each(CUSTOM_ADDITIONS)('for a %s clue', (_type, addEgg) => {
    it('allows the third', () => {
      expect(addEgg(mixedHunt, buildFreeContext(2)).customClues).toHaveLength(3);
    });

    it('refuses the fourth', () => {
      expect(() => addEgg(mixedHunt, buildFreeContext(3))).toThrow(
        new HuntRuleError('customClueLimit'),
      );
    });

    it('does not apply with Premium', () => {
      expect(addEgg(mixedHunt, buildEditContext({ customClueCount: 99 })).eggs).toHaveLength(4);
    });
  });
});

describe('library access', () => {
  it.each([
    [8, false],
    [200, true],
  ])('covers %i riddles when premium is %s', (riddleCount, isPremium) => {
    const riddles = RIDDLES.filter((riddle) => isRiddleAvailable(riddle, isPremium));
    expect(riddles).toHaveLength(riddleCount);
  });

  it.each([
    ['adding', (context) => addRiddleEgg(mixedHunt, premiumRiddle, context)],
    [
      'switching to',
      (context) => switchRiddle(mixedHunt, mixedHunt.eggs[0].id, premiumRiddle, context),
    ],
  ])('keeps a free user from %s a premium riddle', (_description, edit) => {
    expect(() => edit(buildFreeContext())).toThrow(new HuntRuleError('premiumRiddle'));
  });
});

describe('the egg limit', () => {
  const context = buildEditContext();
  const fullHunt = buildHunt({ eggs: buildRiddleEggs(500) });

  it.each([['riddle', addClassicRiddle], ...CUSTOM_ADDITIONS])(
    'refuses a %s as egg 501',
    (_type, addEgg) => {
      expect(() => addEgg(fullHunt, context)).toThrow(new HuntRuleError('eggLimit'));
    },
  );

  it('allows a new egg after one is deleted', () => {
    const hunt = addClassicRiddle(removeEgg(fullHunt, fullHunt.eggs[0].id), context);
    expect(hunt.eggs).toHaveLength(500);
  });

  it.each([
    ['4-byte emoji', '🐣'],
    ['quotation marks, which JSON escapes', '"'],
    ['control characters, which JSON escapes to 6 bytes', '\u0001'],
  ])('keeps the largest hunt of %s below 2 MB', (_description, character) => {
    const fillText = (length) => `a${character.repeat(length - 1)}`;
    const paste = fillText(1_000_000);
    const { data: fields = { text: 'The form refused the input.' } } = textClueFormSchema.safeParse(
      {
        text: fillText(300),
        hint: fillText(300),
        answerNote: fillText(100),
        pin: '123456',
      },
    );
    const hunt = buildHunt({
      name: fillText(40),
      hunters: EGG_COLORS.map((color) => ({ name: fillText(20), color })),
      completionMessage: fillText(140),
      clueDraft: toStoredDraft({ text: paste, hint: paste, answerNote: paste, pin: paste }),
      eggs: Array(500).fill(fields),
      foundCount: 500,
    });
    expect(Buffer.byteLength(serializeValue(hunt))).toBeLessThan(2_000_000);
  });
});
