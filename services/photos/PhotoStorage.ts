export class StorageFullError extends Error {
  constructor() {
    super('Available disk space is too low to store a photo.');
    this.name = 'StorageFullError';
  }
}

/** Keeps clue photos by file name. A capture is the camera's temporary file, identified by URI. */
export interface PhotoStorage {
  /**
   * Compresses the capture into a new photo and resolves to its file name. The capture is kept.
   * Rejects with `StorageFullError` when the disk is full.
   */
  savePhoto(captureUri: string): Promise<string>;
  /**
   * Copies a photo and resolves to the new file name. A missing source yields a new name without a
   * file. Rejects with `StorageFullError` when the disk is full.
   */
  copyPhoto(fileName: string): Promise<string>;
  /** Never throws: a file that remains is removed at a later launch. */
  deletePhoto(fileName: string): void;
  /** Never throws: the system clears the cache directory. */
  deleteCapture(captureUri: string): void;
  listPhotos(): string[];
  /** Returns a displayable URI, or null when the file is missing. */
  getPhotoUri(fileName: string): string | null;
  hasFreeSpace(): boolean;
}
