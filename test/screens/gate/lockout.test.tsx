import { advanceTime, enterCode, relaunchApp, screen, tap } from '../../support/app';
import { enterIncorrectCodes, getCountdownSeconds, PASSCODE, shiftClock } from '../../support/gate';
import { launchPlay } from '../../support/play';

const HOUR_MS = 3_600_000;
let services;

async function reopenGate(whileClosed = async () => {}) {
  await tap('Close');
  await whileClosed();
  await tap('Back');
}

async function restartAtGate() {
  await relaunchApp(services);
  await tap('Back');
}

beforeEach(async () => {
  services = await launchPlay({ settings: { passcode: PASSCODE } });
  await tap('Back');
});

test('failed attempts are counted across closing the gate and restarting the app', async () => {
  await enterIncorrectCodes(2);
  await reopenGate();
  await enterIncorrectCodes(2);
  await restartAtGate();
  expect(getCountdownSeconds()).toBeNull();

  await enterIncorrectCodes(1);
  expect(getCountdownSeconds()).toBe(60);
});

test('the correct passcode clears the failed attempts', async () => {
  await enterIncorrectCodes(4);
  await enterCode(PASSCODE);
  await tap('Settings');
  await enterIncorrectCodes(4);

  expect(getCountdownSeconds()).toBeNull();
});

describe('after five incorrect passcodes', () => {
  beforeEach(() => enterIncorrectCodes(5));

  test('the wait counts down from 60 seconds', async () => {
    expect(getCountdownSeconds()).toBe(60);

    await advanceTime(59_000);
    expect(screen.getByText('Try again in 1 second')).toBeOnTheScreen();
  });

  test('the correct passcode is refused until the wait ends', async () => {
    await advanceTime(58_000);
    await enterCode(PASSCODE);
    expect(screen).toHavePathname('/play');

    await advanceTime(2000);
    await enterCode(PASSCODE);
    expect(screen).toHavePathname('/');
  });

  test.each([
    ['closing the gate', () => reopenGate()],
    ['restarting the app', restartAtGate],
    ['asking for grown-up help', () => tap('Close').then(() => tap('Grown-up help'))],
  ])('%s does not end the wait', async (_, interrupt) => {
    await interrupt();
    await enterCode(PASSCODE);

    expect(getCountdownSeconds()).not.toBeNull();
    expect(screen).toHavePathname('/play');
  });

  test('the hunt goes on meanwhile', async () => {
    await tap('Close');
    await tap('Found it!');

    expect(screen.getByText('Hooray!')).toBeOnTheScreen();
  });

  test('the wait also ends while the app is closed', async () => {
    shiftClock(60_000);
    await restartAtGate();
    await enterCode(PASSCODE);

    expect(screen).toHavePathname('/');
  });

  test('a clock set back does not lengthen the countdown', async () => {
    await advanceTime(20_000);
    shiftClock(-HOUR_MS);
    await advanceTime(40_000);
    await enterCode(PASSCODE);

    expect(screen).toHavePathname('/');
  });

  test('a clock set back while the app is closed costs at most 60 seconds', async () => {
    shiftClock(-HOUR_MS);
    await restartAtGate();
    expect(getCountdownSeconds()).toBeLessThanOrEqual(60);

    await reopenGate(() => advanceTime(60_000));
    expect(getCountdownSeconds()).toBeNull();
  });
});
