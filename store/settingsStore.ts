import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WriteQueueState } from './writeQueueStore';
import { DEFAULT_SETTINGS, type Settings } from '../lib/settings';
import { serializeValue, type ParseFailure } from '../lib/storedValues';
import type { HuntStore } from '../services/storage/HuntStore';

export interface SettingsState {
  settings: Settings;
  /** While set, the stored value is left untouched and changes stay in memory. */
  parseFailure: ParseFailure | null;
  /** Resolves to whether the change was saved. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
  /** Replaces the stored value with the defaults. */
  resetSettings(): Promise<boolean>;
}

export function createSettingsStore(huntStore: HuntStore, writeQueue: StoreApi<WriteQueueState>) {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    parseFailure: null,

    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      if (get().parseFailure) return false;
      return writeQueue
        .getState()
        .enqueueWrite('settings', () => huntStore.writeSettings(serializeValue(settings)));
    },

    resetSettings() {
      set({ parseFailure: null });
      return get().updateSettings(DEFAULT_SETTINGS);
    },
  }));
}
