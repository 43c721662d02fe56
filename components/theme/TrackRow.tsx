import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../lib/text';
import { getTrackName, type Track } from '../../lib/themes';
import { layout, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Badge, PremiumBadge } from '../ui/Badge';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface TrackRowProps {
  /** Null is the "No music" choice. */
  track: Track | null;
  isCurrent: boolean;
  isSelected: boolean;
  isLocked: boolean;
  isPlaying: boolean;
  onSelect: () => void;
  onTogglePreview: () => void;
}

export function TrackRow({
  track,
  isCurrent,
  isSelected,
  isLocked,
  isPlaying,
  onSelect,
  onTogglePreview,
}: TrackRowProps) {
  const name = getTrackName(track);
  return (
    <View style={styles.row}>
      {track ? (
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={`${isPlaying ? 'Pause' : 'Preview'} ${name}`}
          color={isPlaying ? 'textInverse' : 'accent'}
          surface={isPlaying ? 'accent' : 'accentSurface'}
          onPress={onTogglePreview}
        />
      ) : (
        <View style={[layout.center, styles.silenceIcon]}>
          <Icon name="volume-mute-outline" size={24} color="textSecondary" />
        </View>
      )}
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={joinParts([name, isLocked && 'locked', isCurrent && 'in use'])}
        onPress={onSelect}
        style={[layout.row, styles.choice]}
      >
        <View style={layout.fill}>
          <View style={[layout.wrappingRow, styles.nameRow]}>
            <AppText variant="bodyStrong">{name}</AppText>
            {isLocked && <PremiumBadge />}
            {isCurrent && <Badge label="In use" tone="accent" />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {track?.description ?? 'Just the chimes'}
          </AppText>
        </View>
        <CheckMark isChecked={isSelected} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  silenceIcon: { width: sizes.touchTarget },
  choice: { flex: 1, padding: spacing.md },
  nameRow: { rowGap: 2 },
});
