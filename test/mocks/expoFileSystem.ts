const createInitialState = () => ({
  /** Maps a URI to its content: `{ size, ...anything }`. */
  files: new Map(),
  directories: new Set(),
  documentUri: 'file:///container-1/documents',
  availableBytes: 1_000_000_000,
  /** When set, the next copy or move writes part of its target, calls this, and rejects. */
  onFailedTransfer: null,
  canDelete: true,
});

export const mockDisk = createInitialState();
export const resetMockDisk = () => Object.assign(mockDisk, createInitialState());
export const listFileUris = () => [...mockDisk.files.keys()];

const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Path {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return this.uri.split('/').pop();
  }
}

export class File extends Path {
  get exists() {
    return mockDisk.files.has(this.uri);
  }

  get size() {
    return mockDisk.files.get(this.uri)?.size ?? 0;
  }

  delete() {
    if (!this.exists || !mockDisk.canDelete) throw new Error(`Unable to delete ${this.uri}.`);
    mockDisk.files.delete(this.uri);
  }

  async copy(target) {
    // A macrotask, so that a caller which omits `await` sees no file.
    await new Promise((resolve) => setTimeout(resolve));
    if (!this.exists) throw new Error(`The source ${this.uri} does not exist.`);
    if (target.exists) throw new Error(`The target ${target.uri} already exists.`);
    if (!mockDisk.directories.has(getParentUri(target.uri))) {
      throw new Error(`The parent directory of ${target.uri} does not exist.`);
    }
    if (mockDisk.onFailedTransfer) {
      mockDisk.files.set(target.uri, { size: 1 });
      mockDisk.onFailedTransfer();
      throw new Error('The write failed.');
    }
    mockDisk.files.set(target.uri, mockDisk.files.get(this.uri));
  }

  async move(target) {
    await this.copy(target);
    mockDisk.files.delete(this.uri);
    this.uri = target.uri;
  }
}

export class Directory extends Path {
  get exists() {
    return mockDisk.directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`The directory ${this.uri} already exists.`);
    mockDisk.directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`The directory ${this.uri} does not exist.`);
    return listFileUris()
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  get document() {
    return new Directory(mockDisk.documentUri);
  },
  get availableDiskSpace() {
    return mockDisk.availableBytes;
  },
};
