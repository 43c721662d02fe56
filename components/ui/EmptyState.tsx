import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CenteredHeading, type CenteredHeadingProps } from './CenteredHeading';
import { spacing } from '../../theme';

interface EmptyStateProps extends CenteredHeadingProps {
  illustration: ReactNode;
  children?: ReactNode;
}

export function EmptyState({ illustration, children, ...headingProps }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <CenteredHeading {...headingProps} />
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
});
