import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';
import { colors, radius } from '../../theme';

interface TouchableCardProps extends TouchableProps {
  isHighlighted?: boolean;
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function TouchableCard({ isHighlighted, style, ...props }: TouchableCardProps) {
  return <Touchable style={[styles.card, isHighlighted && styles.highlighted, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  highlighted: { borderColor: colors.accent },
});
