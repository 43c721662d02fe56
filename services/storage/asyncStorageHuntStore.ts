import AsyncStorage from '@react-native-async-storage/async-storage';

import type { HuntStore } from './HuntStore';

const HUNT_KEY_PREFIX = 'cottontrail:hunt:';
const SETTINGS_KEY = 'cottontrail:settings';

/** Only a single key is atomic on iOS, so the hunt list is derived from the keys, not stored. */
export function createAsyncStorageHuntStore(): HuntStore {
  return {
    async readAll() {
      const keys = await AsyncStorage.getAllKeys();
      const entries = await AsyncStorage.multiGet([
        SETTINGS_KEY,
        ...keys.filter((key) => key.startsWith(HUNT_KEY_PREFIX)),
      ]);
      return {
        // A listed key without a value is reported as unreadable, which protects its photos.
        huntJsons: entries.filter(([key]) => key !== SETTINGS_KEY).map(([, json]) => json ?? ''),
        settingsJson: keys.includes(SETTINGS_KEY) ? (entries[0]?.[1] ?? '') : null,
      };
    },
    writeHunt: (id, json) => AsyncStorage.setItem(HUNT_KEY_PREFIX + id, json),
    deleteHunt: (id) => AsyncStorage.removeItem(HUNT_KEY_PREFIX + id),
    writeSettings: (json) => AsyncStorage.setItem(SETTINGS_KEY, json),
  };
}
