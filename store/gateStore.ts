import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SettingsState } from './settingsStore';

export interface GateRequest {
  challenge: 'passcode' | 'adultCheck';
  isDismissible: boolean;
  onPass: () => void;
}

export interface GateState {
  /** Whether the planner's routes are open. Never stored, so a relaunch locks them. */
  isUnlocked: boolean;
  /** The gate is shown while this is set. */
  request: GateRequest | null;
  setUnlocked(isUnlocked: boolean): void;
  /** Calls `onPass` after the passcode is entered, or at once when unlocked or none is set. */
  requirePasscode(onPass: () => void): void;
  /** Calls `onPass` after the passcode is entered, or after the adult check when none is set. */
  requireAdult(onPass: () => void): void;
  /** Shows the gate over an unlocked planner screen, which stays mounted. */
  showPlannerGate(): void;
  passGate(): void;
  dismissGate(): void;
  /** Marks a permission prompt or store sheet as open until the returned function is called. */
  beginSystemPrompt(): () => void;
  isSystemPromptOpen(): boolean;
}

export function createGateStore(settings: StoreApi<SettingsState>) {
  const hasPasscode = () => settings.getState().settings.passcode !== null;
  const openPrompts = new Set<symbol>();

  return createStore<GateState>((set, get) => ({
    isUnlocked: false,
    request: null,

    setUnlocked: (isUnlocked) => set({ isUnlocked }),

    requirePasscode(onPass) {
      if (hasPasscode() && !get().isUnlocked) get().requireAdult(onPass);
      else onPass();
    },

    requireAdult(onPass) {
      const challenge = hasPasscode() ? 'passcode' : 'adultCheck';
      set({ request: { challenge, isDismissible: true, onPass } });
    },

    showPlannerGate() {
      if (!hasPasscode() || !get().isUnlocked) return;
      set({ request: { challenge: 'passcode', isDismissible: false, onPass: () => {} } });
    },

    passGate() {
      const { request } = get();
      set({ request: null });
      request?.onPass();
    },

    dismissGate() {
      if (get().request?.isDismissible) set({ request: null });
    },

    beginSystemPrompt() {
      const prompt = Symbol();
      openPrompts.add(prompt);
      return () => openPrompts.delete(prompt);
    },

    isSystemPromptOpen: () => openPrompts.size > 0,
  }));
}
