import { mockDisk } from './expoFileSystem';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const createInitialState = () => ({
  unreleasedObjects: new Set(),
  outputCount: 0,
  outputSize: 300_000,
  /** Called while the output is written; it can throw or change the disk. */
  onSave: null,
});

export const mockManipulator = createInitialState();
export const resetMockManipulator = () => Object.assign(mockManipulator, createInitialState());

function createSharedObject(members) {
  const object = { ...members, release: () => mockManipulator.unreleasedObjects.delete(object) };
  mockManipulator.unreleasedObjects.add(object);
  return object;
}

/** The output holds pixels only, so the source's metadata is lost. */
function createImage({ width, height }) {
  const image = createSharedObject({
    width,
    height,
    async saveAsync({ format, compress, base64 }) {
      await Promise.resolve();
      if (!mockManipulator.unreleasedObjects.has(image)) throw new Error('The image is released.');
      mockManipulator.onSave?.();
      mockManipulator.outputCount += 1;
      const uri = `file:///cache/output-${mockManipulator.outputCount}.jpg`;
      const size = mockManipulator.outputSize;
      mockDisk.files.set(uri, { size, width, height, format, compress });
      return { uri, width, height, base64: base64 ? btoa(`${width}x${height}`) : undefined };
    },
  });
  return image;
}

export const ImageManipulator = {
  manipulate(uri) {
    let dimensions = mockDisk.files.get(uri);
    const context = createSharedObject({
      /** Enlarges a small image, and distorts when it is given both dimensions. */
      resize({ width, height }) {
        const aspectRatio = dimensions.width / dimensions.height;
        dimensions = {
          width: width ?? Math.round(height * aspectRatio),
          height: height ?? Math.round(width / aspectRatio),
        };
        return context;
      },
      async renderAsync() {
        if (!dimensions) throw new Error(`Could not load the image at ${uri}.`);
        return createImage(dimensions);
      },
    });
    return context;
  },
};
