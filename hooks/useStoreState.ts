import { useStore } from 'zustand';

import { useStores } from './AppProvider';
import { resolveTheme, type HuntTheme } from '../lib/themes';
import type { FeedbackState } from '../store/feedbackStore';
import type { GateState } from '../store/gateStore';
import type { HuntsState } from '../store/huntsStore';
import type { PurchaseState } from '../store/purchaseStore';
import type { SettingsState } from '../store/settingsStore';
import type { WriteQueueState } from '../store/writeQueueStore';

export function useHuntsStore<Value>(selector: (state: HuntsState) => Value): Value {
  return useStore(useStores().hunts, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function useGateStore<Value>(selector: (state: GateState) => Value): Value {
  return useStore(useStores().gate, selector);
}

export function usePurchaseStore<Value>(selector: (state: PurchaseState) => Value): Value {
  return useStore(useStores().purchase, selector);
}

export function useFeedbackStore<Value>(selector: (state: FeedbackState) => Value): Value {
  return useStore(useStores().feedback, selector);
}

export function useWriteQueueStore<Value>(selector: (state: WriteQueueState) => Value): Value {
  return useStore(useStores().writeQueue, selector);
}

export function useIsPremium(): boolean {
  return useSettingsStore((state) => state.settings.premium);
}

export function useResolvedTheme(theme: HuntTheme) {
  return resolveTheme(theme, useIsPremium());
}

/** Returns the id of the hunt that is open in Play, or null. */
export function useActiveHuntId(): string | null {
  const huntId = useSettingsStore((state) => state.settings.activeHuntId);
  const isStarted = useHuntsStore((state) => Boolean(state.hunts.get(huntId ?? '')?.startedAt));
  return isStarted ? huntId : null;
}
