import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { PHOTO_MISSING_MESSAGE } from '../../lib/eggLabels';
import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Picture } from '../ui/Picture';

interface CluePhotoProps {
  fileName: string | null;
  /** Drawn over the photo, and omitted when the photo is missing. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onLoad?: ImageProps['onLoad'];
}

/** Fills its parent with the whole, uncropped photo. */
export function CluePhoto({ fileName, children, style, onLoad }: CluePhotoProps) {
  const { uri, markUnreadable } = usePhotoUri(fileName);
  if (uri === null) {
    return (
      <View style={[styles.frame, layout.center, styles.placeholder]}>
        <Picture source={ILLUSTRATIONS.rabbitPuzzled} contentFit="contain" style={styles.rabbit} />
        <AppText variant="bodyStrong" isCentered>
          {PHOTO_MISSING_MESSAGE}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        accessible
        accessibilityLabel="Picture clue"
        source={{ uri }}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={onLoad}
        onError={markUnreadable}
        style={layout.fill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  placeholder: { gap: spacing.sm, padding: spacing.md, backgroundColor: colors.portraitSurface },
  rabbit: { flex: 1, width: '100%', maxHeight: 180 },
});
