import { fireEvent } from 'expo-router/testing-library';

import { advanceTime, enterCode, launchWith, relaunchApp, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import {
  enterIncorrectCodes,
  getCountdownSeconds,
  getSumAnswer,
  holdAdultCheckButton,
  passAdultCheck,
  PASSCODE,
  SUM_PATTERN,
} from '../../support/gate';
import { TEXT_EGGS } from '../../support/play';

const INCORRECT_ANSWER = '000';
const hunts = [buildHunt({ eggs: TEXT_EGGS, foundCount: 1 })];
let services;

const getStoredPasscode = () => services.huntStore.getStoredSettings().passcode;
const queryKeypad = () => screen.queryByRole('button', { name: 'Delete digit' });

beforeEach(async () => {
  services = await launchWith({ hunts, settings: { passcode: PASSCODE, premium: true } });
  await tap('Settings');
});

describe('the hold', () => {
  beforeEach(() => tap('Forgot passcode?'));

  test('shows the sum only while it lasts', async () => {
    expect(screen.queryByText(SUM_PATTERN)).toBeNull();
    await holdAdultCheckButton(1000, () => {
      expect(screen.getByText(SUM_PATTERN)).toBeOnTheScreen();
    });
    expect(screen.queryByText(SUM_PATTERN)).toBeNull();
  });

  test('is not completed by a tap or by shorter holds', async () => {
    await tap(/Hold for 3 seconds/);
    await holdAdultCheckButton(2800);
    await holdAdultCheckButton(2800);

    expect(queryKeypad()).toBeNull();
  });

  test('leads to the keypad and does not clear the passcode by itself', async () => {
    await holdAdultCheckButton();

    expect(queryKeypad()).toBeOnTheScreen();
    expect(getStoredPasscode()).toBe(PASSCODE);
  });

  test('is also an accessibility action', async () => {
    const button = screen.getByRole('button', { name: /Hold for 3 seconds/ });
    const [{ name: actionName }] = button.props.accessibilityActions;
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } });
    await enterCode(getSumAnswer());

    expect(getStoredPasscode()).toBeNull();
  });
});

describe('an incorrect answer', () => {
  afterEach(() => jest.spyOn(Math, 'random').mockRestore());

  test('keeps the passcode and draws a new sum', async () => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(0.1);
    await tap('Forgot passcode?');
    await holdAdultCheckButton();
    const previousAnswer = getSumAnswer();
    random.mockReturnValue(0.9);
    await enterCode(INCORRECT_ANSWER);
    await enterCode(previousAnswer);

    expect(getSumAnswer()).not.toBe(previousAnswer);
    expect(getStoredPasscode()).toBe(PASSCODE);
  });

  test('counts towards the same lockout as an incorrect passcode', async () => {
    await enterIncorrectCodes(3);
    await tap('Forgot passcode?');
    await holdAdultCheckButton();
    await enterIncorrectCodes(2, INCORRECT_ANSWER);
    await relaunchApp(services);
    await tap('Settings');

    expect(getCountdownSeconds()).not.toBeNull();
  });
});

test('the adult check is refused until a passcode lockout ends', async () => {
  await enterIncorrectCodes(5);
  await tap('Forgot passcode?');
  await passAdultCheck();
  expect(getStoredPasscode()).toBe(PASSCODE);

  await advanceTime(60_000);
  await enterCode(getSumAnswer());
  expect(getStoredPasscode()).toBeNull();
});

test('closing the adult check keeps the passcode, and the next gate asks for it', async () => {
  await tap('Forgot passcode?');
  await holdAdultCheckButton();
  await tap('Close');
  await tap('Settings');

  expect(screen.getByText('Enter the secret-keeper passcode.')).toBeOnTheScreen();
});

describe('the correct answer', () => {
  beforeEach(async () => {
    await tap('Forgot passcode?');
    await passAdultCheck();
  });

  test('clears the passcode, and keeps the hunts and Premium', () => {
    expect(services.huntStore.getStoredSettings()).toMatchObject({ passcode: null, premium: true });
    expect(services.huntStore.getStoredHunts()).toEqual(hunts);
  });

  test('offers a new passcode, then continues to the requested screen', async () => {
    await tap('Set a new passcode');
    await enterCode('0042');
    await enterCode('0042');

    expect(getStoredPasscode()).toBe('0042');
    expect(screen).toHavePathname('/settings');
  });

  test('continues without a passcode when the offer is declined', async () => {
    await tap('Not now');

    expect(screen.getByText('Set passcode')).toBeOnTheScreen();
  });
});

test('the adult check leads back to the passcode', async () => {
  await tap('Forgot passcode?');
  await tap('I remember the passcode');
  await enterCode(PASSCODE);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
