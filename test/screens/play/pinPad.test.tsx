import { ANDROID_BACK_CASES } from '../../support/androidBack';
import { advanceTime, doubleTap, enterCode, relaunchApp, screen, tap } from '../../support/app';
import {
  enterIncorrectCodes,
  getCountdownSeconds,
  PASSCODE,
  shiftClock,
  suspendApp,
} from '../../support/gate';
import { getFoundFlags, launchPlay } from '../../support/play';

const PIN = '2468';
const HOUR_MS = 3_600_000;

async function openPinPad(pin = PIN) {
  const services = await launchPlay({
    eggs: [
      { text: 'First clue', pin },
      { text: 'Second clue', pin: '1357' },
    ],
    settings: { passcode: PASSCODE },
  });
  await tap('Found it!');
  return services;
}

async function reopenPinPad(whileClosed = async () => {}) {
  await tap('Close');
  await whileClosed();
  await tap('Found it!');
}

describe('the PIN pad', () => {
  test.each(['0042', '00000', '135790'])('has a slot per digit and accepts %s', async (pin) => {
    const services = await openPinPad(pin);
    expect(screen.getByLabelText(`0 of ${pin.length} digits entered`)).toBeOnTheScreen();

    await enterCode(pin);
    expect(getFoundFlags(services)).toEqual([true, false]);
  });

  test('does not submit before the last digit', async () => {
    const services = await openPinPad('0042');
    await enterCode('042');

    expect(screen.getByLabelText('3 of 4 digits entered')).toBeOnTheScreen();
    expect(getFoundFlags(services)).toEqual([false, false]);
  });

  test.each([
    ['another egg’s PIN', '1357'],
    ['the passcode', PASSCODE],
  ])('rejects %s and empties the slots', async (_, code) => {
    const services = await openPinPad();
    await enterCode(code);

    expect(screen.getByText('Not quite. Try again!')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
    expect(getFoundFlags(services)).toEqual([false, false]);
  });

  test('lets a mistyped digit be deleted', async () => {
    const services = await openPinPad();
    await tap('Delete digit');
    await enterCode('249');
    await tap('Delete digit');
    await enterCode('68');

    expect(getFoundFlags(services)).toEqual([true, false]);
  });

  test('gets no digit from a double tap on Found it!', async () => {
    await launchPlay({ eggs: [{ text: 'Clue', pin: PIN }] });
    await doubleTap('Found it!', '0');

    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  test('does not hit Undo with a double tap on the last digit', async () => {
    const services = await openPinPad();
    await enterCode('246');
    await doubleTap('8', 'Undo');

    expect(getFoundFlags(services)).toEqual([true, false]);
  });

  test.each([['Close', () => tap('Close')], ...ANDROID_BACK_CASES])(
    'closes with %s and leaves the egg unfound',
    async (_, closePad) => {
      const services = await openPinPad();
      await closePad();

      expect(screen.getByText('First clue')).toBeOnTheScreen();
      expect(getFoundFlags(services)).toEqual([false, false]);
    },
  );

  test('forgets typed digits when it is closed', async () => {
    await openPinPad();
    await enterCode('24');
    await reopenPinPad();

    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });

  test('accepts the PIN on the fifth attempt', async () => {
    const services = await openPinPad();
    await enterIncorrectCodes(4);
    await enterCode(PIN);

    expect(getFoundFlags(services)).toEqual([true, false]);
  });

  test('counts failed attempts across closing it and restarting the app', async () => {
    const services = await openPinPad();
    await enterIncorrectCodes(2);
    await reopenPinPad();
    await enterIncorrectCodes(2);
    await relaunchApp(services);
    await tap('Found it!');
    await enterIncorrectCodes(1);

    expect(getCountdownSeconds()).toBe(30);
  });
});

describe('after five incorrect PINs', () => {
  let services;

  beforeEach(async () => {
    services = await openPinPad();
    await enterIncorrectCodes(5);
  });

  test('the wait counts down from 30 seconds', async () => {
    expect(getCountdownSeconds()).toBe(30);

    await advanceTime(10_000);
    expect(getCountdownSeconds()).toBe(20);
  });

  test('the correct PIN is refused until the wait ends', async () => {
    await advanceTime(28_000);
    await enterCode(PIN);
    expect(getFoundFlags(services)).toEqual([false, false]);

    await advanceTime(2000);
    await enterCode(PIN);
    expect(getFoundFlags(services)).toEqual([true, false]);
  });

  test('the end of the wait grants five new attempts', async () => {
    await advanceTime(30_000);
    await enterIncorrectCodes(4);
    expect(getCountdownSeconds()).toBeNull();

    await enterIncorrectCodes(1);
    expect(getCountdownSeconds()).toBe(30);
  });

  test.each([
    ['closing the pad', () => reopenPinPad()],
    ['restarting the app', () => relaunchApp(services).then(() => tap('Found it!'))],
  ])('the wait survives %s', async (_, interrupt) => {
    await interrupt();
    await enterCode(PIN);

    expect(getCountdownSeconds()).not.toBeNull();
    expect(getFoundFlags(services)).toEqual([false, false]);
  });

  test.each([
    ['the pad is closed', () => reopenPinPad(() => advanceTime(30_000))],
    ['the app is suspended', () => suspendApp(30_000).then(() => advanceTime(1000))],
  ])('the wait also ends while %s', async (_, passTime) => {
    await passTime();
    await enterCode(PIN);

    expect(getFoundFlags(services)).toEqual([true, false]);
  });

  test('another egg’s pad still works', async () => {
    await reopenPinPad(() => tap('Egg 2, not found yet'));
    await enterCode('1357');

    expect(getFoundFlags(services)).toEqual([false, true]);
  });

  test('the passcode still works', async () => {
    await tap('Close');
    await tap('Back');
    await enterCode(PASSCODE);

    expect(screen).toHavePathname('/');
  });

  test('a clock set back does not lengthen the countdown', async () => {
    await advanceTime(10_000);
    shiftClock(-HOUR_MS);
    await advanceTime(20_000);
    await enterCode(PIN);

    expect(getFoundFlags(services)).toEqual([true, false]);
  });

  test('a clock set back while the app is closed costs at most 30 seconds', async () => {
    shiftClock(-HOUR_MS);
    await relaunchApp(services);
    await tap('Found it!');
    expect(getCountdownSeconds()).toBeLessThanOrEqual(30);

    await reopenPinPad(() => advanceTime(30_000));
    expect(getCountdownSeconds()).toBeNull();
  });
});
