import { StyleSheet } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 12, button: 14, card: 16, sheet: 24, play: 32, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  playTouchTarget: 56,
  button: 52,
  maxContentWidth: 640,
  /** A keypad, a dialog or a block of centred text. */
  maxPanelWidth: 340,
  /** Below this window height, decoration gives way to content. */
  compactHeight: 700,
  narrowWidth: 350,
} as const;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  /** The centred column with screen margins. */
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  decoration: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
