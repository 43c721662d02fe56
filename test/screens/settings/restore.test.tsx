import { advanceTime, doubleTap, launchWith, screen, tap } from '../../support/app';

const RESTORE_BUTTON = /^Restore purchases/;
const UNAVAILABLE_MESSAGE = 'Purchase unavailable, try later';

async function openSettings({ premium = false, isOwned = false } = {}) {
  const services = await launchWith({ settings: { premium } });
  jest.spyOn(services.billing, 'restore').mockResolvedValue(isOwned ? 'found' : 'none');
  await tap('Settings');
  return services;
}

function delayRestore({ billing }, delayMs) {
  billing.restore.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, 'found')),
  );
}

test('a found purchase unlocks Premium and records the check', async () => {
  const { huntStore } = await openSettings({ isOwned: true });
  await tap(RESTORE_BUTTON);

  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  expect(screen.getByText(/^Last checked/)).toBeOnTheScreen();
  expect(huntStore.getStoredSettings()).toMatchObject({
    premium: true,
    lastRestoreAt: expect.any(String),
  });
});

test.each([false, true])('no purchase leaves Premium off, when premium was %s', async (premium) => {
  const { huntStore } = await openSettings({ premium });
  await tap(RESTORE_BUTTON);

  expect(screen.getByText('No purchase found')).toBeOnTheScreen();
  expect(huntStore.getStoredSettings()).toMatchObject({
    premium: false,
    lastRestoreAt: expect.any(String),
  });
});

test.each([false, true])('an unreachable store leaves premium %s', async (premium) => {
  const { billing, huntStore } = await openSettings({ premium });
  billing.restore.mockRejectedValue(new Error('The store is unreachable.'));
  await tap(RESTORE_BUTTON);

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(huntStore.getStoredSettings()).toMatchObject({ premium, lastRestoreAt: null });
});

test('a double tap sends one request, and the row is busy until the answer', async () => {
  const services = await openSettings();
  delayRestore(services, 5000);
  await doubleTap(RESTORE_BUTTON);

  expect(services.billing.restore).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: RESTORE_BUTTON })).toBeBusy();
});

test('an answer after the 15-second timeout replaces the error', async () => {
  const services = await openSettings();
  delayRestore(services, 20_000);
  await tap(RESTORE_BUTTON);
  await advanceTime(15_000);
  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();

  await advanceTime(5000);
  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  expect(services.huntStore.getStoredSettings().premium).toBe(true);
});

test('a result is not shown again on the next visit', async () => {
  await openSettings();
  await tap(RESTORE_BUTTON);
  await tap('Back');
  await tap('Settings');

  expect(screen.queryByText('No purchase found')).toBeNull();
});
