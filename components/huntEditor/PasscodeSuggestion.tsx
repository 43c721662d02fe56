import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useSettingsStore } from '../../hooks/useStoreState';
import { routes } from '../../lib/routes';
import { layout, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function PasscodeSuggestion() {
  const hasPasscode = useSettingsStore((state) => state.settings.passcode !== null);
  if (hasPasscode) return null;
  return (
    <Touchable onPress={() => router.push(routes.passcodeSetup)} style={[layout.row, styles.row]}>
      <Icon name="lock-closed-outline" size={16} color="textTertiary" />
      <AppText variant="caption" color="textSecondary" style={layout.shrink}>
        Worried about peeking?{' '}
        <AppText variant="captionStrong" color="accent">
          Set a passcode
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: spacing.sm, minHeight: sizes.touchTarget },
});
