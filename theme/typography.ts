import { FamiljenGrotesk_400Regular } from '@expo-google-fonts/familjen-grotesk/400Regular';
import { FamiljenGrotesk_600SemiBold } from '@expo-google-fonts/familjen-grotesk/600SemiBold';
import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import type { TextStyle } from 'react-native';

/** One family per weight: React Native does not select weights within a bundled family. */
export const fontFiles = {
  FamiljenGrotesk_400Regular,
  FamiljenGrotesk_600SemiBold,
  Fredoka_500Medium,
  Fredoka_600SemiBold,
  IBMPlexMono_500Medium,
};

function createTextStyle(fontFamily: keyof typeof fontFiles, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const textStyles = {
  screenTitle: { ...createTextStyle('FamiljenGrotesk_600SemiBold', 30, 34), letterSpacing: -0.6 },
  sectionTitle: { ...createTextStyle('FamiljenGrotesk_600SemiBold', 20, 26), letterSpacing: -0.2 },
  button: createTextStyle('FamiljenGrotesk_600SemiBold', 17, 22),
  body: createTextStyle('FamiljenGrotesk_400Regular', 16, 22),
  bodyStrong: createTextStyle('FamiljenGrotesk_600SemiBold', 16, 22),
  caption: createTextStyle('FamiljenGrotesk_400Regular', 14, 19),
  captionStrong: createTextStyle('FamiljenGrotesk_600SemiBold', 14, 19),
  label: {
    ...createTextStyle('IBMPlexMono_500Medium', 12, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  clue: createTextStyle('Fredoka_500Medium', 29, 37),
  playHeadline: createTextStyle('Fredoka_600SemiBold', 38, 44),
  playTitle: createTextStyle('Fredoka_600SemiBold', 27, 34),
  playHeading: createTextStyle('Fredoka_600SemiBold', 22, 28),
  playButton: createTextStyle('Fredoka_600SemiBold', 19, 24),
  playBody: createTextStyle('Fredoka_500Medium', 19, 25),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** The `maxFontSizeMultiplier` of text that is already large or sits in a fixed-size control. */
export const LIMITED_FONT_SCALE = 1.3;
