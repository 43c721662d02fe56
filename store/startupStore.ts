import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HuntsState } from './huntsStore';
import type { SettingsState } from './settingsStore';
import type { Hunt } from '../lib/hunt';
import { getPhotoFileNames } from '../lib/huntEdits';
import { DEFAULT_SETTINGS } from '../lib/settings';
import { parseHunt, parseSettings } from '../lib/storedValues';
import type { Services } from '../services/Services';

interface StartupState {
  loadStatus: 'loading' | 'failed' | 'loaded';
  loadData(): Promise<void>;
}

export function createStartupStore(
  { huntStore, photoStorage }: Services,
  hunts: StoreApi<HuntsState>,
  settings: StoreApi<SettingsState>,
) {
  function deleteUnreferencedPhotos(loadedHunts: Hunt[]) {
    const referencedFileNames = new Set(loadedHunts.flatMap(getPhotoFileNames));
    try {
      for (const fileName of photoStorage.listPhotos()) {
        if (!referencedFileNames.has(fileName)) photoStorage.deletePhoto(fileName);
      }
    } catch {
      // The hunts have loaded, and the next launch repeats the cleanup.
    }
  }

  async function populateStores() {
    const { huntJsons, settingsJson } = await huntStore.readAll();
    const huntResults = huntJsons.map(parseHunt);
    const loadedHunts = huntResults.flatMap((result) => result.value ?? []);
    const parseFailures = huntResults.flatMap((result) => result.failure ?? []);
    const settingsResult = settingsJson === null ? null : parseSettings(settingsJson);

    hunts.setState({ hunts: new Map(loadedHunts.map((hunt) => [hunt.id, hunt])), parseFailures });
    settings.setState({
      settings: settingsResult?.value ?? DEFAULT_SETTINGS,
      parseFailure: settingsResult?.failure ?? null,
    });

    // iOS replaces a corrupt AsyncStorage manifest with an empty one, so no values is not proof.
    const hasValues = huntJsons.length > 0 || settingsJson !== null;
    const isCleanLoad = hasValues && parseFailures.length === 0 && !settingsResult?.failure;
    if (isCleanLoad) deleteUnreferencedPhotos(loadedHunts);
  }

  // A second load would replace changes that are not saved yet, so only a failure allows one.
  let hasStartedLoading = false;

  return createStore<StartupState>((set) => ({
    loadStatus: 'loading',
    async loadData() {
      if (hasStartedLoading) return;
      hasStartedLoading = true;
      try {
        await populateStores();
        set({ loadStatus: 'loaded' });
      } catch {
        hasStartedLoading = false;
        set({ loadStatus: 'failed' });
      }
    },
  }));
}
