import themeData from '../assets/data/themes.json';

interface ThemeAsset {
  id: string;
  name: string;
  /** Relative to assets/. */
  file: string;
  premium: boolean;
}

export interface Background extends ThemeAsset {
  kind: 'background';
  thumbnailFile: string;
  statusBarStyle: 'light' | 'dark';
}

export interface Track extends ThemeAsset {
  kind: 'music';
  description: string;
}

/** The stored choice. */
export interface HuntTheme {
  backgroundId: string;
  musicId: string;
}

interface ResolvedTheme {
  background: Background;
  /** Null is the "No music" choice. */
  track: Track | null;
}

const THEME_ASSETS = themeData as (Background | Track)[];
const NO_MUSIC_ID = 'none';

export const BACKGROUNDS = THEME_ASSETS.filter((asset) => asset.kind === 'background');
export const TRACKS = THEME_ASSETS.filter((asset) => asset.kind === 'music');
export const DEFAULT_THEME: HuntTheme = { backgroundId: 'meadow', musicId: 'morning-hop' };

export function isAssetLocked(asset: ThemeAsset | null, isPremium: boolean): boolean {
  return asset !== null && asset.premium && !isPremium;
}

function resolveAsset<Asset extends ThemeAsset>(
  assets: Asset[],
  id: string,
  defaultId: string,
  isPremium: boolean,
): Asset {
  const asset =
    assets.find((candidate) => candidate.id === id && !isAssetLocked(candidate, isPremium)) ??
    assets.find((candidate) => candidate.id === defaultId);
  if (!asset) throw new Error(`themes.json has no asset with the default id "${defaultId}".`);
  return asset;
}

/** Returns the theme in effect: an unknown or locked id falls back to the default. */
export function resolveTheme(theme: HuntTheme, isPremium: boolean): ResolvedTheme {
  const { backgroundId, musicId } = theme;
  return {
    background: resolveAsset(BACKGROUNDS, backgroundId, DEFAULT_THEME.backgroundId, isPremium),
    track:
      musicId === NO_MUSIC_ID
        ? null
        : resolveAsset(TRACKS, musicId, DEFAULT_THEME.musicId, isPremium),
  };
}

export function toHuntTheme({ background, track }: ResolvedTheme): HuntTheme {
  return { backgroundId: background.id, musicId: track?.id ?? NO_MUSIC_ID };
}

export function getTrackName(track: Track | null): string {
  return track?.name ?? 'No music';
}

export function formatTheme({ background, track }: ResolvedTheme): string {
  return `${background.name} · ${getTrackName(track)}`;
}
