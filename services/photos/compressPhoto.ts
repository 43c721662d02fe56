import {
  ImageManipulator,
  type ImageRef,
  type ImageResult,
  SaveFormat,
} from 'expo-image-manipulator';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

interface CompressOptions {
  maxEdgePx?: number;
  /** Also returns the JPEG data, for `toDataUri`. */
  base64?: boolean;
}

/**
 * Writes an upright JPEG without metadata to the cache directory; the caller deletes or moves it.
 * A small photo is not enlarged, but is still re-encoded, which drops its EXIF and GPS data.
 */
export async function compressPhoto(
  sourceUri: string,
  { maxEdgePx = MAX_EDGE_PX, base64 = false }: CompressOptions = {},
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;

  try {
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxEdgePx) {
      // Passing both dimensions would distort the photo.
      const size = original.width >= original.height ? { width: maxEdgePx } : { height: maxEdgePx };
      resized = await context.resize(size).renderAsync();
    }
    const image = resized ?? original;
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    // Each of these holds a full bitmap in native memory.
    resized?.release();
    original?.release();
    context.release();
  }
}

export function toDataUri({ base64 }: ImageResult): string {
  if (!base64) throw new Error('The image has no data: call compressPhoto with base64: true.');
  return `data:image/jpeg;base64,${base64}`;
}
