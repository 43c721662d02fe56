import type { ComponentProps } from 'react';

import { useSettingsStore } from '../../hooks/useStoreState';
import { sizes } from '../../theme';
import { IconButton } from '../ui/IconButton';

export function PlayIconButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton color="playText" surface="surface" size={sizes.playTouchTarget} {...props} />;
}

export function MuteButton() {
  const isSoundOn = useSettingsStore((state) => state.settings.soundOn);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <PlayIconButton
      icon={isSoundOn ? 'volume-high' : 'volume-mute'}
      label={isSoundOn ? 'Mute sound' : 'Turn sound on'}
      onPress={() => void updateSettings({ soundOn: !isSoundOn })}
    />
  );
}

export function OverrideButton({ onPress }: { onPress: () => void }) {
  return (
    <PlayIconButton
      icon="help-buoy-outline"
      label="Grown-up help"
      color="textTertiary"
      onPress={onPress}
    />
  );
}
