import { createDevicePhotoStorage } from '../../services/photos/devicePhotoStorage';
import { StorageFullError } from '../../services/photos/PhotoStorage';
import { listFileUris, mockDisk, resetMockDisk } from '../mocks/expoFileSystem';
import { mockManipulator, resetMockManipulator } from '../mocks/expoImageManipulator';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('../mocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => require('../mocks/expoImageManipulator'));

const CAPTURE_URI = 'file:///cache/capture.jpg';
const storage = createDevicePhotoStorage();

const writeCapture = (width, height) =>
  mockDisk.files.set(CAPTURE_URI, { size: 4_000_000, width, height, gps: '51.5,-0.1' });
const readPhoto = (fileName) => mockDisk.files.get(storage.getPhotoUri(fileName));
const fillDisk = () => (mockDisk.availableBytes = 1000);

function throwWriteError() {
  throw new Error('The write failed.');
}

beforeEach(() => {
  resetMockDisk();
  resetMockManipulator();
  writeCapture(3024, 4032);
});

describe('savePhoto', () => {
  test.each([
    [3024, 4032, 1200, 1600],
    [4032, 3024, 1600, 1200],
    [2000, 2000, 1600, 1600],
    [1600, 900, 1600, 900],
    [640, 480, 640, 480],
  ])('a %i x %i capture is stored at %i x %i', async (sourceWidth, sourceHeight, width, height) => {
    writeCapture(sourceWidth, sourceHeight);
    expect(readPhoto(await storage.savePhoto(CAPTURE_URI))).toMatchObject({ width, height });
  });

  test('a small capture is also re-encoded as JPEG at 0.7, without location data', async () => {
    writeCapture(640, 480);
    const photo = readPhoto(await storage.savePhoto(CAPTURE_URI));
    expect(photo).toMatchObject({ format: 'jpeg', compress: 0.7 });
    expect(photo.gps).toBeUndefined();
  });

  test('keeps the capture and the photo, and no temporary file', async () => {
    const fileName = await storage.savePhoto(CAPTURE_URI);
    expect(listFileUris()).toEqual([CAPTURE_URI, `${mockDisk.documentUri}/photos/${fileName}`]);
  });

  test('gives each photo a new file name', async () => {
    const firstName = await storage.savePhoto(CAPTURE_URI);
    expect(await storage.savePhoto(CAPTURE_URI)).not.toBe(firstName);
  });

  test('releases every bitmap', async () => {
    await storage.savePhoto(CAPTURE_URI);
    expect(mockManipulator.unreleasedObjects.size).toBe(0);
  });

  test('releases every bitmap when encoding fails', async () => {
    mockManipulator.onSave = throwWriteError;
    await expect(storage.savePhoto(CAPTURE_URI)).rejects.toThrow('The write failed.');
    expect(mockManipulator.unreleasedObjects.size).toBe(0);
  });

  test.each([
    ['before saving', fillDisk],
    ['and truncates the output silently', () => (mockManipulator.onSave = fillDisk)],
    ['and fails the encoder', () => (mockManipulator.onSave = () => throwWriteError(fillDisk()))],
    ['during the move', () => (mockDisk.onFailedTransfer = fillDisk)],
  ])(
    'a disk that fills %s is reported as full and keeps only the capture',
    async (_when, setUp) => {
      setUp();
      await expect(storage.savePhoto(CAPTURE_URI)).rejects.toBeInstanceOf(StorageFullError);
      expect(listFileUris()).toEqual([CAPTURE_URI]);
    },
  );

  test('an empty output file is rejected and deleted', async () => {
    mockManipulator.outputSize = 0;
    await expect(storage.savePhoto(CAPTURE_URI)).rejects.toThrow('is empty');
    expect(listFileUris()).toEqual([CAPTURE_URI]);
  });

  test('a missing capture is not reported as a full disk', async () => {
    await expect(storage.savePhoto('file:///cache/missing.jpg')).rejects.toThrow('Could not load');
  });
});

describe('copyPhoto', () => {
  test('the copy outlives the original', async () => {
    const originalName = await storage.savePhoto(CAPTURE_URI);
    const copyName = await storage.copyPhoto(originalName);
    storage.deletePhoto(originalName);
    expect(storage.listPhotos()).toEqual([copyName]);
  });

  test('a missing source yields a new name without a file', async () => {
    const copyName = await storage.copyPhoto('missing.jpg');
    expect(copyName).not.toBe('missing.jpg');
    expect(storage.getPhotoUri(copyName)).toBeNull();
  });

  test('a disk that fills during the copy leaves no partial file', async () => {
    const originalName = await storage.savePhoto(CAPTURE_URI);
    mockDisk.onFailedTransfer = fillDisk;
    await expect(storage.copyPhoto(originalName)).rejects.toBeInstanceOf(StorageFullError);
    expect(storage.listPhotos()).toEqual([originalName]);
  });
});

describe('deletion', () => {
  test('deleteCapture removes the capture', () => {
    storage.deleteCapture(CAPTURE_URI);
    expect(listFileUris()).toEqual([]);
  });

  test('a missing photo does not throw', () => {
    expect(() => storage.deletePhoto('missing.jpg')).not.toThrow();
  });

  test('a file that cannot be deleted does not throw', () => {
    mockDisk.canDelete = false;
    expect(() => storage.deleteCapture(CAPTURE_URI)).not.toThrow();
  });
});

describe('queries', () => {
  test('no photos are listed before the first save', () => {
    expect(storage.listPhotos()).toEqual([]);
  });

  test('a photo is found after the app container moves', async () => {
    const fileName = await storage.savePhoto(CAPTURE_URI);
    const movedUri = `file:///container-2/documents/photos/${fileName}`;
    mockDisk.files = new Map([[movedUri, readPhoto(fileName)]]);
    mockDisk.documentUri = 'file:///container-2/documents';
    expect(storage.getPhotoUri(fileName)).toBe(movedUri);
  });

  test.each([
    [1_000_000_000, true],
    [1000, false],
    [0, false],
    [null, true],
  ])('with %p available bytes, hasFreeSpace is %p', (availableBytes, expected) => {
    mockDisk.availableBytes = availableBytes;
    expect(storage.hasFreeSpace()).toBe(expected);
  });
});
