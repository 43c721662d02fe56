import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useFeedbackStore } from '../../hooks/useStoreState';
import { useTimeout } from '../../hooks/useTimeout';
import { colors, layout, radius, shadows, spacing } from '../../theme';

const TOAST_DURATION_MS = 3500;
const BOTTOM_BAR_CLEARANCE = 92;

export function ToastHost() {
  const toast = useFeedbackStore((state) => state.toast);
  const hideToast = useFeedbackStore((state) => state.hideToast);
  const { bottom } = useSafeAreaInsets();

  useTimeout(hideToast, TOAST_DURATION_MS, toast);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      style={[layout.decoration, styles.layer, { paddingBottom: bottom + BOTTOM_BAR_CLEARANCE }]}
    >
      <View style={styles.toast}>
        <AppText variant="captionStrong" color="textInverse" isCentered>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surfaceInverse,
    borderRadius: radius.button,
    boxShadow: shadows.high,
  },
});
