import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BackgroundGrid } from './BackgroundGrid';
import { ThemePreview } from './ThemePreview';
import { TrackList } from './TrackList';
import { goBack, openPremium } from '../../hooks/navigation';
import { useEditHunt } from '../../hooks/useEditHunt';
import { useFeedbackStore, useIsPremium, useResolvedTheme } from '../../hooks/useStoreState';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { setHuntOptions } from '../../lib/huntEdits';
import { formatTheme, isAssetLocked, toHuntTheme } from '../../lib/themes';
import { spacing } from '../../theme';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { RowText } from '../ui/Row';
import { Screen, ScreenScrollView } from '../ui/Screen';

export function ThemeScreen({ hunt }: HuntScreenProps) {
  const editHunt = useEditHunt(hunt.id);
  const showToast = useFeedbackStore((state) => state.showToast);
  const isPremium = useIsPremium();
  const { isNarrow } = useWindowLayout();
  const currentTheme = useResolvedTheme(hunt);
  const [selection, setSelection] = useState(currentTheme);
  const { background, track } = selection;
  const isLocked = isAssetLocked(background, isPremium) || isAssetLocked(track, isPremium);
  const isCurrent = background === currentTheme.background && track === currentTheme.track;

  function applySelection() {
    editHunt((current) => setHuntOptions(current, toHuntTheme(selection)));
    showToast(`Theme set: ${formatTheme(selection)}`);
    goBack();
  }

  const selectionStatus = isLocked
    ? 'Needs Premium'
    : isCurrent
      ? 'Set for this hunt'
      : 'Not set yet';
  return (
    <Screen header={<Header title="Theme" />}>
      <ScreenScrollView>
        <ThemePreview background={background} />
        <BackgroundGrid
          currentBackground={currentTheme.background}
          selectedBackground={background}
          onSelect={(selected) => setSelection({ ...selection, background: selected })}
        />
        <TrackList
          currentTrack={currentTheme.track}
          selectedTrack={track}
          onSelect={(selected) => setSelection({ ...selection, track: selected })}
        />
      </ScreenScrollView>
      <BottomBar>
        {isNarrow ? (
          <RowText title={selectionStatus} />
        ) : (
          <RowText title={formatTheme(selection)} subtitle={selectionStatus} />
        )}
        {isLocked ? (
          <Button label="Unlock" icon="lock-open" onPress={openPremium} />
        ) : (
          <Button label="Set" onPress={applySelection} style={styles.setButton} />
        )}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  setButton: { paddingHorizontal: spacing.xxl + spacing.md },
});
