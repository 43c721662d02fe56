import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAsyncStorageHuntStore } from '../../services/storage/asyncStorageHuntStore';
import { createInMemoryHuntStore } from '../support/inMemoryHuntStore';

const STORAGE_ERROR = new Error('The database is unavailable.');

const WRITES = [
  ['writeHunt', 'setItem', ['first', '{}']],
  ['deleteHunt', 'removeItem', ['first']],
  ['writeSettings', 'setItem', ['{}']],
];

describe.each([
  {
    name: 'AsyncStorage',
    createStore: createAsyncStorageHuntStore,
    failRead: () => AsyncStorage.multiGet.mockRejectedValueOnce(STORAGE_ERROR),
    failWrite: (_store, nativeMethod) =>
      AsyncStorage[nativeMethod].mockRejectedValueOnce(STORAGE_ERROR),
  },
  {
    name: 'in-memory',
    createStore: createInMemoryHuntStore,
    failRead: (store) => (store.shouldFailReads = true),
    failWrite: (store) => (store.shouldFailWrites = true),
  },
])('the $name HuntStore', ({ createStore, failRead, failWrite }) => {
  let store;

  const readHuntJsons = async () => (await store.readAll()).huntJsons.sort();

  beforeEach(() => {
    store = createStore();
  });

  it('starts empty', async () => {
    expect(await store.readAll()).toEqual({ huntJsons: [], settingsJson: null });
  });

  it('returns every written hunt', async () => {
    await Promise.all([store.writeHunt('first', '"one"'), store.writeHunt('second', '"two"')]);
    expect(await readHuntJsons()).toEqual(['"one"', '"two"']);
  });

  it('replaces a hunt with the same id', async () => {
    await store.writeHunt('first', '"old"');
    await store.writeHunt('first', '"new"');
    expect(await readHuntJsons()).toEqual(['"new"']);
  });

  it('deletes only the hunt with the given id', async () => {
    await store.writeHunt('1', '"one"');
    await store.writeHunt('10', '"ten"');
    await store.deleteHunt('1');
    expect(await readHuntJsons()).toEqual(['"ten"']);
  });

  it('accepts the deletion of a hunt that was never written', async () => {
    await expect(store.deleteHunt('unknown')).resolves.not.toThrow();
  });

  it('replaces the settings', async () => {
    await store.writeSettings('"old"');
    await store.writeSettings('"new"');
    expect(await store.readAll()).toEqual({ huntJsons: [], settingsJson: '"new"' });
  });

  it('keeps hunts and settings apart', async () => {
    await store.writeSettings('"settings"');
    await store.writeHunt('settings', '"hunt"');
    expect(await store.readAll()).toEqual({ huntJsons: ['"hunt"'], settingsJson: '"settings"' });
  });

  it.each(['{"name":"🐣 عيد\\n"}', '{"name":', ''])(
    'returns the text %j unchanged',
    async (json) => {
      await store.writeHunt('first', json);
      await store.writeSettings(json);
      expect(await store.readAll()).toEqual({ huntJsons: [json], settingsJson: json });
    },
  );

  it('rejects a failed read', async () => {
    failRead(store);
    await expect(store.readAll()).rejects.toThrow();
  });

  it.each(WRITES)('rejects a failed %s', async (method, nativeMethod, parameters) => {
    failWrite(store, nativeMethod);
    await expect(store[method](...parameters)).rejects.toThrow();
  });
});

describe('the keys in AsyncStorage', () => {
  const store = createAsyncStorageHuntStore();

  it('are one per hunt and one for settings', async () => {
    await store.writeHunt('first', '{}');
    await store.writeHunt('second', '{}');
    await store.writeSettings('{}');
    expect(await AsyncStorage.getAllKeys()).toHaveLength(3);
  });

  it('are ignored when they belong to other code', async () => {
    await AsyncStorage.setItem('other-library:hunt:first', '{}');
    expect(await store.readAll()).toEqual({ huntJsons: [], settingsJson: null });
  });

  it('count as unreadable, not absent, when their values are lost', async () => {
    AsyncStorage.getAllKeys.mockResolvedValueOnce(['cottontrail:hunt:1', 'cottontrail:settings']);
    expect(await store.readAll()).toEqual({ huntJsons: [''], settingsJson: '' });
  });
});
