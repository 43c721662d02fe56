import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { compressPhoto } from './compressPhoto';
import { type PhotoStorage, StorageFullError } from './PhotoStorage';

/** Covers a full-resolution capture, its compressed copy and the hunt's record. */
const MIN_FREE_BYTES = 20 * 1024 * 1024;

export function createDevicePhotoStorage(): PhotoStorage {
  return {
    savePhoto,
    copyPhoto,
    deletePhoto: (fileName) => deleteFile(getPhotoDirectory(), fileName),
    deleteCapture: (captureUri) => deleteFile(captureUri),
    listPhotos,
    getPhotoUri,
    hasFreeSpace,
  };
}

/** Names are never reused, because the image cache is keyed by URI. */
export function createPhotoFileName(): string {
  return `${randomUUID()}.jpg`;
}

/** Takes the arguments of the `File` constructor. Never throws. */
export function deleteFile(...pathSegments: (Directory | string)[]): void {
  try {
    const file = new File(...pathSegments);
    if (file.exists) file.delete();
  } catch {
    // The system clears cache files, and a later launch removes unreferenced photos.
  }
}

/** Resolved on each use, because the iOS container path can change between launches. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function hasFreeSpace(): boolean {
  // iOS returns null when it cannot read the volume's attributes.
  const availableBytes: number | null = Paths.availableDiskSpace;
  return availableBytes === null || availableBytes >= MIN_FREE_BYTES;
}

function assertFreeSpace(): void {
  if (!hasFreeSpace()) throw new StorageFullError();
}

/** Runs `writeFile` on a new photo file and resolves to its name. A failure leaves no file. */
async function createPhoto(writeFile: (target: File) => Promise<void>): Promise<string> {
  assertFreeSpace();
  const directory = getPhotoDirectory();
  const fileName = createPhotoFileName();
  try {
    directory.create({ intermediates: true, idempotent: true });
    await writeFile(new File(directory, fileName));
    return fileName;
  } catch (error) {
    // A full disk has no error code. It is measured first, since the deletion frees space.
    const isDiskFull = !hasFreeSpace();
    deleteFile(directory, fileName);
    throw isDiskFull ? new StorageFullError() : error;
  }
}

function savePhoto(captureUri: string): Promise<string> {
  return createPhoto(async (target) => {
    const { uri } = await compressPhoto(captureUri);
    try {
      // Android ignores an encoder failure, so a disk that fills up yields a truncated file.
      assertFreeSpace();
      const compressedFile = new File(uri);
      if (!compressedFile.size) throw new Error(`The compressed photo at ${uri} is empty.`);
      await compressedFile.move(target);
    } finally {
      // After `move`, `compressedFile` points at `target`, so the deletion uses the cache URI.
      deleteFile(uri);
    }
  });
}

async function copyPhoto(fileName: string): Promise<string> {
  const source = new File(getPhotoDirectory(), fileName);
  return source.exists ? createPhoto((target) => source.copy(target)) : createPhotoFileName();
}

function listPhotos(): string[] {
  const directory = getPhotoDirectory();
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

function getPhotoUri(fileName: string): string | null {
  const file = new File(getPhotoDirectory(), fileName);
  return file.exists ? file.uri : null;
}
