import themeAssets from '../../assets/data/themes.json';

// Jest maps every asset to one module id. These replacements identify each asset by name.

export const THEME_FILES = Object.fromEntries(
  themeAssets
    .flatMap(({ file, thumbnailFile }) => [file, thumbnailFile ?? file])
    .map((file) => [file, file]),
);

export const SOUND_EFFECTS = { foundChime: 'foundChime', fanfare: 'fanfare' };
