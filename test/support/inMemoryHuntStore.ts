import { parseHunt, parseSettings, serializeValue } from '../../lib/storedValues';

/** A `HuntStore` whose values and failures a test can set and inspect. */
export function createInMemoryHuntStore({ hunts = [], settings = null } = {}) {
  function assertWritable() {
    if (store.shouldFailWrites) throw new Error('The write failed: shouldFailWrites is set.');
  }

  const store = {
    huntJsons: new Map(hunts.map((hunt) => [hunt.id, serializeValue(hunt)])),
    settingsJson: settings && serializeValue(settings),
    shouldFailReads: false,
    shouldFailWrites: false,

    getStoredHunts: () => [...store.huntJsons.values()].map((json) => parseHunt(json).value),
    getStoredSettings: () => store.settingsJson && parseSettings(store.settingsJson).value,

    async readAll() {
      if (store.shouldFailReads) throw new Error('The read failed: shouldFailReads is set.');
      return { huntJsons: [...store.huntJsons.values()], settingsJson: store.settingsJson };
    },
    async writeHunt(id, json) {
      assertWritable();
      store.huntJsons.set(id, json);
    },
    async deleteHunt(id) {
      assertWritable();
      store.huntJsons.delete(id);
    },
    async writeSettings(json) {
      assertWritable();
      store.settingsJson = json;
    },
  };
  return store;
}
