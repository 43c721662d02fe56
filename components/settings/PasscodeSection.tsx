import { router } from 'expo-router';

import { useFeedbackStore, useSettingsStore } from '../../hooks/useStoreState';
import { routes } from '../../lib/routes';
import { IconTile } from '../ui/IconTile';
import { Row, RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';

export function PasscodeSection() {
  const hasPasscode = useSettingsStore((state) => state.settings.passcode !== null);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showDialog = useFeedbackStore((state) => state.showDialog);
  const showToast = useFeedbackStore((state) => state.showToast);

  function clearPasscode() {
    void updateSettings({ passcode: null });
    showToast('Passcode cleared');
  }

  function confirmClearing() {
    showDialog({
      title: 'Clear the passcode?',
      message: 'Anyone holding the phone will be able to see the answers and change your hunts.',
      actions: [{ label: 'Clear', isDestructive: true, onPress: clearPasscode }],
    });
  }

  return (
    <Section label="Secret-keeper passcode">
      <RowGroup>
        <Row
          title={hasPasscode ? 'Change passcode' : 'Set passcode'}
          subtitle="Keeps hunters away from the answers"
          leading={<IconTile icon="lock-closed" tone="highlight" />}
          onPress={() => router.push(routes.passcodeSetup)}
        />
        {hasPasscode && (
          <Row
            title="Clear passcode"
            leading={<IconTile icon="lock-open" tone="highlight" />}
            onPress={confirmClearing}
          />
        )}
      </RowGroup>
    </Section>
  );
}
