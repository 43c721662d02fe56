import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { THEME_FILES } from '../../assets/themeFiles';
import { useResolvedTheme } from '../../hooks/useStoreState';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { Hunt } from '../../lib/hunt';
import { layout, spacing } from '../../theme';
import { STATUS_BADGES, StatusBadge } from '../hunt/StatusBadge';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Thumbnail } from '../ui/Thumbnail';
import { Touchable } from '../ui/Touchable';

export interface HuntCardProps {
  hunt: Hunt;
  summary: string;
  onOpen: () => void;
  onPlay: () => void;
  menuButton: ReactNode;
}

export function getHuntCardLabel({ name, status }: Hunt, summary: string): string {
  return `Open ${name}, ${STATUS_BADGES[status].label}, ${summary}`;
}

export function HuntCard({ hunt, summary, onOpen, onPlay, menuButton }: HuntCardProps) {
  const { background } = useResolvedTheme(hunt);
  const { isNarrow } = useWindowLayout();
  const isDraft = hunt.status === 'draft';
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={getHuntCardLabel(hunt, summary)}
        onPress={onOpen}
        style={[layout.row, styles.openArea]}
      >
        <Thumbnail source={THEME_FILES[background.thumbnailFile]} size={isNarrow ? 44 : 64} />
        <View style={styles.text}>
          <AppText variant="button" numberOfLines={3}>
            {hunt.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
          <View style={styles.status}>
            <StatusBadge status={hunt.status} />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="play"
        label={`Play ${hunt.name}`}
        color="accent"
        surface={isDraft ? 'surfaceMuted' : 'accentSurface'}
        disabled={isDraft}
        onPress={onPlay}
      />
      {menuButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  openArea: { flex: 1, padding: spacing.md, paddingRight: spacing.xs },
  text: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', paddingTop: 2 },
});
