import { act } from 'expo-router/testing-library';

import { advanceTime, launchApp, relaunchApp, screen, setAppState, tap } from '../../support/app';
import { createFakeServices } from '../../support/fakeServices';
import { openRoute } from '../../support/navigation';
import {
  BUY_LABEL,
  expectPremiumOffer,
  getButton,
  PREMIUM,
  queryButton,
} from '../../support/planner';

const UNAVAILABLE = 'Purchase unavailable, try later';
const UNLOCKED = 'Premium unlocked. Thank you!';
const TIMEOUT_MS = 15_000;
let services;

async function launchPremium(billingOptions, settings = {}) {
  services = createFakeServices({ settings });
  Object.assign(services.billingOptions, billingOptions);
  await launchApp(services);
  await openRoute('/premium');
}

/** Loads the price at once, and applies `billingOptions` from the tap on. */
async function launchAndTap(actionName, billingOptions) {
  await launchPremium();
  Object.assign(services.billingOptions, billingOptions);
  await tap(actionName);
}

const getSettings = () => services.huntStore.getStoredSettings();

describe('the offer', () => {
  test('lists the benefits and the price from the store', async () => {
    services = createFakeServices();
    jest.spyOn(services.billing, 'getProduct').mockResolvedValue('4,49 €');

    await launchApp(services);
    await openRoute('/premium');

    expect(screen.getByText('48 hiding spots, 200 riddles')).toBeOnTheScreen();
    expect(getButton('Unlock for 4,49 €')).toBeEnabled();
  });

  test('cannot be bought while the price loads', async () => {
    await launchPremium({ delayMs: 2000 });
    expect(getButton('Getting the price…')).toBeDisabled();

    await advanceTime(2000);

    expectPremiumOffer();
  });

  test('shows the unavailable message when the price times out', async () => {
    await launchPremium({ delayMs: 60_000 });

    await advanceTime(TIMEOUT_MS);

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  test('is not made to an owner', async () => {
    await launchPremium({ outcome: 'unavailable' }, PREMIUM);

    expect(screen.getByText('It’s all yours')).toBeOnTheScreen();
    expect(queryButton(/^Unlock/)).toBeNull();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });
});

describe('without a price', () => {
  beforeEach(() => launchPremium({ outcome: 'unavailable' }));

  test('the unavailable message has a retry that loads the offer', async () => {
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    services.billingOptions.outcome = 'success';

    await tap('Try again');

    expectPremiumOffer();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  test('Restore still works', async () => {
    jest.spyOn(services.billing, 'restore').mockResolvedValue('found');

    await tap('Restore purchases');

    expect(screen.getByText('Premium restored')).toBeOnTheScreen();
    expect(getSettings().premium).toBe(true);
  });

  test('Close still works', async () => {
    await tap('Close');

    expect(screen).toHavePathname('/');
  });
});

describe('a purchase', () => {
  test('that succeeds says so and survives a relaunch', async () => {
    await launchAndTap(BUY_LABEL);
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();

    await relaunchApp(services);
    await tap('Settings');

    expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
  });

  test('that is cancelled returns to the offer silently', async () => {
    await launchAndTap(BUY_LABEL, { outcome: 'cancelled' });

    expect(getButton(BUY_LABEL)).toBeEnabled();
    expect(screen.queryByText(/unavailable|cancel/i)).toBeNull();
    expect(getSettings().premium).toBe(false);
  });

  test('that fails shows the unavailable message and leaves Premium off', async () => {
    await launchAndTap(BUY_LABEL, { outcome: 'error' });

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(getSettings().premium).toBe(false);
  });

  test('that awaits approval says so, and unlocks when it is approved', async () => {
    await launchAndTap(BUY_LABEL, { outcome: 'pending' });
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(getSettings().premium).toBe(false);

    await act(() => services.billing.approvePendingPurchase());

    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });

  test('that is approved after a relaunch unlocks Premium', async () => {
    await launchAndTap(BUY_LABEL, { outcome: 'pending' });
    await relaunchApp(services);

    await act(() => services.billing.approvePendingPurchase());

    expect(getSettings().premium).toBe(true);
  });
});

describe('a slow purchase', () => {
  beforeEach(() => launchAndTap(BUY_LABEL, { delayMs: 2 * TIMEOUT_MS }));

  test('shows a busy state that blocks another request', () => {
    expect(getButton('Waiting for the store…')).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  test('counts as an error after 15 seconds', async () => {
    await advanceTime(TIMEOUT_MS - 1000);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();

    await advanceTime(1000);

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(getSettings().premium).toBe(false);
  });

  test('does not time out behind the store sheet', async () => {
    await setAppState('inactive');
    await advanceTime(TIMEOUT_MS + 5000);
    await setAppState('active');

    expect(getButton('Waiting for the store…')).toBeOnTheScreen();
  });

  test('that succeeds after the timeout replaces the error', async () => {
    await advanceTime(2 * TIMEOUT_MS);

    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  });

  test('unlocks Premium after its screen was closed', async () => {
    await tap('Close');

    await advanceTime(2 * TIMEOUT_MS);

    expect(getSettings().premium).toBe(true);
  });
});

describe('Restore', () => {
  test('without a purchase shows "No purchase found" and records the time', async () => {
    await launchAndTap('Restore purchases');

    expect(screen.getByText('No purchase found')).toBeOnTheScreen();
    expect(getSettings()).toMatchObject({ premium: false, lastRestoreAt: expect.any(String) });
  });

  test.each([
    ['is unreachable', { outcome: 'unavailable' }],
    ['times out', { delayMs: 60_000 }],
  ])('shows the unavailable message when the store %s', async (_, billingOptions) => {
    await launchAndTap('Restore purchases', billingOptions);

    await advanceTime(TIMEOUT_MS);

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(getSettings().lastRestoreAt).toBeNull();
  });

  test('that timed out cannot undo a later purchase with its stale answer', async () => {
    let answerRestore;
    await launchPremium();
    services.billing.restore = () => new Promise((resolve) => (answerRestore = resolve));
    await tap('Restore purchases');
    await advanceTime(TIMEOUT_MS);
    await tap(BUY_LABEL);

    await act(async () => answerRestore('none'));

    expect(getSettings().premium).toBe(true);
  });
});
