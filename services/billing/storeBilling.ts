import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { AppState, Platform } from 'react-native';

import type { Billing, PurchaseOutcome, RestoreOutcome } from './Billing';

const PRODUCT_ID = 'cottontrail_premium';
const ERROR_EVENT_TIMEOUT_MS = 1000;

/** The outcome that a list of purchases proves, or null when it holds no Premium purchase. */
type OwnershipOutcome = 'success' | 'pending' | null;

/** Touches no native module until a method is called. */
export function createStoreBilling(): Billing {
  let grantPremium: (() => Promise<void>) | null = null;
  let hasUpdateListener = false;
  let activeBuy: Promise<PurchaseOutcome> | null = null;
  let resolveActiveBuy: ((outcome: PurchaseOutcome) => void) | null = null;

  async function connect(): Promise<void> {
    // iOS does not buffer events, so the listener precedes the connection and is never removed.
    if (!hasUpdateListener) {
      purchaseUpdatedListener((purchase) => void processPurchases([purchase]));
      hasUpdateListener = true;
    }
    if (!(await initConnection())) {
      throw new Error('initConnection returned false: purchases are restricted on this device.');
    }
  }

  async function grantAndFinish(purchases: Purchase[]): Promise<void> {
    if (!grantPremium) return;
    try {
      await grantPremium();
    } catch {
      // The purchases stay unfinished, and the next launch or foreground grants them again.
      return;
    }
    purchases.forEach(finishPurchase);
  }

  async function processPurchases(purchases: Purchase[]): Promise<OwnershipOutcome> {
    const premiumPurchases = purchases.filter(({ productId }) => productId === PRODUCT_ID);
    const paidPurchases = premiumPurchases.filter(
      ({ purchaseState }) => purchaseState === 'purchased',
    );
    let outcome: OwnershipOutcome = null;
    if (paidPurchases.length > 0) {
      await grantAndFinish(paidPurchases);
      outcome = 'success';
    } else if (premiumPurchases.some(({ purchaseState }) => purchaseState === 'pending')) {
      outcome = 'pending';
    }
    // Android leaves a request open when the purchase is dated before it, as with a fast clock.
    if (outcome) resolveActiveBuy?.(outcome);
    return outcome;
  }

  async function queryPurchases(): Promise<OwnershipOutcome> {
    await connect();
    return processPurchases(await getAvailablePurchases());
  }

  async function getProduct(): Promise<string> {
    await connect();
    const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
    // For an unknown id, iOS omits the product and Android returns one with an empty price.
    const price = products?.find(({ id }) => id === PRODUCT_ID)?.displayPrice;
    if (!price) throw new Error(`The store has no displayPrice for product ${PRODUCT_ID}.`);
    return price;
  }

  async function getFailureOutcome(error: unknown): Promise<PurchaseOutcome> {
    switch (error instanceof Object && 'code' in error ? error.code : null) {
      case ErrorCode.UserCancelled:
        return 'cancelled';
      case ErrorCode.DeferredPayment:
        return 'pending';
      case ErrorCode.AlreadyOwned:
        return (await queryPurchases().catch(() => null)) ?? 'error';
      default:
        return 'error';
    }
  }

  async function purchasePremium(): Promise<PurchaseOutcome> {
    try {
      await connect();
      return (await processPurchases(await requestPremiumPurchase())) ?? 'error';
    } catch (error) {
      return getFailureOutcome(error);
    }
  }

  function buy(): Promise<PurchaseOutcome> {
    // A store sheet cannot be closed from JavaScript, so a second call joins the open request.
    activeBuy ??= new Promise<PurchaseOutcome>((resolve) => {
      resolveActiveBuy = resolve;
      void purchasePremium().then(resolve);
    }).finally(() => {
      activeBuy = null;
      resolveActiveBuy = null;
    });
    return activeBuy;
  }

  async function restore(): Promise<RestoreOutcome> {
    await connect();
    const [syncResult] = await Promise.allSettled([restorePurchases()]);
    if ((await queryPurchases()) === 'success') return 'found';

    // An offline store can answer from an empty cache, so 'none' needs proof that it was reached.
    if (syncResult.status === 'rejected') throw syncResult.reason;
    if (Platform.OS === 'android') await getProduct();
    return 'none';
  }

  function subscribe(listener: () => Promise<void>): () => void {
    grantPremium = listener;
    // Neither store reliably replays a purchase that completed while the app was not running.
    const recoverPurchases = () => void queryPurchases().catch(() => null);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') recoverPurchases();
    });
    recoverPurchases();

    return () => {
      appStateSubscription.remove();
      if (grantPremium === listener) grantPremium = null;
    };
  }

  return { getProduct, buy, restore, subscribe };
}

/**
 * Resolves to at least one purchase, or rejects with the store's error. Android can resolve a failed
 * request to an empty array and send the reason only as an event, before or after that result.
 * Error events decide nothing else, because iOS also emits them for unrelated queries.
 */
async function requestPremiumPurchase(): Promise<Purchase[]> {
  let resolveErrorEvent: (error: unknown) => void;
  const errorEvent = new Promise<unknown>((resolve) => {
    resolveErrorEvent = resolve;
  });
  const errorSubscription = purchaseErrorListener((error) => resolveErrorEvent(error));
  let timer: ReturnType<typeof setTimeout> | undefined;

  try {
    const result = await requestPurchase({
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
      type: 'in-app',
    });
    const purchases = [result ?? []].flat();
    if (purchases.length > 0) return purchases;

    timer = setTimeout(
      () => resolveErrorEvent(new Error('requestPurchase returned no purchase and no error.')),
      ERROR_EVENT_TIMEOUT_MS,
    );
    throw await errorEvent;
  } finally {
    clearTimeout(timer);
    errorSubscription.remove();
  }
}

/**
 * Google refunds a purchase that stays unacknowledged for 3 days, and can fail to acknowledge without
 * an error, so each query finishes the purchase again until it is acknowledged.
 */
function finishPurchase(purchase: Purchase): void {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  finishTransaction({ purchase, isConsumable: false }).catch(() => null);
}
