import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.json';
import { LOCATIONS } from '../../lib/library';
import { fontFiles } from '../../theme';
import { ASSET_DIRECTORY, listAssetFiles, requireWithAssetPaths } from '../support/bundledAssets';

const MAX_BUNDLED_BYTES = 12_000_000;
const PNG_COLOR_TYPE_RGB = 2;
const ICON_FONT_MODULE =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** Converts a name such as `Fredoka_500Medium` to the path of its file in its package. */
function getFontModule(fontName) {
  const [family, weight] = fontName.split('_');
  const packageName = family.replace(/(?<=.)[A-Z][a-z]/g, '-$&').toLowerCase();
  return `@expo-google-fonts/${packageName}/${weight}/${fontName}.ttf`;
}

describe('location pictures', () => {
  const expectedFiles = Object.fromEntries(
    LOCATIONS.map(({ id }) => [id, `images/locations/${id}.webp`]),
  );

  it('map each location to its own picture', () => {
    const { LOCATION_IMAGES } = requireWithAssetPaths('locationImages', ['images/locations']);
    expect(LOCATION_IMAGES).toEqual(expectedFiles);
  });

  it('are on disk, with none left over', () => {
    expect(listAssetFiles('images/locations')).toEqual(Object.values(expectedFiles).sort());
  });
});

describe('bundled images, audio and fonts', () => {
  const assetPaths = ['images', 'audio']
    .flatMap(listAssetFiles)
    .map((file) => path.join(ASSET_DIRECTORY, file));

  it('stay under 12 MB together', () => {
    const fontModules = [...Object.keys(fontFiles).map(getFontModule), ICON_FONT_MODULE];
    const filePaths = [...assetPaths, ...fontModules.map((module) => require.resolve(module))];
    const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
    expect(byteCount).toBeLessThan(MAX_BUNDLED_BYTES);
  });

  it('include no empty file', () => {
    expect(assetPaths.filter((filePath) => statSync(filePath).size === 0)).toEqual([]);
  });
});

describe('the store icon', () => {
  const png = readFileSync(path.join(ASSET_DIRECTORY, '..', appConfig.expo.icon));

  it('is 1024 pixels square', () => {
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1024, 1024]);
  });

  it('has no alpha, which App Store Connect refuses', () => {
    const chunksBeforePixels = png.subarray(0, png.indexOf('IDAT'));
    expect({
      colorType: png.readUInt8(25),
      hasTransparencyChunk: chunksBeforePixels.includes('tRNS'),
    }).toEqual({ colorType: PNG_COLOR_TYPE_RGB, hasTransparencyChunk: false });
  });
});
