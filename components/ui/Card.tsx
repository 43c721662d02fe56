import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';
import { colors, radius } from '../../theme';

interface SelectionProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...viewProps }: ViewProps & SelectionProps) {
  return <View style={[styles.card, isHighlighted && styles.highlighted, style]} {...viewProps} />;
}

export function TouchableCard({ isHighlighted, style, ...props }: TouchableProps & SelectionProps) {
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
