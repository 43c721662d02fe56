import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HuntWriter } from './huntWriter';
import type { SettingsState } from './settingsStore';
import type { Hunt } from '../lib/hunt';
import { countCustomClues, type EditContext } from '../lib/huntRules';
import type { ParseFailure } from '../lib/storedValues';

export type HuntEdit = (hunt: Hunt, context: EditContext) => Hunt;

interface HuntChange {
  hunt: Hunt;
  /** Resolves to whether the write succeeded. The state keeps the change either way. */
  saveResult: Promise<boolean>;
}

export interface HuntsState {
  hunts: Map<string, Hunt>;
  /** One entry per stored hunt that could not be opened. */
  parseFailures: ParseFailure[];
  getHunt(huntId: string): Hunt;
  /** Throws `HuntRuleError` from `create`, and then changes nothing. */
  addHunt(create: (context: EditContext) => Hunt): HuntChange;
  /** Throws `HuntRuleError` from `edit`, and then changes nothing. */
  editHunt(huntId: string, edit: HuntEdit): HuntChange;
  /** Resolves to whether the deletion was saved. */
  deleteHunt(huntId: string): Promise<boolean>;
}

export function createHuntsStore(huntWriter: HuntWriter, settings: StoreApi<SettingsState>) {
  return createStore<HuntsState>((set, get) => {
    function createEditContext(editedHuntId?: string): EditContext {
      return {
        now: new Date().toISOString(),
        createId: randomUUID,
        isPremium: settings.getState().settings.premium,
        customClueCount:
          countCustomClues([...get().hunts.values()]) +
          huntWriter.countUnsavedClueDeletions(editedHuntId),
      };
    }

    /** An undefined `hunt` is a deletion. */
    function commitHunt(huntId: string, hunt: Hunt | undefined): Promise<boolean> {
      const hunts = new Map(get().hunts);
      const saveResult = huntWriter.saveChange(huntId, hunts.get(huntId), hunt);
      if (hunt) hunts.set(huntId, hunt);
      else hunts.delete(huntId);
      set({ hunts });
      return saveResult;
    }

    return {
      hunts: new Map(),
      parseFailures: [],

      getHunt(huntId) {
        const hunt = get().hunts.get(huntId);
        if (!hunt) throw new Error(`No hunt has huntId "${huntId}".`);
        return hunt;
      },

      addHunt(create) {
        const hunt = create(createEditContext());
        return { hunt, saveResult: commitHunt(hunt.id, hunt) };
      },

      editHunt(huntId, edit) {
        const context = createEditContext(huntId);
        const hunt = { ...edit(get().getHunt(huntId), context), updatedAt: context.now };
        return { hunt, saveResult: commitHunt(huntId, hunt) };
      },

      deleteHunt: (huntId) => commitHunt(huntId, undefined),
    };
  });
}
