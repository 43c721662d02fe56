import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SettingsState } from './settingsStore';
import type { WriteQueueState } from './writeQueueStore';
import type { Hunt } from '../lib/hunt';
import { getPhotoFileNames } from '../lib/huntEdits';
import { countCustomClues, type EditContext } from '../lib/huntRules';
import { serializeValue, type ParseFailure } from '../lib/storedValues';
import type { Services } from '../services/Services';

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

export function createHuntsStore(
  { huntStore, photoStorage }: Services,
  writeQueue: StoreApi<WriteQueueState>,
  settings: StoreApi<SettingsState>,
) {
  /** For each hunt with an unsaved change, the most custom clues that its stored value can hold. */
  const unsavedClueCounts = new Map<string, number>();

  return createStore<HuntsState>((set, get) => {
    /** A slot freed in another hunt counts as used until that is saved: a restart would undo it. */
    function countUsedSlots(editedHuntId?: string): number {
      const { hunts } = get();
      let slotCount = countCustomClues([...hunts.values()]);
      for (const [huntId, storedCount] of unsavedClueCounts) {
        const currentCount = hunts.get(huntId)?.customClues.length ?? 0;
        if (huntId !== editedHuntId) slotCount += Math.max(0, storedCount - currentCount);
      }
      return slotCount;
    }

    function createEditContext(editedHuntId?: string): EditContext {
      return {
        now: new Date().toISOString(),
        createId: randomUUID,
        isPremium: settings.getState().settings.premium,
        customClueCount: countUsedSlots(editedHuntId),
      };
    }

    async function writeHunt(huntId: string, hunt: Hunt | undefined) {
      await (hunt
        ? huntStore.writeHunt(huntId, serializeValue(hunt))
        : huntStore.deleteHunt(huntId));
      if (get().hunts.get(huntId) === hunt) unsavedClueCounts.delete(huntId);
    }

    /** Updates the state, then the stored value, then the photo files. No `hunt` is a deletion. */
    async function commitHunt(huntId: string, hunt: Hunt | undefined): Promise<boolean> {
      const hunts = new Map(get().hunts);
      const previousHunt = hunts.get(huntId);
      const previousCount = previousHunt?.customClues.length ?? 0;
      unsavedClueCounts.set(huntId, Math.max(unsavedClueCounts.get(huntId) ?? 0, previousCount));
      if (hunt) hunts.set(huntId, hunt);
      else hunts.delete(huntId);
      set({ hunts });

      const { enqueueWrite } = writeQueue.getState();
      const isSaved = await enqueueWrite(`hunt:${huntId}`, () => writeHunt(huntId, hunt));
      if (isSaved && previousHunt) {
        const keptFiles = new Set(hunt && getPhotoFileNames(hunt));
        for (const fileName of getPhotoFileNames(previousHunt)) {
          if (!keptFiles.has(fileName)) photoStorage.deletePhoto(fileName);
        }
      }
      return isSaved;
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
