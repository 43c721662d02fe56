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
  return createStore<HuntsState>((set, get) => {
    function createEditContext(): EditContext {
      return {
        now: new Date().toISOString(),
        createId: randomUUID,
        isPremium: settings.getState().settings.premium,
        customClueCount: countCustomClues([...get().hunts.values()]),
      };
    }

    /** Deletes photo files only after the record that referenced them has been replaced. */
    async function writeRecord(
      huntId: string,
      write: () => Promise<void>,
      obsoleteFiles: string[],
    ) {
      const isSaved = await writeQueue.getState().enqueueWrite(`hunt:${huntId}`, write);
      if (isSaved) obsoleteFiles.forEach((fileName) => photoStorage.deletePhoto(fileName));
      return isSaved;
    }

    function commitHunt(hunt: Hunt, previousFiles: string[]): HuntChange {
      set({ hunts: new Map(get().hunts).set(hunt.id, hunt) });
      const currentFiles = new Set(getPhotoFileNames(hunt));
      const saveResult = writeRecord(
        hunt.id,
        () => huntStore.writeHunt(hunt.id, serializeValue(hunt)),
        previousFiles.filter((fileName) => !currentFiles.has(fileName)),
      );
      return { hunt, saveResult };
    }

    return {
      hunts: new Map(),
      parseFailures: [],

      getHunt(huntId) {
        const hunt = get().hunts.get(huntId);
        if (!hunt) throw new Error(`No hunt has huntId "${huntId}".`);
        return hunt;
      },

      addHunt: (create) => commitHunt(create(createEditContext()), []),

      editHunt(huntId, edit) {
        const hunt = get().getHunt(huntId);
        const context = createEditContext();
        const editedHunt = { ...edit(hunt, context), updatedAt: context.now };
        return commitHunt(editedHunt, getPhotoFileNames(hunt));
      },

      deleteHunt(huntId) {
        const photoFiles = getPhotoFileNames(get().getHunt(huntId));
        const hunts = new Map(get().hunts);
        hunts.delete(huntId);
        set({ hunts });
        return writeRecord(huntId, () => huntStore.deleteHunt(huntId), photoFiles);
      },
    };
  });
}
