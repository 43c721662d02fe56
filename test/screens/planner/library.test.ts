import { findLocation } from '../../../lib/library';
import { screen, tap, typeText } from '../../support/app';
import { buildRiddleEggs, getRiddle } from '../../support/builders';
import {
  buildTextEggs,
  buyPremium,
  expectHuntEditor,
  expectPremiumOffer,
  getButton,
  getEggCardLabels,
  getLabels,
  getStoredEggs,
  launchHunt,
  PREMIUM,
  queryButton,
} from '../../support/planner';

const launchLibrary = (options) => launchHunt({ subpath: '/add', ...options });
const searchFor = (query) => typeText('Search hiding spots', query);

describe('search', () => {
  test.each([
    ['ignores case', 'SOFA', 'Sofa'],
    ['ignores accents', 'sófà', 'Sofa'],
    ['ignores spaces', ' toybox ', 'Toy box'],
    ['knows that a couch is a sofa', 'couch', 'Sofa'],
    ['knows that a closet is a wardrobe', 'closet', 'Wardrobe'],
  ])('%s', async (_, query, expectedName) => {
    await launchLibrary();

    await searchFor(query);

    expect(getButton(expectedName)).toBeOnTheScreen();
    expect(queryButton('Fridge')).toBeNull();
  });

  test('is cleared by its button', async () => {
    await launchLibrary();
    await searchFor('sofa');

    await tap('Clear search');

    expect(getButton('Classic')).toBeOnTheScreen();
    expect(getButton('Fridge')).toBeOnTheScreen();
  });

  test('keeps a free riddle within reach when its location matches', async () => {
    await launchLibrary();

    await searchFor('fridge');

    expect(getButton(/Classic/)).toBeOnTheScreen();
  });

  test('without results offers Write', async () => {
    await launchLibrary();
    await searchFor('(volcano*');
    expect(screen.getByText('No spot by that name')).toBeOnTheScreen();

    await tap('Write your own clue');

    expect(screen.getByRole('tab', { name: 'Write' })).toBeSelected();
  });

  test('without results leads to Premium at the free limit', async () => {
    await launchLibrary({ eggs: buildTextEggs(3) });
    await searchFor('volcano');

    await tap('Write your own clue');

    expectPremiumOffer();
  });
});

describe('a room filter', () => {
  beforeEach(async () => {
    await launchLibrary();
    await tap('Outdoors', 'radio');
  });

  test('shows only the locations of that room', () => {
    expect(getButton('Tree')).toBeOnTheScreen();
    expect(queryButton('Fridge')).toBeNull();
  });

  test('is removed by All', async () => {
    await tap('All', 'radio');

    expect(getButton('Fridge')).toBeOnTheScreen();
  });

  test('is named when it hides every search result', async () => {
    await searchFor('sofa');

    expect(screen.getByText('No match in Outdoors')).toBeOnTheScreen();
  });
});

describe('choosing a riddle', () => {
  let services;

  beforeEach(async () => {
    services = await launchHunt();
    await tap('Add egg');
    await tap('Classic');
    await tap(/^Add riddle: Bed/);
  });

  test('adds an egg with a copy of its text and hint', () => {
    const { id, text, hint } = getRiddle('classic-bed');

    expect(getStoredEggs(services)).toMatchObject([
      { clueType: 'library', libraryRiddleId: id, text, hint, customClueId: null },
    ]);
  });

  test('marks only that riddle, and stays open for the next', () => {
    expect(getLabels(/In this hunt/)).toEqual([expect.stringContaining('Bed')]);
  });

  test('again adds a second egg', async () => {
    await tap(/^Add riddle: Bed/);

    expect(getStoredEggs(services)).toHaveLength(2);
  });

  test('and then Done returns to the editor with Play enabled', async () => {
    await tap('Done');

    expectHuntEditor();
    expect(getEggCardLabels()).toEqual([expect.stringContaining('Egg 1: Bed')]);
    expect(getButton('Play')).toBeEnabled();
  });
});

test('the grid marks the locations that are in the hunt', async () => {
  await launchLibrary({ eggs: buildRiddleEggs(1), settings: PREMIUM });

  expect(getButton('Fridge, in this hunt')).toBeOnTheScreen();
  expect(getLabels('Apron')).toEqual(['Apron']);
});

test('a location shows its tip and four riddles with their ages and hints', async () => {
  const { placementInstruction, riddleIds } = findLocation('fridge');

  await launchHunt({ subpath: '/location/fridge', settings: PREMIUM });

  expect(screen.getByText(placementInstruction)).toBeOnTheScreen();
  expect(getLabels(/^Add riddle/)).toEqual(
    ['3–4', '5–6', '7–9', '10+'].map((ages, index) => {
      const { text, hint } = getRiddle(riddleIds[index]);
      return `Add riddle: Ages ${ages}. ${text} Hint: ${hint}`;
    }),
  );
});

describe('a locked location', () => {
  test('leads through a purchase to its riddles', async () => {
    const services = await launchLibrary();
    await tap('Apron, locked');

    await buyPremium();
    await tap(/^Add riddle: Ages 5–6/);

    expect(getStoredEggs(services)).toMatchObject([{ locationId: 'apron' }]);
  });

  test('goes back to the library, not to Premium, after the purchase', async () => {
    await launchLibrary();
    await tap('Apron, locked');
    await buyPremium();

    await tap('Back');

    expect(getLabels('Apron')).toEqual(['Apron']);
  });

  test('stays locked when Premium is closed without a purchase', async () => {
    await launchLibrary();
    await tap('Apron, locked');

    await tap('Close');

    expect(getButton('Apron, locked')).toBeOnTheScreen();
  });

  test('cannot be opened by its route', async () => {
    await launchHunt({ subpath: '/location/apron' });

    expectPremiumOffer();
  });
});
