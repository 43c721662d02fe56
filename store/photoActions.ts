import type { StoreApi } from 'zustand/vanilla';

import type { HuntsState } from './huntsStore';
import { duplicateHunt } from '../lib/duplicateHunt';
import type { Hunt } from '../lib/hunt';
import { addPhotoEgg, getPhotoFileNames, removeEgg, updateEgg } from '../lib/huntEdits';
import { findEgg } from '../lib/huntProgress';
import { StorageFullError, type PhotoStorage } from '../services/photos/PhotoStorage';

/**
 * The changes that create photo files. Each writes its files before the record, and rejects with
 * `StorageFullError` or `HuntRuleError` having changed no hunt.
 */
export function createPhotoActions(photoStorage: PhotoStorage, hunts: StoreApi<HuntsState>) {
  const { addHunt, editHunt, getHunt } = hunts.getState();

  /** Deletes the files that `change` appends to its argument if it then throws. */
  async function runWithFileCleanup<Result>(change: (newFileNames: string[]) => Promise<Result>) {
    const newFileNames: string[] = [];
    try {
      return await change(newFileNames);
    } catch (error) {
      newFileNames.forEach((fileName) => photoStorage.deletePhoto(fileName));
      throw error;
    }
  }

  return {
    /** Resolves to the id of the new egg. */
    async addPhotoClue(huntId: string, captureUri: string): Promise<string> {
      const { hunt, saveResult } = await runWithFileCleanup(async (newFileNames) => {
        const fileName = await photoStorage.savePhoto(captureUri);
        newFileNames.push(fileName);
        return editHunt(huntId, (current, context) => addPhotoEgg(current, fileName, context));
      });
      const eggId = hunt.eggs.at(-1)?.id ?? '';
      if (await saveResult) return eggId;
      editHunt(huntId, (current) => removeEgg(current, eggId));
      throw new StorageFullError();
    },

    async replacePhoto(huntId: string, eggId: string, captureUri: string): Promise<void> {
      const fileName = await photoStorage.savePhoto(captureUri);
      const previousFileName = findEgg(getHunt(huntId), eggId)?.photoUri ?? null;
      const setPhoto = (photoUri: string | null) =>
        editHunt(huntId, (hunt) => updateEgg(hunt, eggId, { photoUri }));
      if (await setPhoto(fileName).saveResult) return;
      setPhoto(previousFileName);
      throw new StorageFullError();
    },

    copyHunt: (hunt: Hunt) =>
      runWithFileCleanup(async (newFileNames) => {
        const copiedFileNames = new Map<string, string>();
        for (const fileName of getPhotoFileNames(hunt)) {
          const copiedFileName = await photoStorage.copyPhoto(fileName);
          newFileNames.push(copiedFileName);
          copiedFileNames.set(fileName, copiedFileName);
        }
        // Throws if `hunt` was deleted meanwhile, which also deleted the files being copied.
        getHunt(hunt.id);
        return addHunt((context) => duplicateHunt(hunt, copiedFileNames, context));
      }),
  };
}
