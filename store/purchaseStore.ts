import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GateState } from './gateStore';
import type { SettingsState } from './settingsStore';
import { startActiveTimeout } from '../services/activeTimeout';
import type { Billing } from '../services/billing/Billing';

const PURCHASE_TIMEOUT_MS = 15_000;

export type PurchaseNotice = 'purchased' | 'restored' | 'pending' | 'notFound' | 'unavailable';
type BillingOperation = 'loadPrice' | 'buy' | 'restore';

export interface PurchaseState {
  price: string | null;
  operation: BillingOperation | null;
  notice: PurchaseNotice | null;
  loadPrice(): Promise<void>;
  buyPremium(): Promise<void>;
  restorePremium(): Promise<void>;
  /** Rejects when the flag was not saved, so that the store's transaction stays unfinished. */
  grantPremium(): Promise<void>;
  clearNotice(): void;
}

export function createPurchaseStore(
  billing: Billing,
  settings: StoreApi<SettingsState>,
  gate: StoreApi<GateState>,
) {
  const { updateSettings } = settings.getState();
  const isPremium = () => settings.getState().settings.premium;
  let latestRequestId = 0;

  return createStore<PurchaseState>((set, get) => {
    /** The timeout only ends the busy state: a later answer still takes effect and replaces it. */
    async function runOperation(
      operation: BillingOperation,
      sendRequest: () => Promise<PurchaseNotice | null>,
    ) {
      // A price request can be superseded; a store sheet or sign-in prompt cannot.
      if (get().operation === 'buy' || get().operation === 'restore') return;
      const requestId = ++latestRequestId;
      const endSystemPrompt =
        operation === 'loadPrice' ? null : gate.getState().beginSystemPrompt();
      function finishOperation(notice: PurchaseNotice | null) {
        endSystemPrompt?.();
        if (requestId !== latestRequestId) return;
        const isSuperseded = get().notice === 'purchased' && notice !== 'restored';
        set({ operation: null, notice: isSuperseded ? 'purchased' : notice });
      }

      set({ operation, notice: null });
      const cancelTimeout = startActiveTimeout(PURCHASE_TIMEOUT_MS, () =>
        finishOperation('unavailable'),
      );
      const notice = await sendRequest().catch(() => 'unavailable' as const);
      cancelTimeout();
      finishOperation(notice);
    }

    return {
      price: null,
      operation: null,
      notice: null,

      loadPrice: () =>
        runOperation('loadPrice', async () => {
          set({ price: null });
          set({ price: await billing.getProduct() });
          return null;
        }),

      buyPremium: () =>
        runOperation('buy', async () => {
          const outcome = await billing.buy();
          if (outcome === 'success') await updateSettings({ premium: true });
          if (isPremium()) return 'purchased';
          if (outcome === 'cancelled') return null;
          return outcome === 'pending' ? 'pending' : 'unavailable';
        }),

      restorePremium: () =>
        runOperation('restore', async () => {
          const wasPremium = isPremium();
          const isFound = (await billing.restore()) === 'found';
          // A purchase that completed during the request is newer than its answer.
          const premium = isFound || (!wasPremium && isPremium());
          await updateSettings({ premium, lastRestoreAt: new Date().toISOString() });
          return premium ? 'restored' : 'notFound';
        }),

      async grantPremium() {
        if (!isPremium()) set({ notice: 'purchased' });
        const isSaved = await updateSettings({ premium: true });
        if (!isSaved) throw new Error('settings.premium could not be saved.');
      },

      clearNotice: () => set({ notice: null }),
    };
  });
}
