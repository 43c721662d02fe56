import {
  DEFAULT_THEME,
  formatTheme,
  isAssetLocked,
  resolveTheme,
  toHuntTheme,
} from '../../lib/themes';

const FREE_THEME = { backgroundId: 'living-room', musicId: 'tiptoe' };
const PREMIUM_THEME = { backgroundId: 'burrow', musicId: 'moonbeam' };
const SILENT_THEME = { backgroundId: 'meadow', musicId: 'none' };

const getThemeInEffect = (theme, isPremium) => toHuntTheme(resolveTheme(theme, isPremium));

describe('the theme in effect', () => {
  it.each([
    ['free assets', FREE_THEME, false],
    ['"No music"', SILENT_THEME, false],
    ['premium assets', PREMIUM_THEME, true],
  ])('keeps %s that the user may use', (_description, theme, isPremium) => {
    expect(getThemeInEffect(theme, isPremium)).toEqual(theme);
  });

  it.each([
    ['Premium is lost', PREMIUM_THEME, false],
    ['the ids are unknown', { backgroundId: 'volcano', musicId: '' }, true],
    ['the ids are of the wrong kind', { backgroundId: 'tiptoe', musicId: 'burrow' }, true],
  ])('is the default when %s', (_description, theme, isPremium) => {
    expect(getThemeInEffect(theme, isPremium)).toEqual(DEFAULT_THEME);
  });

  it('keeps the free half of a partly locked choice', () => {
    expect(getThemeInEffect({ ...PREMIUM_THEME, musicId: 'none' }, false)).toEqual(SILENT_THEME);
  });

  it('has no track for "No music"', () => {
    expect(resolveTheme(SILENT_THEME, true).track).toBeNull();
  });

  it.each([
    [PREMIUM_THEME, 'Burrow · Moonbeam'],
    [SILENT_THEME, 'Meadow · No music'],
  ])('is described by name for %j', (theme, expectedText) => {
    expect(formatTheme(resolveTheme(theme, true))).toBe(expectedText);
  });
});

describe('a lock', () => {
  it.each([
    ['is on a premium asset for a free user', PREMIUM_THEME, false, true],
    ['is off a premium asset with Premium', PREMIUM_THEME, true, false],
    ['is off a free asset', FREE_THEME, false, false],
    ['is off "No music"', SILENT_THEME, false, false],
  ])('%s', (_description, theme, isPremium, expected) => {
    expect(isAssetLocked(resolveTheme(theme, true).track, isPremium)).toBe(expected);
  });

  it('is on neither default asset', () => {
    const assets = Object.values(resolveTheme(DEFAULT_THEME, true));
    expect(assets.filter((asset) => isAssetLocked(asset, false))).toEqual([]);
  });
});
