import { createStoreBilling } from '../../services/billing/storeBilling';
import {
  buildPurchase,
  emitError,
  emitPurchase,
  mockStore,
  resetMockStore,
  storeSheet,
} from '../mocks/expoIap';

jest.mock('expo-iap', () => require('../mocks/expoIap'));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let billing;
let grantPremium;

/** Opens the store sheet, runs `actOnSheet`, and resolves to the outcome of `buy`. */
async function buyWith(actOnSheet) {
  const outcome = billing.buy();
  await flushPromises();
  await actOnSheet();
  await flushPromises();
  return outcome;
}

beforeEach(async () => {
  jest.useFakeTimers();
  resetMockStore();
  grantPremium = jest.fn(async () => {});
  billing = createStoreBilling();
  billing.subscribe(grantPremium);
  await flushPromises();
});

test('requests the one-time product from both stores', async () => {
  await buyWith(storeSheet.complete);
  expect(mockStore.requests).toEqual([
    {
      request: {
        apple: { sku: 'cottontrail_premium' },
        google: { skus: ['cottontrail_premium'] },
      },
      type: 'in-app',
    },
  ]);
});

test('a payment grants Premium and is finished without being consumed', async () => {
  expect(await buyWith(storeSheet.complete)).toBe('success');
  expect(grantPremium).toHaveBeenCalled();
  expect(mockStore.finishedTransactions).toContainEqual({
    id: 'transaction-1',
    isConsumable: false,
  });
});

test('the transaction stays unfinished until Premium is stored', async () => {
  grantPremium.mockReturnValue(new Promise(() => {}));
  void billing.buy();
  await flushPromises();
  storeSheet.complete();
  await flushPromises();
  expect(mockStore.finishedTransactions).toEqual([]);
});

test('a payment whose grant fails succeeds and stays unfinished', async () => {
  grantPremium.mockRejectedValue(new Error('The write failed.'));
  expect(await buyWith(storeSheet.complete)).toBe('success');
  expect(mockStore.finishedTransactions).toEqual([]);
});

test('a purchase that resolves without an event grants Premium', async () => {
  mockStore.updateListeners.clear();
  expect(await buyWith(storeSheet.complete)).toBe('success');
  expect(grantPremium).toHaveBeenCalledTimes(1);
});

test('a purchase event succeeds when the request never settles', async () => {
  expect(await buyWith(() => emitPurchase(buildPurchase()))).toBe('success');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['network-error', 'error'],
  ['already-owned', 'error'],
])('the error %s resolves to %s without a grant', async (code, expectedOutcome) => {
  expect(await buyWith(() => storeSheet.fail(code))).toBe(expectedOutcome);
  expect(grantPremium).not.toHaveBeenCalled();
});

test('already-owned grants the purchase that the store holds', async () => {
  mockStore.purchases = [buildPurchase()];
  expect(await buyWith(() => storeSheet.fail('already-owned'))).toBe('success');
  expect(grantPremium).toHaveBeenCalled();
});

test('already-owned is an error when the query fails', async () => {
  mockStore.queryErrorCode = 'service-error';
  expect(await buyWith(() => storeSheet.fail('already-owned'))).toBe('error');
});

test.each([
  ['before', () => [emitError('user-cancelled'), storeSheet.resolveEmpty()]],
  ['after', () => [storeSheet.resolveEmpty(), setTimeout(emitError, 0, 'user-cancelled')]],
])('an empty result takes its outcome from an error event %s it', async (_order, actOnSheet) => {
  expect(await buyWith(actOnSheet)).toBe('cancelled');
});

test('an empty result without an event is an error', async () => {
  const outcome = await buyWith(async () => {
    storeSheet.resolveEmpty();
    await jest.advanceTimersByTimeAsync(1000);
  });
  expect(outcome).toBe('error');
});

test('an error event from another query does not end the purchase', async () => {
  const outcome = await buyWith(async () => {
    emitError('query-product');
    await flushPromises();
    storeSheet.complete();
  });
  expect(outcome).toBe('success');
});

test.each([{ productId: 'another_product' }, { purchaseState: 'unknown' }])(
  'a purchase with %j grants nothing',
  async (overrides) => {
    expect(await buyWith(() => storeSheet.complete(buildPurchase(overrides)))).toBe('error');
    expect(grantPremium).not.toHaveBeenCalled();
  },
);

test('a purchase that awaits approval is neither granted nor finished', async () => {
  expect(await buyWith(storeSheet.defer)).toBe('pending');
  expect(grantPremium).not.toHaveBeenCalled();
  expect(mockStore.finishedTransactions).toEqual([]);
});

test('a later approval grants Premium', async () => {
  await buyWith(storeSheet.defer);
  emitPurchase(buildPurchase());
  await flushPromises();
  expect(grantPremium).toHaveBeenCalledTimes(1);
});

test('a second call joins the open request, however late', async () => {
  const firstOutcome = billing.buy();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await buyWith(storeSheet.complete)).toBe('success');
  expect(await firstOutcome).toBe('success');
  expect(mockStore.requests).toHaveLength(1);
});

test('a purchase can follow a cancelled one', async () => {
  await buyWith(() => storeSheet.fail('user-cancelled'));
  expect(await buyWith(storeSheet.complete)).toBe('success');
});

test('resolves to error when purchases are restricted', async () => {
  mockStore.connection = 'restricted';
  await expect(billing.buy()).resolves.toBe('error');
});
