import { createHunt } from '../../lib/huntEdits';
import { createStores } from '../../store/createStores';
import { buildHunt, buildSettings } from '../support/builders';
import { createFakeServices } from '../support/fakeServices';
import { loadStores, loadStoresWith } from '../support/stores';

const garden = buildHunt({ name: 'Garden', eggs: [{ photoUri: 'garden.jpg' }] });
const attic = buildHunt({ name: 'Attic', eggs: [{ photoUri: 'attic.jpg' }] });
const ALL_FILES = ['garden.jpg', 'attic.jpg', 'unreferenced.jpg'];

const UNREADABLE_VALUES = [
  ['truncated', 'corrupt', (json) => json.slice(0, -10)],
  ['from a newer schemaVersion', 'newerVersion', (json) => json.replace(':1,', ':2,')],
];

let services;
let huntStore;
let photoStorage;

const getHunts = ({ hunts }) => [...hunts.getState().hunts.values()];
const getLoadStatus = ({ startup }) => startup.getState().loadStatus;
const addHunt = ({ hunts }) =>
  hunts.getState().addHunt((context) => createHunt('Park', context)).saveResult;

beforeEach(() => {
  services = createFakeServices({ hunts: [garden, attic], settings: { passcode: '0042' } });
  ({ huntStore, photoStorage } = services);
  photoStorage.files.add('unreferenced.jpg');
});

describe('a clean load', () => {
  it('reports loading until the data is read', () => {
    expect(getLoadStatus(createStores(services))).toBe('loading');
  });

  it('opens every hunt', async () => {
    expect(getHunts(await loadStores(services))).toEqual([garden, attic]);
  });

  it('applies the stored settings', async () => {
    const { settings } = await loadStores(services);
    expect(settings.getState().settings).toEqual(buildSettings({ passcode: '0042' }));
  });

  it('deletes only unreferenced photos', async () => {
    await loadStores(services);
    expect(photoStorage.listPhotos()).toEqual(['garden.jpg', 'attic.jpg']);
  });

  it('succeeds when the photo directory cannot be listed', async () => {
    photoStorage.listPhotos = () => {
      throw new Error('The photo directory is unreadable.');
    };
    expect(getLoadStatus(await loadStores(services))).toBe('loaded');
  });

  it('keeps unsaved changes when loading is requested again', async () => {
    const app = await loadStores(services);
    huntStore.shouldFailWrites = true;
    await addHunt(app);
    await app.startup.getState().loadData();
    expect(getHunts(app)).toHaveLength(3);
  });
});

describe('empty storage', () => {
  it('starts without a passcode or Premium, and with sound on', async () => {
    const { settings } = await loadStoresWith();
    expect(settings.getState()).toMatchObject({
      settings: { passcode: null, premium: false, soundOn: true, lastRestoreAt: null },
      parseFailure: null,
    });
  });

  it('is not written to', async () => {
    expect(await (await loadStoresWith()).huntStore.readAll()).toEqual({
      huntJsons: [],
      settingsJson: null,
    });
  });

  it('keeps photos, since iOS reports a corrupt manifest as empty', async () => {
    huntStore.huntJsons.clear();
    huntStore.settingsJson = null;
    await loadStores(services);
    expect(photoStorage.listPhotos()).toEqual(ALL_FILES);
  });
});

describe.each(UNREADABLE_VALUES)('a hunt that is %s', (_description, failure, changeJson) => {
  let unreadableJson;
  let app;

  beforeEach(async () => {
    unreadableJson = changeJson(huntStore.huntJsons.get(garden.id));
    huntStore.huntJsons.set(garden.id, unreadableJson);
    app = await loadStores(services);
  });

  it('is reported', () => {
    expect(app.hunts.getState().parseFailures).toEqual([failure]);
  });

  it('lets the other hunts open', () => {
    expect(getHunts(app)).toEqual([attic]);
  });

  it('stays untouched by later changes', async () => {
    await addHunt(app);
    await app.hunts.getState().deleteHunt(attic.id);
    expect(huntStore.huntJsons.get(garden.id)).toBe(unreadableJson);
  });

  it('prevents photo cleanup', () => {
    expect(photoStorage.listPhotos()).toEqual(ALL_FILES);
  });
});

describe.each(UNREADABLE_VALUES)('settings that are %s', (_description, failure, changeJson) => {
  let unreadableJson;
  let app;

  beforeEach(async () => {
    unreadableJson = changeJson(huntStore.settingsJson);
    huntStore.settingsJson = unreadableJson;
    app = await loadStores(services);
  });

  it('are reported', () => {
    expect(app.settings.getState().parseFailure).toBe(failure);
  });

  it('are not overwritten by a change', async () => {
    await app.settings.getState().updateSettings({ soundOn: false });
    expect(huntStore.settingsJson).toBe(unreadableJson);
  });

  it('prevent photo cleanup', () => {
    expect(photoStorage.listPhotos()).toEqual(ALL_FILES);
  });

  it('are readable after a reset', async () => {
    await app.settings.getState().resetSettings();
    expect(huntStore.getStoredSettings()).toEqual(buildSettings());
  });

  it('keep every hunt through a reset', async () => {
    await app.settings.getState().resetSettings();
    expect(getHunts(await loadStores(services))).toEqual([garden, attic]);
  });
});

describe('a read error', () => {
  let app;

  beforeEach(async () => {
    huntStore.shouldFailReads = true;
    app = await loadStores(services);
  });

  it('is reported', () => {
    expect(getLoadStatus(app)).toBe('failed');
  });

  it('prevents photo cleanup', () => {
    expect(photoStorage.listPhotos()).toEqual(ALL_FILES);
  });

  it('writes no default settings', () => {
    expect(huntStore.getStoredSettings().passcode).toBe('0042');
  });

  it('opens the hunts on a successful retry', async () => {
    huntStore.shouldFailReads = false;
    await app.startup.getState().loadData();
    expect([getLoadStatus(app), getHunts(app)]).toEqual(['loaded', [garden, attic]]);
  });
});
