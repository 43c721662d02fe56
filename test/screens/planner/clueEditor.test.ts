import { screen, tap, typeText } from '../../support/app';
import { buildHunt, buildRiddleEggs, getRiddle } from '../../support/builders';
import { PASSCODE } from '../../support/gate';
import {
  buildTextEggs,
  buyPremium,
  expectHuntEditor,
  getButton,
  getEggCardLabels,
  getExitActions,
  getStoredEggs,
  getStoredHunt,
  launchClueEditor,
  launchUnlockedEditor,
  PREMIUM,
} from '../../support/planner';

const TEXT_EGG = { text: 'Knock', hint: 'Wood', answerNote: 'Shed door', pin: '2468' };
const PIN_WARNING = 'This PIN is also your passcode';
let services;

describe('a text egg', () => {
  beforeEach(async () => {
    services = await launchClueEditor(TEXT_EGG);
  });

  test('opens with its saved fields', () => {
    for (const value of Object.values(TEXT_EGG)) {
      expect(screen.getByDisplayValue(value)).toBeOnTheScreen();
    }
  });

  test('shows a saved change on its card', async () => {
    await typeText('Clue', 'Ring');
    await typeText('Egg PIN', '');

    await tap('Save');

    expect(getEggCardLabels()).toEqual(['Egg 1: Shed door, Ring']);
  });

  describe.each([
    ['Clue', 'text', 300],
    ['Hint', 'hint', 300],
    ['Where it’s hidden', 'answerNote', 100],
  ])('the "%s" field', (label, fieldName, maxLength) => {
    test(`counts and accepts ${maxLength} code points`, async () => {
      const text = '🐣'.repeat(maxLength);
      await typeText(label, text);
      expect(screen.getByText(`${maxLength}/${maxLength}`)).toBeOnTheScreen();

      await tap('Save');

      expect(getStoredEggs(services)[0][fieldName]).toBe(text);
    });

    test('shows an error for a long paste, and neither cuts nor saves it', async () => {
      const text = 'x'.repeat(maxLength + 5);
      await typeText(label, text);

      await tap('Save');

      expect(screen.getByText('Too long by 5 characters.')).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
      expect(screen.getByLabelText(label)).not.toHaveProp('maxLength');
      expect(getStoredEggs(services)).toMatchObject([TEXT_EGG]);
    });
  });

  test.each(['123', '1234567', '12a4', '12.5'])('refuses the PIN %s', async (pin) => {
    await typeText('Egg PIN', pin);

    await tap('Save');

    expect(screen.getByText('Use 4 to 6 digits.')).toBeOnTheScreen();
    expect(getStoredEggs(services)).toMatchObject([TEXT_EGG]);
  });

  test('accepts a 6-digit PIN with leading zeros', async () => {
    await typeText('Egg PIN', '000042');

    await tap('Save');

    expect(getStoredEggs(services)[0].pin).toBe('000042');
  });

  test('closes without a question when a change was typed back', async () => {
    await typeText('Clue', 'Ring');
    await typeText('Clue', 'Knock');

    await tap('Back');

    expectHuntEditor();
  });

  describe('with unsaved changes', () => {
    beforeEach(() => typeText('Clue', 'Ring'));

    test.each(getExitActions('Back'))(
      'keeps them when %s is answered with "Keep editing"',
      async (_, leaveEditor) => {
        await leaveEditor();
        await tap('Keep editing');

        expect(screen.getByLabelText('Clue')).toHaveDisplayValue('Ring');
      },
    );

    test('is unchanged after Discard', async () => {
      await tap('Back');
      await tap('Discard');

      expectHuntEditor();
      expect(getStoredEggs(services)).toMatchObject([TEXT_EGG]);
    });

    test('keeps them through a purchase', async () => {
      await tap('Get more');
      await buyPremium();

      expect(screen.getByLabelText('Clue')).toHaveDisplayValue('Ring');
    });

    test('is deleted after one confirmation', async () => {
      await tap('Delete');
      await tap('Delete egg');

      expect(getButton('Play')).toBeDisabled();
      expect(getStoredHunt(services)).toMatchObject({ status: 'draft', customClues: [] });
    });
  });

  test('stays when its deletion is cancelled', async () => {
    await tap('Delete');
    await tap('Cancel');

    expect(getStoredEggs(services)).toMatchObject([TEXT_EGG]);
  });
});

test('editing a custom clue at the free limit needs no new slot', async () => {
  const otherHunts = [buildHunt({ name: 'Attic', eggs: buildTextEggs(2) })];
  services = await launchClueEditor(TEXT_EGG, { otherHunts });
  await typeText('Clue', 'Ring');

  await tap('Save');

  expect(getStoredEggs(services)[0].text).toBe('Ring');
});

test('only a PIN equal to the passcode gets a warning', async () => {
  await launchUnlockedEditor({ eggs: [TEXT_EGG] });
  await tap(/^Egg 1:/);
  expect(screen.queryByText(PIN_WARNING)).toBeNull();

  await typeText('Egg PIN', PASSCODE);

  expect(screen.getByText(PIN_WARNING)).toBeOnTheScreen();
});

describe('a library egg', () => {
  const classicRiddle = getRiddle('classic-fridge');
  const egg = { riddleId: classicRiddle.id, answerNote: 'Door', pin: '2468' };

  async function chooseRiddle(groupLabel) {
    await tap('Change riddle');
    await tap(groupLabel, 'radio');
  }

  test('shows its riddle as read-only text', async () => {
    await launchClueEditor(egg);

    expect(screen.getByText(classicRiddle.text)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Clue')).toBeNull();
  });

  test('switches riddle and keeps its position, note and PIN', async () => {
    const { id, text, hint } = getRiddle('fridge-3');
    const eggs = [egg, ...buildRiddleEggs(1)];
    services = await launchClueEditor(egg, { eggs, settings: PREMIUM });

    await chooseRiddle('Ages 7–9');
    await tap('Save');

    expect(getStoredEggs(services)).toMatchObject([
      { position: 1, libraryRiddleId: id, text, hint, answerNote: 'Door', pin: '2468' },
      { libraryRiddleId: classicRiddle.id },
    ]);
  });

  test('keeps its riddle when a switch is discarded', async () => {
    services = await launchClueEditor(egg, { settings: PREMIUM });
    await chooseRiddle('Ages 7–9');

    await tap('Back');
    await tap('Discard');

    expect(getStoredEggs(services)[0].text).toBe(classicRiddle.text);
  });

  test('keeps an edited hint when the current riddle is chosen again', async () => {
    await launchClueEditor({ ...egg, hint: 'Next to the jam' });

    await chooseRiddle('Classic');

    expect(screen.getByLabelText('Hint')).toHaveDisplayValue('Next to the jam');
  });

  test('keeps an edited hint when the riddle is switched', async () => {
    await launchClueEditor({ ...egg, hint: 'Next to the jam' }, { settings: PREMIUM });

    await chooseRiddle('Ages 7–9');

    expect(screen.getByLabelText('Hint')).toHaveDisplayValue('Next to the jam');
  });

  test('offers a Premium riddle to a free user only after a purchase', async () => {
    await launchClueEditor(egg);
    await tap('Change riddle');
    expect(screen.getAllByRole('radio')).toHaveLength(1);

    await tap('Ages 7–9');
    await buyPremium();

    expect(screen.getAllByRole('radio')).toHaveLength(5);
  });
});
