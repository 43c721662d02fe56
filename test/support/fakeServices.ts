import { randomUUID } from 'node:crypto';

import { buildSettings } from './builders';
import { createInMemoryHuntStore } from './inMemoryHuntStore';
import { createFakeBilling } from '../../dev/fakeBilling';
import { getPhotoFileNames } from '../../lib/huntEdits';
import { StorageFullError } from '../../services/photos/PhotoStorage';

function createFakePhotoStorage(fileNames) {
  function createPhoto(exists) {
    if (storage.isDiskFull) throw new StorageFullError();
    const fileName = `${randomUUID()}.jpg`;
    if (exists) storage.files.add(fileName);
    return fileName;
  }

  const storage = {
    files: new Set(fileNames),
    isDiskFull: false,
    savePhoto: async () => createPhoto(true),
    copyPhoto: async (fileName) => createPhoto(storage.files.has(fileName)),
    deletePhoto: (fileName) => storage.files.delete(fileName),
    deleteCapture: jest.fn(),
    listPhotos: () => [...storage.files],
    getPhotoUri: (fileName) => (storage.files.has(fileName) ? `file:///photos/${fileName}` : null),
    hasFreeSpace: () => !storage.isDiskFull,
  };
  return storage;
}

/** An utterance lasts until `stop` is called. */
function createFakeSpeech() {
  let endUtterance = () => {};
  return {
    findVoiceId: jest.fn(async () => 'test-voice'),
    speak: jest.fn(() => new Promise((resolve) => (endUtterance = resolve))),
    stop: jest.fn(() => endUtterance()),
  };
}

/** Services that hold `hunts`, their photos and `settings`. Change `billingOptions` at any time. */
export function createFakeServices({ hunts = [], settings = null } = {}) {
  const billingOptions = { outcome: 'success', delayMs: 0 };
  return {
    huntStore: createInMemoryHuntStore({ hunts, settings: settings && buildSettings(settings) }),
    billingOptions,
    billing: createFakeBilling(() => billingOptions),
    photoStorage: createFakePhotoStorage(hunts.flatMap(getPhotoFileNames)),
    speech: createFakeSpeech(),
    printer: { printHunt: jest.fn(async () => {}) },
    openSystemSettings: jest.fn(async () => {}),
  };
}
