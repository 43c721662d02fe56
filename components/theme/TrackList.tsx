import { useState } from 'react';

import { TrackRow } from './TrackRow';
import { useMusic } from '../../hooks/useSound';
import { useIsPremium, useSettingsStore } from '../../hooks/useStoreState';
import { isAssetLocked, TRACKS, type Track } from '../../lib/themes';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';

interface TrackListProps {
  currentTrack: Track | null;
  selectedTrack: Track | null;
  onSelect: (track: Track | null) => void;
}

export function TrackList({ currentTrack, selectedTrack, onSelect }: TrackListProps) {
  const isPremium = useIsPremium();
  const isSoundOn = useSettingsStore((state) => state.settings.soundOn);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [isPreviewing, setIsPreviewing] = useState(false);
  useMusic(isPreviewing ? selectedTrack : null);

  function selectTrack(track: Track | null, shouldPreview: boolean) {
    onSelect(track);
    setIsPreviewing(shouldPreview);
  }

  return (
    <Section label="Music">
      {!isSoundOn && (
        <Notice
          tone="muted"
          icon="volume-mute"
          message="Sound is off, so previews are silent"
          action={{ label: 'Turn on', onPress: () => void updateSettings({ soundOn: true }) }}
        />
      )}
      <RowGroup>
        {[...TRACKS, null].map((track) => {
          const isPlaying = isSoundOn && isPreviewing && track === selectedTrack;
          return (
            <TrackRow
              key={track?.id ?? 'none'}
              track={track}
              isCurrent={track === currentTrack}
              isSelected={track === selectedTrack}
              isLocked={isAssetLocked(track, isPremium)}
              isPlaying={isPlaying}
              onSelect={() => selectTrack(track, true)}
              onTogglePreview={() => selectTrack(track, !isPlaying)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
