export const colors = {
  background: '#F6F3EC',
  surface: '#FFFDF9',
  surfaceMuted: '#ECE7DC',
  surfaceInput: '#FFFFFF',
  border: '#E5E0D5',
  borderStrong: '#D3CCBD',
  controlBorder: '#8C857A',
  backdrop: 'rgba(35, 42, 49, 0.45)',

  textPrimary: '#232A31',
  textSecondary: '#5C574F',
  textTertiary: '#6A645B',
  surfaceInverse: '#232A31',
  textInverse: '#FFFFFF',

  accent: '#23756F',
  accentSurface: '#E0EFEC',
  accentBorder: '#B9DAD4',
  /** iOS draws the caret in it, and Android the highlight behind selected text. */
  selection: '#5FB0A7',
  accentText: '#1B5F5A',
  premiumSurface: '#FFF1CC',
  premiumBorder: '#F0DB9F',
  premiumText: '#7A5300',
  highlightSurface: '#FBE6EC',
  highlightText: '#A3305A',
  customClueSurface: '#EDE8FB',
  customClueText: '#5F46A8',
  dangerSurface: '#FCE9E5',
  danger: '#B3362A',
  portraitSurface: '#BFE3F2',

  playAction: '#FFC83D',
  playActionShadow: '#D99A12',
  playKey: '#F6EEDC',
  playKeyShadow: '#E2D8C3',
  playText: '#2E2A3A',
} as const;

export type ColorName = keyof typeof colors;

export const confettiColors = ['#F58FA8', '#FFC83D', '#5CBFB0', '#A992E2', '#FFFFFF', '#FF9E6B'];

/** Surface and text pairs for badges, notices and icon tiles. */
export const tones = {
  accent: { surface: 'accentSurface', text: 'accentText' },
  premium: { surface: 'premiumSurface', text: 'premiumText' },
  highlight: { surface: 'highlightSurface', text: 'highlightText' },
  customClue: { surface: 'customClueSurface', text: 'customClueText' },
  danger: { surface: 'dangerSurface', text: 'danger' },
  muted: { surface: 'surfaceMuted', text: 'textSecondary' },
  plain: { surface: 'surface', text: 'textPrimary' },
} as const satisfies Record<string, { surface: ColorName; text: ColorName }>;

export type Tone = keyof typeof tones;

export const shadows = {
  low: '0 1px 3px rgba(35, 42, 49, 0.14)',
  high: '0 10px 28px rgba(35, 42, 49, 0.18)',
} as const;
