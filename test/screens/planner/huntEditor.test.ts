import { fireEvent } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, launchWith, screen, tap, typeText } from '../../support/app';
import { buildRiddleEggs, getRiddle } from '../../support/builders';
import { openRoute } from '../../support/navigation';
import {
  buildTextEggs,
  dropEgg,
  getButton,
  getEggCardLabels,
  getStoredEggs,
  getStoredHunt,
  launchHunt,
  launchUnlockedEditor,
  queryButton,
} from '../../support/planner';

describe('the name', () => {
  let services;

  beforeEach(async () => {
    services = await launchHunt();
    await tap('Rename Garden');
    await typeText('Hunt name', ' Orchard ');
  });

  test('is saved, trimmed, as it is typed', () => {
    expect(getStoredHunt(services).name).toBe('Orchard');
  });

  test.each([
    ['blank', '  ', 'Give your hunt a name.'],
    ['too long', 'x'.repeat(42), 'Too long by 2 characters.'],
  ])('shows an error when %s, and the last valid name stays', async (_, name, expectedError) => {
    await typeText('Hunt name', name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getStoredHunt(services).name).toBe('Orchard');
  });

  test('becomes the title again when the field loses focus', async () => {
    fireEvent(screen.getByLabelText('Hunt name'), 'blur');
    await advanceTime(1);

    expect(getButton('Rename Orchard')).toBeOnTheScreen();
  });
});

test('the sequential switch is saved', async () => {
  const services = await launchHunt();

  await tap('Find eggs in order', 'switch');

  expect(screen.getByRole('switch', { name: 'Find eggs in order' })).toBeChecked();
  expect(getStoredHunt(services).sequential).toBe(true);
});

describe('an egg card', () => {
  test('shows its number, clue and location', async () => {
    await launchHunt({ eggs: buildRiddleEggs(1) });

    for (const text of ['1', 'Fridge', getRiddle('classic-fridge').text]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Shed door', { text: 'Knock', answerNote: 'Shed door' }],
    ['Your clue', { text: 'Knock' }],
    ['Photo clue', { photoUri: 'tree.jpg' }],
  ])('of a custom egg is labelled "%s"', async (expectedLabel, egg) => {
    await launchHunt({ eggs: [egg] });

    expect(getButton(/^Egg 1:/)).toHaveTextContent(expectedLabel, { exact: false });
  });

  test('has a PIN badge only when the egg has a PIN', async () => {
    await launchHunt({ eggs: [{ text: 'Knock', pin: '2468' }, { text: 'Ring' }] });

    expect(getButton(/^Egg 1:/)).toHaveTextContent(/PIN/);
    expect(getButton(/^Egg 2:/)).not.toHaveTextContent(/PIN/);
  });
});

describe('reordering', () => {
  let services;
  const getStoredOrder = () => getStoredEggs(services).map((egg) => [egg.position, egg.text]);

  async function runAction(position, actionName) {
    fireEvent(getButton(new RegExp(`^Egg ${position}:`)), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime(1);
  }

  beforeEach(async () => {
    services = await launchHunt({ eggs: buildTextEggs(3) });
  });

  test('a drop renumbers the eggs without gaps', async () => {
    await dropEgg(0, 2);

    expect(getStoredOrder()).toEqual([
      [1, 'Clue 2'],
      [2, 'Clue 3'],
      [3, 'Clue 1'],
    ]);
  });

  test('each card offers only the moves that are possible', () => {
    const actionLabels = screen
      .getAllByRole('button', { name: /^Egg \d:/ })
      .map(({ props }) => props.accessibilityActions.map((action) => action.label));

    expect(actionLabels).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
  });

  test.each([
    ['moveUp', 1],
    ['moveDown', 3],
  ])('the %s action moves the egg and announces number %i', async (actionName, position) => {
    await runAction(2, actionName);

    expect(getStoredOrder()).toContainEqual([position, 'Clue 2']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Now egg ${position}`,
    );
  });

  test('deleting an egg renumbers the rest', async () => {
    await tap(/^Egg 1:/);
    await tap('Delete');
    await tap('Delete egg');

    expect(getEggCardLabels()).toEqual(['Egg 1: Your clue, Clue 2', 'Egg 2: Your clue, Clue 3']);
  });
});

describe('the menu', () => {
  let services;

  beforeEach(async () => {
    services = await launchHunt({ eggs: buildRiddleEggs(2), foundCount: 1 });
    await tap('More actions');
  });

  test('resets the hunt after a confirmation', async () => {
    await tap('Reset hunt');
    await tap('Reset');

    expect(screen.getByText('Ready')).toBeOnTheScreen();
    expect(screen.queryByText('Found')).toBeNull();
  });

  test('deletes the hunt after a confirmation, and returns to Home', async () => {
    await tap('Delete');
    await tap('Delete');

    expect(screen.getByText('No hunts yet')).toBeOnTheScreen();
    expect(services.huntStore.getStoredHunts()).toEqual([]);
  });
});

describe('the passcode suggestion', () => {
  test('appears once without a passcode', async () => {
    await launchHunt({ eggs: buildRiddleEggs(2) });

    expect(screen.getAllByText('Set a passcode')).toHaveLength(1);
  });

  test('is absent when a passcode is set', async () => {
    await launchUnlockedEditor();

    expect(getButton('Add egg')).toBeOnTheScreen();
    expect(queryButton('Set a passcode')).toBeNull();
  });
});

describe('a failed write', () => {
  let services;

  beforeEach(async () => {
    services = await launchHunt({ eggs: buildTextEggs(2) });
    services.huntStore.shouldFailWrites = true;
    await dropEgg(1, 0);
  });

  test('keeps the change on screen and says so', () => {
    expect(getEggCardLabels()[0]).toContain('Clue 2');
    expect(screen.getByText('Your latest changes aren’t saved yet')).toBeOnTheScreen();
  });

  test('is retried with the next change', async () => {
    services.huntStore.shouldFailWrites = false;

    await tap('Find eggs in order', 'switch');

    expect(getStoredEggs(services)[0].text).toBe('Clue 2');
    expect(screen.queryByText('Your latest changes aren’t saved yet')).toBeNull();
  });
});

test('an unknown hunt id leads back to Home', async () => {
  await launchWith();
  await openRoute('/hunt/unknown');

  await tap('Go to your hunts');

  expect(screen.getByText('No hunts yet')).toBeOnTheScreen();
});
