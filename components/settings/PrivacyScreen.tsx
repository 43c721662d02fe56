import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { RowText } from '../ui/Row';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenTitle';

const STATEMENTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'eye-off',
    title: 'Nothing is collected',
    text: 'Cottontrail has no account, ads, analytics or tracking, and uploads nothing.',
  },
  {
    icon: 'phone-portrait',
    title: 'Hunts stay on this phone',
    text: 'So do hunters’ names, PINs and your passcode. Deleting the app deletes them all.',
  },
  {
    icon: 'camera',
    title: 'Photos are only for clues',
    text: 'They are kept inside the app, without location data. An iPhone’s own backup may include them.',
  },
  {
    icon: 'chatbubble-ellipses',
    title: 'Reading aloud happens on the phone',
    text: '“Read to me” uses only a voice that is already installed.',
  },
  {
    icon: 'card',
    title: 'Your app store handles Premium',
    text: 'Buying and restoring go through the App Store or Google Play. We never see your payment details.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={<Header />}>
      <ScreenScrollView>
        <ScreenTitle title="Privacy" subtitle="Your family’s hunts are nobody else’s business." />
        {STATEMENTS.map(({ icon, title, text }) => (
          <Card key={title} style={[layout.row, styles.card]}>
            <IconTile icon={icon} tone="accent" />
            <RowText title={title} subtitle={text} />
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', padding: spacing.md },
});
