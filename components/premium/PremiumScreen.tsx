import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PremiumBenefits } from './PremiumBenefits';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseNoticeBanner } from './PurchaseNoticeBanner';
import { ILLUSTRATIONS } from '../../assets/illustrations';
import { goBack } from '../../hooks/navigation';
import { useIsPremium, usePurchaseStore } from '../../hooks/useStoreState';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Picture } from '../ui/Picture';

export function PremiumScreen() {
  const { nextRoute } = useLocalSearchParams<{ nextRoute?: string }>();
  const isPremium = useIsPremium();
  const loadPrice = usePurchaseStore((state) => state.loadPrice);
  const clearNotice = usePurchaseStore((state) => state.clearNotice);
  const insets = useSafeAreaInsets();
  const { windowHeight, isCompact, isNarrow, isWide } = useWindowLayout();
  const needsScrolling = isCompact || isNarrow;
  const fullHeroRatio = isWide ? 0.5 : 0.4;
  const heroHeight = windowHeight * (needsScrolling ? 0.24 : fullHeroRatio);

  const loadOffer = useEffectEvent(() => (isPremium ? clearNotice() : void loadPrice()));
  useEffect(() => {
    loadOffer();
    return clearNotice;
  }, [clearNotice]);

  const closeScreen = () => (isPremium && nextRoute ? router.replace(nextRoute) : goBack());

  return (
    <View style={styles.screen}>
      <ScrollView tabIndex={0} bounces={false}>
        <Picture
          source={ILLUSTRATIONS.premiumHero}
          contentPosition={{ top: '35%', left: '50%' }}
          style={{ height: heroHeight }}
        />
        <View style={styles.panel}>
          <View style={[layout.content, styles.offer]}>
            <View style={styles.heading}>
              <Badge label="Premium" tone="premium" />
              <AppText role="heading" variant="screenTitle">
                {isPremium ? 'It’s all yours' : 'Every riddle, every Easter'}
              </AppText>
            </View>
            <PremiumBenefits />
          </View>
        </View>
      </ScrollView>
      <View
        style={[
          layout.content,
          styles.actions,
          needsScrolling && styles.divider,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <PurchaseNoticeBanner />
        {isPremium ? <Button label="Continue" onPress={closeScreen} /> : <PurchaseActions />}
      </View>
      <IconButton
        icon="close"
        label="Close"
        surface="surface"
        onPress={closeScreen}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  panel: {
    marginTop: -radius.sheet,
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  offer: { gap: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.md },
  heading: { alignItems: 'flex-start', gap: spacing.sm },
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
  closeButton: { position: 'absolute', left: spacing.md },
});
