import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { openPremium } from '../../hooks/navigation';
import { useIsPremium, usePurchaseStore, useSettingsStore } from '../../hooks/useStoreState';
import { formatDay } from '../../lib/huntList';
import { colors } from '../../theme';
import { PurchaseNoticeBanner } from '../premium/PurchaseNoticeBanner';
import { IconTile } from '../ui/IconTile';
import { Row, RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';

export function PurchasesSection() {
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const lastRestoreAt = useSettingsStore((state) => state.settings.lastRestoreAt);
  const { operation, restorePremium, clearNotice } = usePurchaseStore((state) => state);
  const isRestoring = operation === 'restore';

  // A result from an earlier screen is not shown here.
  useEffect(clearNotice, [clearNotice]);

  return (
    <Section label="Purchases">
      {isFocused && <PurchaseNoticeBanner />}
      <RowGroup>
        <Row
          title="Premium"
          subtitle={isPremium ? 'Unlocked. Thank you!' : 'Every riddle, background and tune'}
          leading={<IconTile icon="sparkles" tone="premium" />}
          disabled={isRestoring}
          onPress={openPremium}
        />
        <Row
          title="Restore purchases"
          subtitle={
            lastRestoreAt === null
              ? undefined
              : `Last checked ${formatDay(lastRestoreAt, new Date())}`
          }
          leading={<IconTile icon="refresh" tone="premium" />}
          trailing={isRestoring && <ActivityIndicator aria-hidden color={colors.accent} />}
          aria-busy={isRestoring}
          disabled={isRestoring}
          onPress={() => void restorePremium()}
        />
      </RowGroup>
    </Section>
  );
}
