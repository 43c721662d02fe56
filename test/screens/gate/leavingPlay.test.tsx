import { router } from 'expo-router';
import { act, fireEvent } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { ANDROID_BACK_CASES, testOnAndroid } from '../../support/androidBack';
import {
  advanceTime,
  doubleTap,
  enterCode,
  launchWith,
  pressAndroidBack,
  relaunchApp,
  screen,
  tap,
} from '../../support/app';
import { buildHunt } from '../../support/builders';
import { enterIncorrectCodes, PASSCODE, queryGate } from '../../support/gate';
import { launchPlay, TEXT_EGGS } from '../../support/play';

const settings = { passcode: PASSCODE };

/** Starts Play from the unlocked editor, which leaves the most history to go back to. */
async function startPlayFromEditor() {
  const services = await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })], settings });
  await tap(/^Open Garden/);
  await enterCode(PASSCODE);
  await tap('Play');
  return services;
}

const getNativeScreens = () => screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');

describe.each([
  ['Play', 0],
  ['the celebration', 3],
])('on %s', (_, foundCount) => {
  describe.each([['Back', () => tap('Back')], ...ANDROID_BACK_CASES])('%s', (_, requestExit) => {
    beforeEach(async () => {
      await launchPlay({ foundCount, settings });
      await requestExit();
    });

    test('does not get past the gate with an incorrect passcode', async () => {
      await enterIncorrectCodes(1);

      expect(screen.getByText('That’s not the passcode.')).toBeOnTheScreen();
      expect(screen).toHavePathname('/play');
    });

    test('leads to Home with the passcode', async () => {
      await enterCode(PASSCODE);

      expect(screen.getByText('Your hunts')).toBeOnTheScreen();
    });
  });
});

describe('in a Play started from the unlocked editor', () => {
  let services;

  beforeEach(async () => {
    services = await startPlayFromEditor();
  });

  test('Back asks for the passcode again', async () => {
    await tap('Back');

    expect(queryGate()).toBeOnTheScreen();
  });

  test('closing the gate returns to the clue', async () => {
    await tap('Back');
    await tap('Close');

    expect(screen.getByText('First clue')).toBeOnTheScreen();
  });

  test('a double tap on Back leaves the gate open', async () => {
    await doubleTap('Back', 'Close');

    expect(queryGate()).toBeOnTheScreen();
  });

  testOnAndroid('repeated Android back neither leaves Play nor closes the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    for (let index = 0; index < 5; index += 1) await pressAndroidBack();

    expect(screen).toHavePathname('/play');
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('the iOS swipe is disabled and has no screen to return to', () => {
    expect(getNativeScreens().map(({ props }) => props)).toMatchObject([
      { gestureEnabled: false, preventNativeDismiss: true },
    ]);
    expect(router.canGoBack()).toBe(false);
  });

  test('a native dismissal does not get past the gate', async () => {
    fireEvent(getNativeScreens()[0], 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    await advanceTime(500);

    expect(screen).toHavePathname('/play');
  });

  test('replacing the route does not get past the gate', async () => {
    act(() => router.replace('/'));
    await advanceTime(500);

    expect(screen).toHavePathname('/play');
  });

  test('a force-close and relaunch does not get past the gate', async () => {
    await tap('Back');
    await relaunchApp(services);
    expect(screen.getByText('First clue')).toBeOnTheScreen();

    await tap('Back');
    expect(queryGate()).toBeOnTheScreen();
  });

  test('a cancelled Back is not carried out when a later gate is passed', async () => {
    await tap('Back');
    await tap('Close');
    await tap('Grown-up help');
    await enterCode(PASSCODE);

    expect(screen).toHavePathname('/play');
  });
});

testOnAndroid('Android back leaves Play at once when no passcode is set', async () => {
  await launchPlay();
  await pressAndroidBack();

  expect(screen).toHavePathname('/');
});
