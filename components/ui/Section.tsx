import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { layout, spacing } from '../../theme';

interface SectionLabelProps {
  label: string;
  accessory?: ReactNode;
}

export function SectionLabel({ label, accessory }: SectionLabelProps) {
  return (
    <View style={[layout.wrappingRow, styles.labelRow]}>
      <AppText role="heading" variant="label" color="textTertiary" style={layout.shrink}>
        {label}
      </AppText>
      {accessory}
    </View>
  );
}

export function Section({ children, ...labelProps }: SectionLabelProps & { children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  labelRow: { justifyContent: 'space-between', rowGap: 0 },
});
