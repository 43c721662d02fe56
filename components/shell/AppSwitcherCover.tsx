import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStateListener } from '../../hooks/useAppState';
import { useGateStore, useSettingsStore } from '../../hooks/useStoreState';
import { colors, layout } from '../../theme';
import { RabbitPortrait } from '../ui/RabbitPortrait';

/** Keeps the answers on an unlocked planner screen out of the system's app switcher. */
export function AppSwitcherCover() {
  const hasPasscode = useSettingsStore((state) => state.settings.passcode !== null);
  const isUnlocked = useGateStore((state) => state.isUnlocked);
  const isSystemPromptOpen = useGateStore((state) => state.isSystemPromptOpen);
  const [isInactive, setIsInactive] = useState(false);
  useAppStateListener((state) => setIsInactive(state !== 'active' && !isSystemPromptOpen()));

  if (!isInactive || !hasPasscode || !isUnlocked) return null;
  return (
    <View testID="app-switcher-cover" style={[layout.decoration, layout.center, styles.cover]}>
      <RabbitPortrait />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.background },
});
