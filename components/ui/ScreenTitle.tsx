import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../../theme';

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs },
});
