import { getRenderedText } from '../../support/accessibility';
import { advanceTime, launchApp, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { createFakeServices } from '../../support/fakeServices';
import { PASSCODE, queryGate } from '../../support/gate';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const { hide: hideSplashScreen } = require('expo-splash-screen');

const READ_ERROR_TITLE = 'Your hunts didn’t load';
const READ_DELAY_MS = 5000;
let services;
let writeSpies;

const countWrites = () => writeSpies.flatMap((spy) => spy.mock.calls).length;

/** Each read takes its snapshot at once and answers after `READ_DELAY_MS`. */
function delayReads() {
  const { readAll } = services.huntStore;
  services.huntStore.readAll = async () => {
    const storedValues = await readAll();
    return new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS, storedValues));
  };
}

beforeEach(() => {
  hideSplashScreen.mockClear();
  services = createFakeServices({
    hunts: [buildHunt({ eggs: [{ photoUri: 'bench.jpg' }] })],
    settings: { passcode: PASSCODE },
  });
  services.photoStorage.files.add('unreferenced.jpg');
  writeSpies = ['writeHunt', 'deleteHunt', 'writeSettings'].map((methodName) =>
    jest.spyOn(services.huntStore, methodName),
  );
});

describe('while stored data is loading', () => {
  let subscribe;

  beforeEach(() => {
    subscribe = jest.spyOn(services.billing, 'subscribe');
    delayReads();
    return launchApp(services);
  });

  test('nothing renders behind the splash screen', async () => {
    expect(getRenderedText()).toBe('');
    expect(hideSplashScreen).not.toHaveBeenCalled();

    await advanceTime(READ_DELAY_MS);
    expect(screen.getByText('Garden')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('nothing is written, and no purchase can overwrite the settings', async () => {
    expect(subscribe).not.toHaveBeenCalled();

    await advanceTime(READ_DELAY_MS);
    expect(subscribe).toHaveBeenCalled();
    expect(countWrites()).toBe(0);
  });
});

describe('after a read error', () => {
  beforeEach(() => {
    services.huntStore.shouldFailReads = true;
    return launchApp(services);
  });

  test('a retry replaces the splash screen, not an empty Home', () => {
    expect(screen.getByText(READ_ERROR_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('No hunts yet')).toBeNull();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('a failed retry writes and deletes nothing', async () => {
    await tap('Try again');

    expect(screen.getByText(READ_ERROR_TITLE)).toBeOnTheScreen();
    expect(countWrites()).toBe(0);
    expect(services.photoStorage.listPhotos()).toEqual(['bench.jpg', 'unreferenced.jpg']);
  });

  test('a successful retry loads the hunts and the passcode', async () => {
    services.huntStore.shouldFailReads = false;
    await tap('Try again');
    expect(screen.getByText('Garden')).toBeOnTheScreen();

    await tap('Settings');
    expect(queryGate()).toBeOnTheScreen();
  });

  test('a second, slow retry does not undo changes made after the first', async () => {
    services.huntStore.shouldFailReads = false;
    delayReads();
    await tap('Try again');
    await advanceTime(3000);
    await tap('Try again');
    await advanceTime(2000);
    await tap('Play Garden');
    await advanceTime(READ_DELAY_MS);

    expect(screen).toHavePathname('/play');
  });
});

describe('unreferenced photos', () => {
  test('are removed after a clean load', async () => {
    await launchApp(services);

    expect(services.photoStorage.listPhotos()).toEqual(['bench.jpg']);
  });

  test.each([
    ['a hunt is corrupt', (huntStore) => huntStore.huntJsons.set('corrupt', '{')],
    ['a hunt is newer', (huntStore) => huntStore.huntJsons.set('newer', '{"schemaVersion":99}')],
    ['the settings are corrupt', (huntStore) => (huntStore.settingsJson = '{')],
  ])('are kept when %s', async (_, damageStore) => {
    damageStore(services.huntStore);
    await launchApp(services);

    expect(services.photoStorage.listPhotos()).toContain('unreferenced.jpg');
  });
});
