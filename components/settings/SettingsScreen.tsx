import Constants from 'expo-constants';
import { router } from 'expo-router';

import { PasscodeSection } from './PasscodeSection';
import { PurchasesSection } from './PurchasesSection';
import { useSettingsStore } from '../../hooks/useStoreState';
import { routes } from '../../lib/routes';
import { AppText } from '../ui/AppText';
import { Header } from '../ui/Header';
import { IconTile } from '../ui/IconTile';
import { Row, RowGroup } from '../ui/Row';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

export function SettingsScreen() {
  const isSoundOn = useSettingsStore((state) => state.settings.soundOn);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <Screen header={<Header />}>
      <ScreenScrollView>
        <ScreenTitle title="Settings" />
        <PasscodeSection />
        <Section label="Sound">
          <RowGroup>
            <SwitchRow
              title="Music and sounds"
              leading={<IconTile icon="musical-notes" tone="accent" />}
              isOn={isSoundOn}
              onChange={(soundOn) => void updateSettings({ soundOn })}
            />
          </RowGroup>
        </Section>
        <PurchasesSection />
        <Section label="About">
          <RowGroup>
            <Row
              title="Privacy"
              subtitle="No account, no ads, no tracking"
              leading={<IconTile icon="shield-checkmark" tone="accent" />}
              onPress={() => router.push(routes.privacy)}
            />
          </RowGroup>
        </Section>
        <AppText variant="label" color="textTertiary" isCentered>
          Cottontrail {Constants.expoConfig?.version}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
