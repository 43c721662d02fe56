import { colors, tones } from '../../theme';

/** The surfaces on which the components draw each text colour, apart from the tones. */
const TEXT_SURFACES = {
  textPrimary: [
    'background',
    'surface',
    'surfaceInput',
    'surfaceMuted',
    'accentSurface',
    'playKey',
    'portraitSurface',
  ],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'accentSurface'],
  textTertiary: ['background', 'surface', 'surfaceInput', 'surfaceMuted'],
  textInverse: ['accent', 'surfaceInverse'],
  accent: ['background', 'surface'],
  accentText: ['accentSurface', 'accentBorder'],
  danger: ['background', 'surface'],
  playText: ['playAction', 'playKey'],
};

/** A clue is on the card, and its hint is in the hint box. */
const CLUE_SURFACES = ['surface', 'premiumSurface'];

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[\dA-F]{2}/gi).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColorName, surfaceColorName) {
  const luminances = [textColorName, surfaceColorName].map((name) => getLuminance(colors[name]));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('text contrast', () => {
  const pairs = Object.entries(TEXT_SURFACES).flatMap(([text, surfaces]) =>
    surfaces.map((surface) => [text, surface]),
  );

  it.each(pairs)('is at least 4.5:1 for %s on %s', (text, surface) => {
    expect(getContrastRatio(text, surface)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tones))('is at least 4.5:1 in the %s tone', (_tone, { text, surface }) => {
    expect(getContrastRatio(text, surface)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(CLUE_SURFACES)('is at least 7:1 for a clue on %s', (surface) => {
    expect(getContrastRatio('playText', surface)).toBeGreaterThanOrEqual(7);
  });
});
