import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { sizes } from '../../theme';

export interface CenteredHeadingProps {
  title: string;
  message: string;
  /** A section title, for use inside a screen that has its own. */
  isNested?: boolean;
}

export function CenteredHeading({ title, message, isNested }: CenteredHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant={isNested ? 'sectionTitle' : 'screenTitle'} isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { width: '100%', maxWidth: sizes.maxPanelWidth, gap: 6 },
});
