import {
  advanceTime,
  enterCode,
  launchWith,
  pressAndroidBack,
  screen,
  setAppState,
  tap,
  typeText,
} from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import {
  enterIncorrectCodes,
  passAdultCheck,
  PASSCODE,
  queryGate,
  suspendApp,
} from '../../support/gate';

const BACKGROUND_TIMEOUT_MS = 60_000;
const UNSAVED_CLUE = 'Look where the wellies sleep';
const hunts = [buildHunt({ eggs: buildRiddleEggs(2) })];

async function launchAndUnlock(...buttonNames) {
  const services = await launchWith({ hunts, settings: { passcode: PASSCODE } });
  for (const name of buttonNames) await tap(name);
  await enterCode(PASSCODE);
  return services;
}

describe('with an unsaved clue', () => {
  beforeEach(async () => {
    await launchAndUnlock(/^Open Garden/);
    await tap('Add egg');
    await tap('Write', 'tab');
    await typeText('Clue', UNSAVED_CLUE);
  });

  test('shorter periods in the background do not add up to a lock', async () => {
    await suspendApp(59_000);
    await suspendApp(59_000);

    expect(queryGate()).toBeNull();
  });

  test('60 seconds in the background cover the screen, and the passcode restores it', async () => {
    await suspendApp(BACKGROUND_TIMEOUT_MS);
    expect(screen.queryByDisplayValue(UNSAVED_CLUE)).toBeNull();

    await enterCode(PASSCODE);
    expect(screen.getByDisplayValue(UNSAVED_CLUE)).toBeOnTheScreen();
  });

  test('the cover cannot be dismissed', async () => {
    await suspendApp(BACKGROUND_TIMEOUT_MS);
    await enterIncorrectCodes(1);
    await pressAndroidBack();
    await suspendApp(1000);

    expect(queryGate()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Close|Back)$/ })).toBeNull();
  });

  test('a clock set back in the background does not avoid the cover', async () => {
    await suspendApp(-3_600_000);

    expect(queryGate()).toBeOnTheScreen();
  });

  test('the text survives the reset of a forgotten passcode', async () => {
    await suspendApp(BACKGROUND_TIMEOUT_MS);
    await tap('Forgot passcode?');
    await passAdultCheck();
    await tap('Set a new passcode');
    await enterCode('0042');
    await enterCode('0042');

    expect(screen.getByDisplayValue(UNSAVED_CLUE)).toBeOnTheScreen();
  });
});

describe('60 seconds in the background', () => {
  test('cover the name of a new hunt and keep it', async () => {
    await launchAndUnlock('New hunt');
    await typeText('Hunt name', 'Orchard');
    await suspendApp(BACKGROUND_TIMEOUT_MS);
    await pressAndroidBack();
    await enterCode(PASSCODE);

    expect(screen.getByDisplayValue('Orchard')).toBeOnTheScreen();
  });

  test('withdraw a confirmation that the passcode had opened', async () => {
    await launchAndUnlock('More actions for Garden', 'Delete');
    await suspendApp(BACKGROUND_TIMEOUT_MS);

    expect(screen.queryByText('Delete “Garden”?', { includeHiddenElements: true })).toBeNull();
  });

  test('cover the screen each time', async () => {
    await launchAndUnlock('Settings');
    await suspendApp(BACKGROUND_TIMEOUT_MS);
    await enterCode(PASSCODE);
    await suspendApp(BACKGROUND_TIMEOUT_MS);

    expect(queryGate()).toBeOnTheScreen();
  });

  test('cover Settings after the first passcode was set there', async () => {
    await launchWith();
    await tap('Settings');
    await tap(/^Set passcode/);
    await enterCode(PASSCODE);
    await enterCode(PASSCODE);
    await suspendApp(BACKGROUND_TIMEOUT_MS);

    expect(queryGate()).toBeOnTheScreen();
  });

  test('do not cover Home', async () => {
    await launchAndUnlock('Settings');
    await tap('Back');
    await suspendApp(BACKGROUND_TIMEOUT_MS);

    expect(queryGate()).toBeNull();
  });

  test('do not cover the editor when no passcode is set', async () => {
    await launchWith({ hunts });
    await tap(/^Open Garden/);
    await suspendApp(BACKGROUND_TIMEOUT_MS);

    expect(queryGate()).toBeNull();
  });
});

test('a long inactive state, as under an iOS prompt, does not lock', async () => {
  await launchAndUnlock('Settings');
  await setAppState('inactive');
  await advanceTime(BACKGROUND_TIMEOUT_MS);
  await setAppState('active');

  expect(queryGate()).toBeNull();
});

describe('the app switcher', () => {
  test('shows a cover in place of an unlocked planner screen', async () => {
    await launchAndUnlock('Settings');
    await setAppState('inactive');

    expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  });

  test('has its cover removed on return', async () => {
    await launchAndUnlock('Settings');
    await suspendApp(1000);

    expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
  });
});
