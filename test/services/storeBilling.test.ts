import { AppState, Platform } from 'react-native';

import { createStoreBilling } from '../../services/billing/storeBilling';
import { buildPurchase, emitPurchase, mockStore, resetMockStore } from '../mocks/expoIap';

jest.mock('expo-iap', () => require('../mocks/expoIap'));

const FINISHED = { id: 'transaction-1', isConsumable: false };
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let billing;
let grantPremium;
let appStateListeners;

async function launchApp() {
  const unsubscribe = billing.subscribe(grantPremium);
  await flushPromises();
  return unsubscribe;
}

async function setAppState(state) {
  appStateListeners.forEach((listener) => listener(state));
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers();
  resetMockStore();
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  grantPremium = jest.fn(async () => {});
  billing = createStoreBilling();
});

describe('connection', () => {
  test('creating the service calls no native function', () => {
    expect(mockStore.callLog).toEqual([]);
  });

  test('the update listener is registered once, before the first connection', async () => {
    await billing.getProduct();
    await billing.getProduct();
    expect(mockStore.callLog).toEqual([
      'purchaseUpdatedListener',
      'initConnection',
      'initConnection',
    ]);
  });

  test('a failed connection is retried by the next call', async () => {
    mockStore.connection = 'restricted';
    await launchApp();
    mockStore.connection = 'online';
    await expect(billing.getProduct()).resolves.toBe('€4,49');
  });
});

describe('getProduct', () => {
  test("resolves to the store's price unchanged", async () => {
    await expect(billing.getProduct()).resolves.toBe('€4,49');
  });

  test('rejects when the store does not know the product', async () => {
    mockStore.productIds = [];
    await expect(billing.getProduct()).rejects.toThrow('cottontrail_premium');
  });

  test.each(['restricted', 'offline'])('rejects when the store is %s', async (connection) => {
    mockStore.connection = connection;
    await expect(billing.getProduct()).rejects.toThrow();
  });
});

describe('restore', () => {
  beforeEach(async () => {
    await launchApp();
  });

  test('finds and grants an earlier purchase', async () => {
    mockStore.purchases = [buildPurchase()];
    await expect(billing.restore()).resolves.toBe('found');
    expect(grantPremium).toHaveBeenCalled();
  });

  test('finds a cached purchase while offline', async () => {
    Object.assign(mockStore, { connection: 'offline', cachedPurchases: [buildPurchase()] });
    await expect(billing.restore()).resolves.toBe('found');
  });

  test('resolves to none when a reachable store holds no purchase', async () => {
    await expect(billing.restore()).resolves.toBe('none');
  });

  test('does not count an unpaid purchase', async () => {
    mockStore.purchases = [buildPurchase({ purchaseState: 'pending' })];
    await expect(billing.restore()).resolves.toBe('none');
  });

  test.each([
    { connection: 'offline' },
    { connection: 'restricted' },
    { queryErrorCode: 'service-error' },
  ])('rejects instead of denying a purchase with %j', async (state) => {
    Object.assign(mockStore, { purchases: [buildPurchase()], ...state });
    await expect(billing.restore()).rejects.toThrow();
  });
});

describe('subscribe', () => {
  test('a purchase completed while the app was closed is granted at launch, without a prompt', async () => {
    mockStore.purchases = [buildPurchase()];
    await launchApp();
    expect(grantPremium).toHaveBeenCalledTimes(1);
    expect(mockStore.finishedTransactions).toEqual([FINISHED]);
    expect(mockStore.signInPromptCount).toBe(0);
  });

  test('a purchase completed in the background is granted on foreground', async () => {
    await launchApp();
    mockStore.purchases = [buildPurchase()];
    await setAppState('background');
    expect(grantPremium).not.toHaveBeenCalled();
    await setAppState('active');
    expect(grantPremium).toHaveBeenCalledTimes(1);
  });

  test('a purchase whose grant failed is finished on the next foreground', async () => {
    mockStore.purchases = [buildPurchase()];
    grantPremium.mockRejectedValueOnce(new Error('The write failed.'));
    await launchApp();
    await setAppState('active');
    expect(mockStore.finishedTransactions).toEqual([FINISHED]);
  });

  test('a failed acknowledgement is repeated until Android confirms it', async () => {
    Object.assign(mockStore, { purchases: [buildPurchase()], canAcknowledge: false });
    await launchApp();
    mockStore.canAcknowledge = true;
    await setAppState('active');
    await setAppState('active');
    expect(mockStore.finishedTransactions).toHaveLength(Platform.OS === 'android' ? 2 : 3);
  });

  test('a purchase is left unfinished after unsubscribing', async () => {
    const unsubscribe = await launchApp();
    unsubscribe();
    emitPurchase(buildPurchase());
    await flushPromises();
    expect(grantPremium).not.toHaveBeenCalled();
    expect(mockStore.finishedTransactions).toEqual([]);
  });
});
