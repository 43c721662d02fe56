import { advanceTime, enterCode, launchWith, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { camera, openPhotoTab } from '../../support/camera';
import { PASSCODE, queryGate, suspendApp } from '../../support/gate';

// Android reports 'background' while a permission prompt or store sheet is open.
const PROMPT_DURATION_MS = 120_000;
const STORE_DELAY_MS = 5000;
let billingOptions;

async function unlockRoute(buttonName) {
  await tap(buttonName);
  await enterCode(PASSCODE);
}

beforeEach(async () => {
  ({ billingOptions } = await launchWith({
    hunts: [buildHunt()],
    settings: { passcode: PASSCODE },
  }));
});

describe('the store', () => {
  beforeEach(() => unlockRoute('Settings'));

  test('does not lock with its purchase sheet', async () => {
    await tap(/^Premium/);
    billingOptions.delayMs = STORE_DELAY_MS;
    await tap(/^Unlock for/);
    await suspendApp(PROMPT_DURATION_MS);
    await advanceTime(STORE_DELAY_MS);

    expect(screen.getByText('Premium unlocked. Thank you!')).toBeOnTheScreen();
  });

  test('does not lock with its sign-in prompt', async () => {
    billingOptions.delayMs = STORE_DELAY_MS;
    await tap(/^Restore purchases/);
    await suspendApp(PROMPT_DURATION_MS);

    expect(queryGate()).toBeNull();
  });

  test('does not prevent a lock after its sheet has closed', async () => {
    await tap(/^Premium/);
    billingOptions.outcome = 'cancelled';
    await tap(/^Unlock for/);
    await suspendApp(PROMPT_DURATION_MS);

    expect(queryGate()).toBeOnTheScreen();
  });

  test('does not prevent a lock with a price request, which shows no sheet', async () => {
    billingOptions.delayMs = STORE_DELAY_MS;
    await tap(/^Premium/);
    await suspendApp(PROMPT_DURATION_MS);

    expect(queryGate()).toBeOnTheScreen();
  });
});

describe('a long camera permission prompt', () => {
  beforeEach(async () => {
    Object.assign(camera, {
      permissionStatus: 'undetermined',
      promptAnswer: 'denied',
      promptDurationMs: PROMPT_DURATION_MS,
    });
    await unlockRoute(/^Open Garden/);
    await openPhotoTab();
    await advanceTime(PROMPT_DURATION_MS);
  });

  test('does not lock', () => {
    expect(screen.getByText('The camera is off')).toBeOnTheScreen();
  });

  test('does not prevent a lock after it is answered', async () => {
    await suspendApp(PROMPT_DURATION_MS);

    expect(queryGate()).toBeOnTheScreen();
  });
});
