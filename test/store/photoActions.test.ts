import { getPhotoFileNames } from '../../lib/huntEdits';
import { HuntRuleError } from '../../lib/huntRules';
import { StorageFullError } from '../../services/photos/PhotoStorage';
import { buildHunt } from '../support/builders';
import { createDeferred, flushPromises } from '../support/deferred';
import { loadStores, loadStoresWith } from '../support/stores';

const CAPTURE_URI = 'file:///cache/capture.jpg';
const ORIGINAL_FILES = ['tree.jpg', 'gate.jpg'];
const garden = buildHunt({
  eggs: [{ photoUri: 'tree.jpg', hint: 'Look up', pin: '0042' }, { photoUri: 'gate.jpg' }],
});

let app;

const getHunts = () => [...app.hunts.getState().hunts.values()];
const getStoredFileNames = () => app.huntStore.getStoredHunts().flatMap(getPhotoFileNames);
const ignoreError = () => {};
const addPhoto = () => app.photoActions.addPhotoClue(garden.id, CAPTURE_URI);
const replacePhoto = () => app.photoActions.replacePhoto(garden.id, garden.eggs[0].id, CAPTURE_URI);
const deleteHunt = (hunt) => app.hunts.getState().deleteHunt(hunt.id);
const disablePremium = () => app.settings.getState().updateSettings({ premium: false });

async function copyHunt() {
  const { hunt, saveResult } = await app.photoActions.copyHunt(garden);
  await saveResult;
  return hunt;
}

/** Returns the files that exist, and those that the record references, when its write starts. */
async function inspectFirstWrite(action) {
  let files;
  const { writeHunt } = app.huntStore;
  jest.spyOn(app.huntStore, 'writeHunt').mockImplementationOnce((huntId, json) => {
    files = {
      existingFiles: app.photoStorage.listPhotos(),
      referencedFiles: getPhotoFileNames(JSON.parse(json)),
    };
    return writeHunt(huntId, json);
  });
  await action();
  return files;
}

beforeEach(async () => {
  app = await loadStoresWith({ hunts: [garden], settings: { premium: true } });
});

describe.each([
  ['adding a photo clue', addPhoto],
  ['retaking a photo', replacePhoto],
  ['duplicating a hunt', copyHunt],
])('%s', (_description, action) => {
  it('writes the new files before the record, and deletes none until it is saved', async () => {
    const { existingFiles, referencedFiles } = await inspectFirstWrite(action);
    expect(new Set(existingFiles)).toEqual(new Set([...ORIGINAL_FILES, ...referencedFiles]));
  });

  it('leaves exactly the files that the stored hunts reference', async () => {
    await action();
    expect(app.photoStorage.listPhotos().sort()).toEqual(getStoredFileNames().sort());
  });

  it('rejects with StorageFullError on a full disk', async () => {
    app.photoStorage.isDiskFull = true;
    await expect(action()).rejects.toThrow(StorageFullError);
  });

  it('changes no hunt on a full disk', async () => {
    app.photoStorage.isDiskFull = true;
    await action().catch(ignoreError);
    expect(getHunts()).toEqual([garden]);
  });
});

describe.each([
  ['adding a photo clue', addPhoto],
  ['retaking a photo', replacePhoto],
])('%s when the record cannot be written', (_description, action) => {
  beforeEach(() => {
    app.huntStore.shouldFailWrites = true;
  });

  it('rejects with StorageFullError', async () => {
    await expect(action()).rejects.toThrow(StorageFullError);
  });

  it('leaves the eggs and the free slots as they were', async () => {
    await action().catch(ignoreError);
    expect(getHunts()).toMatchObject([{ eggs: garden.eggs, customClues: garden.customClues }]);
  });

  it('does not store the refused photo when writes recover', async () => {
    await action().catch(ignoreError);
    app.huntStore.shouldFailWrites = false;
    await app.writeQueue.getState().retryWrites();
    expect(getStoredFileNames()).toEqual(ORIGINAL_FILES);
  });

  it('leaves only the original files after the next launch', async () => {
    await action().catch(ignoreError);
    await loadStores(app.services);
    expect(app.photoStorage.listPhotos()).toEqual(ORIGINAL_FILES);
  });
});

describe('adding a photo clue', () => {
  it('resolves to the id of the stored egg', async () => {
    const eggId = await addPhoto();
    expect(app.huntStore.getStoredHunts()[0].eggs[2]).toMatchObject({
      id: eggId,
      clueType: 'customPhoto',
    });
  });

  it('gives the last free slot to only one of two simultaneous photos', async () => {
    await disablePremium();
    expect(await Promise.allSettled([addPhoto(), addPhoto()])).toMatchObject([
      { status: 'fulfilled' },
      { reason: expect.any(HuntRuleError) },
    ]);
  });

  it('deletes the file of a photo that the free limit refuses', async () => {
    await disablePremium();
    await addPhoto();
    await addPhoto().catch(ignoreError);
    expect(app.photoStorage.listPhotos()).toHaveLength(3);
  });
});

describe('retaking a photo', () => {
  it('changes only the file name of the egg', async () => {
    await replacePhoto();
    expect(getHunts()[0].eggs[0]).toEqual({
      ...garden.eggs[0],
      photoUri: expect.not.stringMatching('tree.jpg'),
    });
  });

  it('needs no free slot', async () => {
    await addPhoto();
    await disablePremium();
    await replacePhoto();
    expect(getStoredFileNames()).not.toContain('tree.jpg');
  });
});

describe('duplicating a hunt', () => {
  it('keeps the photos of the copy when the original is deleted', async () => {
    const copy = await copyHunt();
    await deleteHunt(garden);
    expect(app.photoStorage.listPhotos()).toEqual(getPhotoFileNames(copy));
  });

  it('keeps the photos of the original when the copy is deleted', async () => {
    await deleteHunt(await copyHunt());
    expect(app.photoStorage.listPhotos()).toEqual(ORIGINAL_FILES);
  });

  it('leaves no egg without its photo when the original is deleted during the copy', async () => {
    const slowCopy = createDeferred();
    const { copyPhoto } = app.photoStorage;
    jest
      .spyOn(app.photoStorage, 'copyPhoto')
      .mockImplementationOnce((fileName) => slowCopy.promise.then(() => copyPhoto(fileName)));
    const copyResult = copyHunt();
    const deleteResult = deleteHunt(garden);
    await flushPromises();
    slowCopy.resolve();
    await Promise.allSettled([copyResult, deleteResult]);
    expect(app.photoStorage.listPhotos()).toEqual(expect.arrayContaining(getStoredFileNames()));
  });

  it('copies an egg whose photo is missing', async () => {
    app.photoStorage.deletePhoto('tree.jpg');
    expect((await copyHunt()).eggs).toHaveLength(2);
  });

  it('deletes the files already copied when the disk fills up', async () => {
    const { copyPhoto } = app.photoStorage;
    jest
      .spyOn(app.photoStorage, 'copyPhoto')
      .mockImplementationOnce(copyPhoto)
      .mockRejectedValueOnce(new StorageFullError());
    await copyHunt().catch(ignoreError);
    expect(app.photoStorage.listPhotos()).toEqual(ORIGINAL_FILES);
  });

  it('is refused when the custom clues exceed the free limit', async () => {
    await disablePremium();
    await expect(copyHunt()).rejects.toThrow(HuntRuleError);
  });

  it('leaves no copied file after a refusal', async () => {
    await disablePremium();
    await copyHunt().catch(ignoreError);
    expect(app.photoStorage.listPhotos()).toEqual(ORIGINAL_FILES);
  });
});
