import { StyleSheet } from 'react-native';

import { openPremium } from '../../hooks/navigation';
import { useCustomClueQuota } from '../../hooks/useCustomClueQuota';
import { FREE_CUSTOM_CLUE_LIMIT } from '../../lib/limits';
import { colors, layout, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { EggRow } from '../ui/EggRow';

export function CustomClueBanner() {
  const { isLimited, usedCount, usageText } = useCustomClueQuota();
  if (!isLimited) return null;
  return (
    <TouchableCard onPress={openPremium} style={[layout.wrappingRow, styles.banner]}>
      <EggRow
        count={FREE_CUSTOM_CLUE_LIMIT}
        filledCount={usedCount}
        eggHeight={24}
        emptyColor="premiumBorder"
      />
      <AppText variant="captionStrong" style={styles.usage}>
        {usageText}
      </AppText>
      <AppText variant="captionStrong" color="premiumText">
        Get more
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    backgroundColor: colors.premiumSurface,
    borderColor: colors.premiumBorder,
  },
  usage: { flexGrow: 1 },
});
