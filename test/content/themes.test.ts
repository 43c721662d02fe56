import themeAssets from '../../assets/data/themes.json';
import { listAssetFiles, requireWithAssetPaths } from '../support/bundledAssets';

const { THEME_FILES } = requireWithAssetPaths('themeFiles', ['images', 'audio']);

const getAssets = (kind) => themeAssets.filter((asset) => asset.kind === kind);
const files = themeAssets.flatMap(({ file, thumbnailFile }) => [file, thumbnailFile ?? []].flat());

describe('themes.json', () => {
  it.each([
    ['background', 8],
    ['music', 6],
  ])('has the expected number of %s entries, 2 of them free', (kind, expectedCount) => {
    expect(getAssets(kind).map(({ premium }) => premium)).toEqual([
      false,
      false,
      ...Array(expectedCount - 2).fill(true),
    ]);
  });

  it.each(['id', 'name', 'file'])('gives each entry a unique %s', (field) => {
    expect(new Set(themeAssets.map((asset) => asset[field])).size).toBe(14);
  });

  it('leaves the id "none" to the "No music" choice', () => {
    expect(themeAssets.map(({ id }) => id)).not.toContain('none');
  });

  it.each(getAssets('background'))(
    'gives $name a picture, a thumbnail and a bar style',
    (asset) => {
      expect(asset).toMatchObject({
        file: `images/backgrounds/${asset.id}.webp`,
        thumbnailFile: `images/thumbnails/${asset.id}.webp`,
        statusBarStyle: expect.stringMatching(/^(light|dark)$/),
      });
    },
  );

  it.each(getAssets('music'))('gives $name an AAC file and a description', (asset) => {
    expect(asset).toMatchObject({
      file: `audio/${asset.id}.m4a`,
      description: expect.stringMatching(/\S/),
    });
  });

  it('names only files that are on disk', () => {
    expect(['images', 'audio'].flatMap(listAssetFiles)).toEqual(expect.arrayContaining(files));
  });
});

describe('THEME_FILES', () => {
  it('maps exactly the files of themes.json to their own modules', () => {
    expect(THEME_FILES).toEqual(Object.fromEntries(files.map((file) => [file, file])));
  });
});
