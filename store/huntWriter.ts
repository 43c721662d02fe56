import type { StoreApi } from 'zustand/vanilla';

import type { WriteQueueState } from './writeQueueStore';
import type { Hunt } from '../lib/hunt';
import { getPhotoFileNames } from '../lib/huntEdits';
import { serializeValue } from '../lib/storedValues';
import type { Services } from '../services/Services';

/** What the stored value of a hunt can still hold until its latest change is saved. */
interface UnsavedChange {
  customClueCount: number;
  photoFileNames: Set<string>;
  /** Undefined for a deletion. */
  latestHunt: Hunt | undefined;
}

/** Persists hunts, and releases their photo files and clue slots only once that has succeeded. */
export function createHuntWriter(
  { huntStore, photoStorage }: Services,
  writeQueue: StoreApi<WriteQueueState>,
) {
  const unsavedChanges = new Map<string, UnsavedChange>();

  async function writeChange(huntId: string, change: UnsavedChange) {
    const hunt = change.latestHunt;
    await (hunt ? huntStore.writeHunt(huntId, serializeValue(hunt)) : huntStore.deleteHunt(huntId));
    if (unsavedChanges.get(huntId) !== change) return;
    unsavedChanges.delete(huntId);
    const keptFileNames = new Set(hunt && getPhotoFileNames(hunt));
    for (const fileName of change.photoFileNames) {
      if (!keptFileNames.has(fileName)) photoStorage.deletePhoto(fileName);
    }
  }

  return {
    /** Resolves to whether `latestHunt`, or the deletion when it is undefined, was saved. */
    saveChange(huntId: string, previousHunt: Hunt | undefined, latestHunt: Hunt | undefined) {
      const earlierChange = unsavedChanges.get(huntId);
      const change: UnsavedChange = {
        customClueCount: Math.max(
          earlierChange?.customClueCount ?? 0,
          previousHunt?.customClues.length ?? 0,
        ),
        photoFileNames: new Set([
          ...(earlierChange?.photoFileNames ?? []),
          ...(previousHunt ? getPhotoFileNames(previousHunt) : []),
        ]),
        latestHunt,
      };
      unsavedChanges.set(huntId, change);
      return writeQueue
        .getState()
        .enqueueWrite(`hunt:${huntId}`, () => writeChange(huntId, change));
    },

    /** Counts deleted custom clues that a restart would bring back, outside `excludedHuntId`. */
    countUnsavedClueDeletions(excludedHuntId?: string): number {
      let deletionCount = 0;
      for (const [huntId, { customClueCount, latestHunt }] of unsavedChanges) {
        if (huntId === excludedHuntId) continue;
        deletionCount += Math.max(0, customClueCount - (latestHunt?.customClues.length ?? 0));
      }
      return deletionCount;
    },
  };
}

export type HuntWriter = ReturnType<typeof createHuntWriter>;
