import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { sizes, spacing } from '../../theme';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** A section title, for a state inside a screen that has its own. */
  isNested?: boolean;
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, isNested, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <AppText role="heading" variant={isNested ? 'sectionTitle' : 'screenTitle'} isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { width: '100%', maxWidth: sizes.maxPanelWidth, gap: spacing.sm },
});
