import { getAnnouncements, getRenderedText } from '../../support/accessibility';
import { enterCode, launchWith, relaunchApp, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { PASSCODE, queryGate } from '../../support/gate';
import { TEXT_EGGS } from '../../support/play';

const NEW_PASSCODE = '0042';
const MISMATCH_MESSAGE = 'Those didn’t match. Start again.';
let services;

const getStoredPasscode = () => services.huntStore.getStoredSettings().passcode;

async function enterTwice(code, confirmation = code) {
  await enterCode(code);
  await enterCode(confirmation);
}

describe('setting a passcode', () => {
  beforeEach(async () => {
    services = await launchWith({ settings: {} });
    await tap('Settings');
    await tap(/^Set passcode/);
  });

  test('saves it after the second entry, with its leading zeros', async () => {
    await enterCode(NEW_PASSCODE);
    expect(getStoredPasscode()).toBeNull();

    await enterCode(NEW_PASSCODE);
    expect(getStoredPasscode()).toBe(NEW_PASSCODE);
  });

  test('returns to Settings without showing the digits', async () => {
    await enterTwice(NEW_PASSCODE);

    expect(screen.getByText('Passcode set')).toBeOnTheScreen();
    expect(screen.getByText('Change passcode')).toBeOnTheScreen();
    expect(getRenderedText()).not.toContain(NEW_PASSCODE);
  });

  test('guards Settings from the next visit', async () => {
    await enterTwice(NEW_PASSCODE);
    await tap('Back');
    await tap('Settings');

    expect(queryGate()).toBeOnTheScreen();
  });

  test('shows and announces a mismatch, and saves nothing', async () => {
    await enterTwice(NEW_PASSCODE, '0043');

    expect(screen.getByText(MISMATCH_MESSAGE)).toBeOnTheScreen();
    expect(getAnnouncements().at(-1)).toBe(MISMATCH_MESSAGE);
    expect(getStoredPasscode()).toBeNull();
  });

  test('starts again from the first entry after a mismatch', async () => {
    await enterTwice(NEW_PASSCODE, '0043');
    await enterCode('5678');
    expect(screen.queryByText(MISMATCH_MESSAGE)).toBeNull();

    await enterCode('5678');
    expect(getStoredPasscode()).toBe('5678');
  });

  test('saves nothing when it is closed between the entries', async () => {
    await enterCode(NEW_PASSCODE);
    await tap('Close');

    expect(getStoredPasscode()).toBeNull();
    expect(screen.queryByText('Clear passcode')).toBeNull();
  });

  test('reports a failed write', async () => {
    services.huntStore.shouldFailWrites = true;
    await enterTwice(NEW_PASSCODE);

    expect(screen.getByText('Your latest changes aren’t saved yet')).toBeOnTheScreen();
  });
});

test('the editor’s suggestion sets a passcode and returns to the editor', async () => {
  services = await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })] });
  await tap(/^Open Garden/);
  await tap(/Set a passcode/);
  await enterTwice(NEW_PASSCODE);

  expect(screen.getByRole('button', { name: 'Add egg' })).toBeOnTheScreen();
  expect(screen.queryByText(/Set a passcode/)).toBeNull();
});

describe('with a passcode', () => {
  beforeEach(async () => {
    services = await launchWith({ settings: { passcode: PASSCODE } });
    await tap('Settings');
    await enterCode(PASSCODE);
  });

  test('changing it makes the gate accept only the new one', async () => {
    await tap(/^Change passcode/);
    await enterTwice(NEW_PASSCODE);
    await relaunchApp(services);
    await tap('Settings');
    await enterCode(PASSCODE);
    expect(screen).toHavePathname('/');

    await enterCode(NEW_PASSCODE);
    expect(screen).toHavePathname('/settings');
  });

  test('an abandoned change keeps the old one', async () => {
    await tap(/^Change passcode/);
    await enterTwice(NEW_PASSCODE, '0043');
    await tap('Close');

    expect(getStoredPasscode()).toBe(PASSCODE);
  });

  test('clearing it removes the gate', async () => {
    await tap('Clear passcode');
    await tap('Clear');
    await relaunchApp(services);
    await tap('Settings');

    expect(screen.getByText('Set passcode')).toBeOnTheScreen();
  });

  test('cancelling the clearing keeps it', async () => {
    await tap('Clear passcode');
    await tap('Cancel');

    expect(getStoredPasscode()).toBe(PASSCODE);
  });
});

test('a new passcode that equals an egg PIN gets a warning', async () => {
  await launchWith({ hunts: [buildHunt({ eggs: [{ text: 'Clue', pin: NEW_PASSCODE }] })] });
  await tap('Settings');
  await tap(/^Set passcode/);
  await enterCode(NEW_PASSCODE);

  expect(screen.getByText('This is also an egg’s PIN')).toBeOnTheScreen();
});
