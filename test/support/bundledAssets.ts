import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

/** Returns the files below `directory`, as sorted paths relative to assets/. */
export function listAssetFiles(directory) {
  return readdirSync(path.join(ASSET_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(ASSET_DIRECTORY, path.join(entry.parentPath, entry.name)))
    .sort();
}

/**
 * Returns the exports of `modulePath`, in which each required file below `directories` is its path
 * relative to assets/. Jest otherwise gives every image and audio file the same value.
 */
export function requireWithAssetPaths(modulePath, directories) {
  for (const file of directories.flatMap(listAssetFiles)) {
    jest.doMock(path.join(ASSET_DIRECTORY, file), () => file);
  }
  return require(path.join(ASSET_DIRECTORY, modulePath));
}
