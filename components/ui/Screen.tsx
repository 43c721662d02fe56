import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayHost } from './Overlay';
import { SaveFailureNotice } from './SaveFailureNotice';
import { colors, layout, spacing } from '../../theme';

/** Clears the bottom bar and a field's error line above the keyboard. */
const KEYBOARD_CLEARANCE = 136;

interface ScreenProps {
  header?: ReactNode;
  overlay?: ReactNode;
  children: ReactNode;
}

/** The frame of a planner screen. */
export function Screen({ header, overlay, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <OverlayHost overlay={overlay}>
      <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {header}
        <SaveFailureNotice />
        {children}
      </View>
    </OverlayHost>
  );
}

/** The content style of a screen's scroll view or list, clear of the home indicator. */
export function useScrollContentStyle() {
  const { bottom } = useSafeAreaInsets();
  return [layout.content, { flexGrow: 1, paddingBottom: bottom + spacing.lg }];
}

/** Scrolling screen content that keeps the focused field above the keyboard. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const contentStyle = useScrollContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={[contentStyle, styles.scrollContent]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { gap: spacing.lg },
});
