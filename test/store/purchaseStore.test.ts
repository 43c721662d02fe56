import { emitAppState } from '../mocks/appState';
import { NOW } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { loadStoresWith } from '../support/stores';

const TIMEOUT_MS = 15_000;

let app;
let purchase;

const getState = () => app.purchase.getState();
const getStoredSettings = () => app.huntStore.getStoredSettings();
const enablePremium = () => app.settings.getState().updateSettings({ premium: true });
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts `operation` while `billingMethod` hangs, and returns the function that answers it. */
function startSlowRequest(billingMethod, operation) {
  const deferred = createDeferred();
  jest.spyOn(app.billing, billingMethod).mockReturnValueOnce(deferred.promise);
  const result = operation();
  return (answer) => {
    deferred.resolve(answer);
    return result;
  };
}

const startSlowPriceRequest = () => startSlowRequest('getProduct', purchase.loadPrice);
const startSlowPurchase = () => startSlowRequest('buy', purchase.buyPremium);
const startSlowRestore = () => startSlowRequest('restore', purchase.restorePremium);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  app = await loadStoresWith({ settings: {} });
  purchase = getState();
  app.billing.subscribe(purchase.grantPremium);
});

afterEach(() => jest.useRealTimers());

describe('the price', () => {
  it('is the string from the store, unchanged', async () => {
    await startSlowPriceRequest()('3,99\u00A0€');
    expect(getState()).toMatchObject({ price: '3,99\u00A0€', operation: null, notice: null });
  });

  it('is absent when the store is unreachable', async () => {
    app.billingOptions.outcome = 'unavailable';
    await purchase.loadPrice();
    expect(getState()).toMatchObject({ price: null, notice: 'unavailable' });
  });

  it('replaces the error when it arrives after the timeout', async () => {
    const answer = startSlowPriceRequest();
    await advanceTime(TIMEOUT_MS);
    await answer('£2.99');
    expect(getState()).toMatchObject({ price: '£2.99', notice: null });
  });

  it('does not block Restore while it loads', async () => {
    startSlowPriceRequest();
    await purchase.restorePremium();
    await advanceTime(TIMEOUT_MS);
    expect(getState().notice).toBe('notFound');
  });
});

describe('a purchase', () => {
  it.each([
    ['success', 'purchased', true],
    ['cancelled', null, false],
    ['pending', 'pending', false],
    ['error', 'unavailable', false],
  ])('with outcome %s gives notice %s and stores premium %s', async (outcome, notice, premium) => {
    await startSlowPurchase()(outcome);
    expect({ ...getState(), ...getStoredSettings() }).toMatchObject({
      operation: null,
      notice,
      premium,
    });
  });

  it('reaches the store once for a double tap', async () => {
    const buy = jest.spyOn(app.billing, 'buy');
    await Promise.all([purchase.buyPremium(), purchase.buyPremium()]);
    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('unlocks Premium when it is approved later', async () => {
    app.billingOptions.outcome = 'pending';
    await purchase.buyPremium();
    await app.billing.approvePendingPurchase();
    expect([getState().notice, getStoredSettings().premium]).toEqual(['purchased', true]);
  });

  it('unlocks Premium even when the flag cannot be saved', async () => {
    app.huntStore.shouldFailWrites = true;
    await startSlowPurchase()('success');
    expect(app.settings.getState().settings.premium).toBe(true);
  });

  it('leaves the transaction unfinished when the flag cannot be saved', async () => {
    app.huntStore.shouldFailWrites = true;
    await expect(purchase.grantPremium()).rejects.toThrow();
  });

  it('is not announced again at each launch', async () => {
    await enablePremium();
    await purchase.grantPremium();
    expect(getState().notice).toBeNull();
  });
});

describe('the purchase timeout', () => {
  let answer;

  beforeEach(() => {
    answer = startSlowPurchase();
  });

  it('stays busy for less than 15 seconds', async () => {
    await advanceTime(TIMEOUT_MS - 1);
    expect(getState()).toMatchObject({ operation: 'buy', notice: null });
  });

  it('counts as an error at 15 seconds', async () => {
    await advanceTime(TIMEOUT_MS);
    expect(getState()).toMatchObject({ operation: null, notice: 'unavailable' });
  });

  it('ignores time behind the store sheet', async () => {
    emitAppState('inactive');
    await advanceTime(10 * TIMEOUT_MS);
    emitAppState('active');
    await advanceTime(TIMEOUT_MS - 1);
    expect(getState().operation).toBe('buy');
  });

  it('does not fire after an answer', async () => {
    await answer('cancelled');
    await advanceTime(TIMEOUT_MS);
    expect(getState().notice).toBeNull();
  });

  it('is replaced by a late success', async () => {
    await advanceTime(TIMEOUT_MS);
    await answer('success');
    expect([getState().notice, getStoredSettings().premium]).toEqual(['purchased', true]);
  });

  it('is replaced by a late success from the subscription', async () => {
    await advanceTime(TIMEOUT_MS);
    await purchase.grantPremium();
    expect([getState().notice, getStoredSettings().premium]).toEqual(['purchased', true]);
  });

  it('shows no error once the subscription has granted Premium', async () => {
    await purchase.grantPremium();
    await advanceTime(TIMEOUT_MS);
    expect(getState().notice).toBe('purchased');
  });
});

describe('Restore', () => {
  it('turns Premium on when a purchase is found', async () => {
    await startSlowRestore()('found');
    expect([getState().notice, getStoredSettings().premium]).toEqual(['restored', true]);
  });

  it('turns Premium off on a definite none', async () => {
    await enablePremium();
    await startSlowRestore()('none');
    expect([getState().notice, getStoredSettings().premium]).toEqual(['notFound', false]);
  });

  it.each(['found', 'none'])('stores the time of the answer %s', async (outcome) => {
    await startSlowRestore()(outcome);
    expect(getStoredSettings().lastRestoreAt).toBe(NOW);
  });

  it.each([
    ['is unreachable', { outcome: 'unavailable' }],
    ['does not answer in time', { delayMs: 2 * TIMEOUT_MS }],
  ])('changes no setting when the store %s', async (_description, billingOptions) => {
    await enablePremium();
    Object.assign(app.billingOptions, billingOptions);
    void purchase.restorePremium();
    await advanceTime(TIMEOUT_MS);
    expect({ ...getState(), ...getStoredSettings() }).toMatchObject({
      notice: 'unavailable',
      premium: true,
      lastRestoreAt: null,
    });
  });

  it('does not undo a purchase made while its late none was on the way', async () => {
    const answer = startSlowRestore();
    await advanceTime(TIMEOUT_MS);
    await purchase.buyPremium();
    await answer('none');
    expect(getStoredSettings().premium).toBe(true);
  });
});

describe('the background lock', () => {
  const isSuspended = () => app.gate.getState().isSystemPromptOpen();

  it.each([
    ['a purchase', startSlowPurchase, 'cancelled'],
    ['Restore', startSlowRestore, 'none'],
  ])('is suspended only until %s is answered', async (_description, startRequest, outcome) => {
    const answer = startRequest();
    const wasSuspended = isSuspended();
    await answer(outcome);
    expect([wasSuspended, isSuspended()]).toEqual([true, false]);
  });

  it('is not suspended by a price request, which shows no store sheet', () => {
    startSlowPriceRequest();
    expect(isSuspended()).toBe(false);
  });
});
