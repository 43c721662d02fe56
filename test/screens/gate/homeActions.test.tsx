import { testOnAndroid } from '../../support/androidBack';
import { enterCode, launchWith, pressAndroidBack, screen, tap } from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import { enterIncorrectCodes, PASSCODE, queryGate } from '../../support/gate';

const hunts = [
  buildHunt({ name: 'Garden', eggs: buildRiddleEggs(2) }),
  buildHunt({ name: 'Park', eggs: buildRiddleEggs(2), foundCount: 1 }),
  buildHunt({ name: 'Attic', eggs: buildRiddleEggs(2), foundCount: 2 }),
];

/** The description, the buttons that request the action, and the text that follows the gate. */
const GUARDED_ACTIONS = [
  ['Settings', ['Settings'], 'Change passcode'],
  ['New hunt', ['New hunt'], 'Name your hunt'],
  ['opening a hunt', [/^Open Garden/], 'Add egg'],
  ['opening a hunt in progress', [/^Open Park/], 'Edit “Park”?'],
  ['Duplicate', ['More actions for Garden', 'Duplicate'], /^Added “.*” to your hunts$/],
  ['Delete', ['More actions for Garden', 'Delete'], 'Delete “Garden”?'],
  ['Reset', ['More actions for Park', 'Reset hunt'], 'Reset “Park”?'],
  ['replaying a finished hunt', ['Play Attic', 'Reset and play'], 'Egg 1 of 2'],
];

let huntStore;

beforeEach(async () => {
  ({ huntStore } = await launchWith({ hunts, settings: { passcode: PASSCODE } }));
});

describe.each(GUARDED_ACTIONS)('%s', (_, buttonNames, expectedText) => {
  beforeEach(async () => {
    for (const name of buttonNames) await tap(name);
  });

  test('does not get past the gate with an incorrect passcode', async () => {
    await enterIncorrectCodes(1);
    await tap('Close');

    expect(screen.queryByText(expectedText, { includeHiddenElements: true })).toBeNull();
    expect(screen).toHavePathname('/');
    expect(huntStore.getStoredHunts()).toEqual(hunts);
  });

  test('continues with the passcode', async () => {
    await enterCode(PASSCODE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test.each(['Play Garden', 'Resume Park'])('"%s" needs no passcode', async (name) => {
  await tap(name);

  expect(screen).toHavePathname('/play');
  expect(queryGate()).toBeNull();
});

testOnAndroid('Android back closes the gate without running the action', async () => {
  await tap('More actions for Garden');
  await tap('Duplicate');
  await pressAndroidBack();

  expect(queryGate()).toBeNull();
  expect(huntStore.getStoredHunts()).toEqual(hunts);
});
