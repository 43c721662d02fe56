import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, shadows } from '../../theme';

/** An opaque panel, so that text keeps its contrast on every background. */
export function PlayCard({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radius.play, boxShadow: shadows.high },
});
