import { Keyboard, StyleSheet, View } from 'react-native';

import { openPremium } from '../../hooks/navigation';
import { useCustomClueQuota } from '../../hooks/useCustomClueQuota';
import { colors, layout, LIMITED_FONT_SCALE, radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', label: 'Library', icon: 'book-outline', isCustom: false },
  { routeName: 'write', label: 'Write', icon: 'create-outline', isCustom: true },
  { routeName: 'photo', label: 'Photo', icon: 'camera-outline', isCustom: true },
] as const;

export const TAB_ROUTE_NAMES = TABS.map((tab) => tab.routeName);

interface CluePickerTabBarProps {
  activeRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function CluePickerTabBar({ activeRouteName, onSelect }: CluePickerTabBarProps) {
  const { isLimited, canAddClue, usageText } = useCustomClueQuota();

  function renderTab({ routeName, label, icon, isCustom }: (typeof TABS)[number]) {
    const isActive = routeName === activeRouteName;
    const isLocked = isCustom && !canAddClue;
    const color = isActive ? 'textPrimary' : 'textSecondary';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={() => {
          Keyboard.dismiss();
          if (isLocked) openPremium();
          else onSelect(routeName);
        }}
        style={[layout.center, styles.tab, isActive && styles.activeTab]}
      >
        <Icon
          name={isLocked ? 'lock-closed' : icon}
          size={18}
          color={isLocked ? 'premiumText' : color}
        />
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[layout.content, styles.container]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(renderTab)}
      </View>
      {isLimited && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.counter}
        >
          Write and Photo:{' '}
          <AppText variant="captionStrong" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {usageText}
          </AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
  tabs: {
    flexDirection: 'row',
    padding: 3,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.button,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.touchTarget,
    borderRadius: radius.input,
  },
  activeTab: { backgroundColor: colors.surface, boxShadow: shadows.low },
  counter: { textAlign: 'right' },
});
