import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeBilling } from '../../dev/fakeBilling';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

let options;
let grantPremium;

function launchApp() {
  grantPremium = jest.fn(async () => {});
  const billing = createFakeBilling(() => options);
  billing.subscribe(grantPremium);
  return billing;
}

beforeEach(async () => {
  jest.useFakeTimers();
  options = { outcome: 'success', delayMs: 0 };
  await AsyncStorage.clear();
});

test.each([
  ['success', 'success', 1],
  ['cancelled', 'cancelled', 0],
  ['pending', 'pending', 0],
  ['error', 'error', 0],
  ['unavailable', 'error', 0],
])('the outcome %s resolves buy to %s with %i grants', async (outcome, expected, grantCount) => {
  options.outcome = outcome;
  await expect(launchApp().buy()).resolves.toBe(expected);
  expect(grantPremium).toHaveBeenCalledTimes(grantCount);
});

test.each(['getProduct', 'restore'])('an unavailable store rejects %s', async (methodName) => {
  options.outcome = 'unavailable';
  await expect(launchApp()[methodName]()).rejects.toThrow('unavailable');
});

test('a slow purchase grants only after the delay', async () => {
  options.delayMs = 20_000;
  void launchApp().buy();
  await jest.advanceTimersByTimeAsync(19_999);
  expect(grantPremium).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(grantPremium).toHaveBeenCalled();
});

test('after a reinstall, Premium returns only through restore', async () => {
  await launchApp().buy();
  const billing = launchApp();
  await jest.runAllTimersAsync();
  expect(grantPremium).not.toHaveBeenCalled();
  await expect(billing.restore()).resolves.toBe('found');
});

test('approving a pending purchase grants Premium', async () => {
  options.outcome = 'pending';
  const billing = launchApp();
  await billing.buy();
  await billing.approvePendingPurchase();
  expect(grantPremium).toHaveBeenCalledTimes(1);
});

test('approving without a pending purchase grants nothing', async () => {
  await launchApp().approvePendingPurchase();
  expect(grantPremium).not.toHaveBeenCalled();
});

test('restore finds nothing after a refund', async () => {
  const billing = launchApp();
  await billing.buy();
  await billing.refundPurchase();
  await expect(billing.restore()).resolves.toBe('none');
});
