import { addTextEgg, createHunt, removeEgg, setHuntOptions } from '../../lib/huntEdits';
import { markEggFound } from '../../lib/huntProgress';
import { HuntRuleError } from '../../lib/huntRules';
import { buildHunt, buildRiddleEggs } from '../support/builders';
import { loadStores, loadStoresWith } from '../support/stores';

const garden = buildHunt({ eggs: [{ photoUri: 'tree.jpg' }, { photoUri: 'gate.jpg' }] });
const attic = buildHunt({ name: 'Attic', eggs: [{ text: 'Look up' }] });

const renameHunt = (hunt) => setHuntOptions(hunt, { name: 'Renamed' });
const addClue = (hunt, context) => addTextEgg(hunt, { text: 'Look down' }, context);
const removeFirstEgg = (hunt) => removeEgg(hunt, hunt.eggs[0].id);

let app;

const editHunt = (hunt, edit) => app.hunts.getState().editHunt(hunt.id, edit).saveResult;
const deleteHunt = (hunt) => app.hunts.getState().deleteHunt(hunt.id);
const getHunt = (hunt) => app.hunts.getState().getHunt(hunt.id);
const getStoredNames = () => app.huntStore.getStoredHunts().map(({ name }) => name);

beforeEach(async () => {
  app = await loadStoresWith({ hunts: [garden, attic] });
});

describe('saving', () => {
  it('stores a new hunt', async () => {
    await app.hunts.getState().addHunt((context) => createHunt('Park', context)).saveResult;
    expect(getStoredNames()).toEqual(['Garden', 'Attic', 'Park']);
  });

  it('shows an edit before its write ends', () => {
    void editHunt(garden, renameHunt);
    expect(getHunt(garden).name).toBe('Renamed');
  });

  it('stores the time of an edit', async () => {
    await editHunt(garden, (hunt, { now }) => setHuntOptions(hunt, { completionMessage: now }));
    const [{ updatedAt, completionMessage }] = app.huntStore.getStoredHunts();
    expect(updatedAt).toBe(completionMessage);
  });

  it('does not bring back a hunt deleted while its edit is pending', async () => {
    await Promise.all([editHunt(garden, renameHunt), deleteHunt(garden)]);
    expect(getStoredNames()).toEqual(['Attic']);
  });
});

describe('"Found it!"', () => {
  const hunts = Array.from({ length: 100 }, () =>
    buildHunt({ eggs: buildRiddleEggs(3), foundCount: 0 }),
  );
  const playedHunt = hunts[50];
  const markCurrentEggFound = (hunt, { now }) => markEggFound(hunt, hunt.currentEggId, now);

  beforeEach(async () => {
    app = await loadStoresWith({ hunts });
  });

  it('writes exactly one hunt of 100, and no settings', async () => {
    const writeHunt = jest.spyOn(app.huntStore, 'writeHunt');
    const writeSettings = jest.spyOn(app.huntStore, 'writeSettings');
    await editHunt(playedHunt, markCurrentEggFound);
    expect([...writeHunt.mock.calls, ...writeSettings.mock.calls]).toEqual([
      [playedHunt.id, expect.any(String)],
    ]);
  });

  it('resumes at the next egg after a relaunch', async () => {
    await editHunt(playedHunt, markCurrentEggFound);
    app = await loadStores(app.services);
    expect(getHunt(playedHunt).currentEggId).toBe(playedHunt.eggs[1].id);
  });
});

describe('the free limit', () => {
  it('counts custom clues across all hunts', () => {
    expect(() => editHunt(attic, addClue)).toThrow(HuntRuleError);
  });

  it.each([
    ['a custom egg is deleted from another hunt', () => editHunt(garden, removeFirstEgg)],
    ['another hunt is deleted', () => deleteHunt(garden)],
    ['Premium is on', () => app.settings.getState().updateSettings({ premium: true })],
  ])('allows a new clue after %s', async (_description, freeSlot) => {
    await freeSlot();
    await editHunt(attic, addClue);
    expect(getHunt(attic).eggs).toHaveLength(2);
  });
});

describe('photo files', () => {
  it('deletes the photo of a deleted egg', async () => {
    await editHunt(garden, removeFirstEgg);
    expect(app.photoStorage.listPhotos()).toEqual(['gate.jpg']);
  });

  it('deletes the photos of a deleted hunt', async () => {
    await deleteHunt(garden);
    expect(app.photoStorage.listPhotos()).toEqual([]);
  });
});

describe('while writes fail', () => {
  beforeEach(() => {
    app.huntStore.shouldFailWrites = true;
  });

  it('reports an edit as unsaved', async () => {
    expect(await editHunt(garden, renameHunt)).toBe(false);
  });

  it('keeps an edit in the state', async () => {
    await editHunt(garden, renameHunt);
    expect(getHunt(garden).name).toBe('Renamed');
  });

  it('saves an edit with the next change that succeeds', async () => {
    await editHunt(garden, renameHunt);
    app.huntStore.shouldFailWrites = false;
    await app.settings.getState().updateSettings({ soundOn: false });
    expect(getStoredNames()).toEqual(['Renamed', 'Attic']);
  });

  it('lets Play be left', async () => {
    await app.settings.getState().updateSettings({ activeHuntId: garden.id });
    await app.settings.getState().updateSettings({ activeHuntId: null });
    expect(app.settings.getState().settings.activeHuntId).toBeNull();
  });

  it.each([
    ['egg', () => editHunt(garden, removeFirstEgg)],
    ['hunt', () => deleteHunt(garden)],
  ])('keeps the photos of a deleted %s that is still stored', async (_description, remove) => {
    await remove();
    expect(app.photoStorage.listPhotos()).toEqual(['tree.jpg', 'gate.jpg']);
  });

  it('deletes the photos of a deleted hunt by the launch after a successful retry', async () => {
    await deleteHunt(garden);
    app.huntStore.shouldFailWrites = false;
    await app.writeQueue.getState().retryWrites();
    await loadStores(app.services);
    expect(app.photoStorage.listPhotos()).toEqual([]);
  });
});
