import { EGG_COLORS } from '../../../lib/hunt';
import { screen, tap, typeText } from '../../support/app';
import { buildRiddleEggs } from '../../support/builders';
import { getButton, getStoredHunt, launchHunt, queryButton } from '../../support/planner';

const MIA = { name: 'Mia', color: 'pink' };
const LEO = { name: 'Leo', color: 'blue' };
let services;

async function launchOptions(options) {
  services = await launchHunt(options);
  await tap('Hunters and hints');
}

async function addHunter(name) {
  await tap('Add a hunter');
  await typeText('Name', name);
  await tap('Save');
}

const getHunters = () => getStoredHunt(services).hunters;

describe('hunters', () => {
  test('are added with trimmed names and different colours', async () => {
    await launchOptions();

    await addHunter(' Mia ');
    await addHunter('Leo');

    expect(getHunters().map(({ name }) => name)).toEqual(['Mia', 'Leo']);
    expect(getHunters()[0].color).not.toBe(getHunters()[1].color);
  });

  test.each([
    ['blank', ' ', 'Type this hunter’s name.'],
    ['too long', 'x'.repeat(21), 'Too long by 1 character.'],
  ])('are refused when the name is %s', async (_, name, expectedError) => {
    await launchOptions();

    await addHunter(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getHunters()).toEqual([]);
  });

  test('are limited to 6', async () => {
    await launchOptions({
      hunters: EGG_COLORS.slice(0, 5).map((color) => ({ name: color, color })),
    });

    await addHunter('Mia');

    expect(getHunters()).toHaveLength(6);
    expect(queryButton('Add a hunter')).toBeNull();
  });

  describe('of an existing hunt', () => {
    beforeEach(() => launchOptions({ hunters: [MIA, LEO], eggs: buildRiddleEggs(5) }));

    test('have shares that differ by at most one egg', () => {
      expect(getButton('Mia')).toHaveTextContent(/3 eggs/);
      expect(getButton('Leo')).toHaveTextContent(/2 eggs/);
    });

    test('can be renamed', async () => {
      await tap('Leo');
      await typeText('Name', 'Leon');
      await tap('Save');

      expect(getHunters()).toEqual([MIA, { ...LEO, name: 'Leon' }]);
    });

    test('exchange colours when one takes the colour of another', async () => {
      await tap('Leo');
      await tap('pink egg', 'radio');
      await tap('Save');

      expect(getHunters().map(({ color }) => color)).toEqual(['blue', 'pink']);
    });

    test('can be removed, which passes on their eggs', async () => {
      await tap('Mia');
      await tap('Remove');

      expect(getHunters()).toEqual([LEO]);
      expect(getButton('Leo')).toHaveTextContent(/5 eggs/);
    });
  });
});

test('the picture hints switch is saved', async () => {
  await launchOptions();

  await tap('Picture hints', 'switch');

  expect(getStoredHunt(services).pictureHints).toBe(true);
});

describe('the final message', () => {
  beforeEach(() => launchOptions({ completionMessage: 'Well done' }));

  test.each([
    ['is saved, trimmed, as it is typed', ' Behind the sofa! ', 'Behind the sofa!'],
    ['is removed when it is blank', '  ', null],
  ])('%s', async (_, text, expectedMessage) => {
    await typeText('Final message', text);

    expect(getStoredHunt(services).completionMessage).toBe(expectedMessage);
  });

  test('is not saved when it is too long, and leaving confirms', async () => {
    await typeText('Final message', 'x'.repeat(141));

    await tap('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(getStoredHunt(services).completionMessage).toBe('Well done');
  });
});

test('the editor row summarises the options', async () => {
  await launchHunt({ hunters: [MIA, LEO], pictureHints: true, completionMessage: 'Well done' });

  expect(screen.getByText('Mia and Leo · Picture hints · Final message')).toBeOnTheScreen();
});
