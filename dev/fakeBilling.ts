import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing } from '../services/billing/Billing';

export const FAKE_OUTCOMES = ['success', 'cancelled', 'pending', 'error', 'unavailable'] as const;

export interface FakeBillingOptions {
  /** The result of `buy`. 'unavailable' also rejects `getProduct` and `restore`. */
  outcome: (typeof FAKE_OUTCOMES)[number];
  /** The delay before each method answers. */
  delayMs: number;
}

interface FakeBilling extends Billing {
  /** Completes the purchase that `buy` left pending. Does nothing when there is none. */
  approvePendingPurchase(): Promise<void>;
  /** Removes ownership without an event, as the stores do; the next Restore finds nothing. */
  refundPurchase(): Promise<void>;
}

export const DEFAULT_FAKE_BILLING_OPTIONS: FakeBillingOptions = { outcome: 'success', delayMs: 0 };

const SAMPLE_PRICE = '$3.99';
/** Outside the app's `cottontrail:` keys, so that ownership survives clearing the app's data. */
const OWNED_KEY = 'fake-store:owned';

/** Grants nothing at launch, so that Restore can be tried after a simulated reinstall. */
export function createFakeBilling(readOptions = () => DEFAULT_FAKE_BILLING_OPTIONS): FakeBilling {
  let grantPremium: (() => Promise<void>) | null = null;
  let hasPendingPurchase = false;

  async function waitForOutcome(): Promise<FakeBillingOptions['outcome']> {
    const { outcome, delayMs } = readOptions();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return outcome;
  }

  async function connect(): Promise<void> {
    if ((await waitForOutcome()) === 'unavailable') {
      throw new Error("The fake store's outcome is 'unavailable'.");
    }
  }

  async function completePurchase(): Promise<void> {
    hasPendingPurchase = false;
    // `buy` never rejects, even when a write fails.
    await AsyncStorage.setItem(OWNED_KEY, 'true').catch(console.warn);
    await grantPremium?.().catch(console.warn);
  }

  return {
    async getProduct() {
      await connect();
      return SAMPLE_PRICE;
    },

    async buy() {
      const outcome = await waitForOutcome();
      if (outcome === 'success') await completePurchase();
      if (outcome === 'pending') hasPendingPurchase = true;
      return outcome === 'unavailable' ? 'error' : outcome;
    },

    async restore() {
      await connect();
      if ((await AsyncStorage.getItem(OWNED_KEY)) === null) return 'none';
      await completePurchase();
      return 'found';
    },

    subscribe(listener) {
      grantPremium = listener;
      return () => {
        if (grantPremium === listener) grantPremium = null;
      };
    },

    async approvePendingPurchase() {
      if (hasPendingPurchase) await completePurchase();
    },

    refundPurchase: () => AsyncStorage.removeItem(OWNED_KEY),
  };
}
