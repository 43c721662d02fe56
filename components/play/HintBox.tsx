import { StyleSheet, View } from 'react-native';

import { LOCATION_IMAGES } from '../../assets/locationImages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { findLocation } from '../../lib/library';
import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Thumbnail } from '../ui/Thumbnail';

interface HintBoxProps {
  text: string | null;
  /** Set only when the planner turned picture hints on. */
  locationId: string | null;
}

export function HintBox({ text, locationId }: HintBoxProps) {
  const { isCompact } = useWindowLayout();
  const location = findLocation(locationId);
  const pictureLabel = location && `Picture hint: ${location.name}`;
  useAnnouncement(text ?? pictureLabel);
  return (
    <View style={[layout.row, styles.box]}>
      {location ? (
        <View accessible role="img" aria-label={pictureLabel}>
          <Thumbnail source={LOCATION_IMAGES[location.id]} size={isCompact ? 76 : 104} />
        </View>
      ) : (
        <Icon name="bulb" size={26} color="playActionShadow" />
      )}
      {text !== null && (
        <AppText variant="playBody" color="playText" style={layout.fill}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    padding: spacing.md,
    backgroundColor: colors.premiumSurface,
    borderRadius: radius.card,
  },
});
