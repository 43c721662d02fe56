import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from './Notice';
import { useStores } from '../../hooks/AppProvider';
import { layout, spacing } from '../../theme';

export function SaveFailureNotice() {
  const { hasFailedWrite, retryWrites } = useStore(useStores().writeQueue);
  if (!hasFailedWrite) return null;
  return (
    <View style={[layout.content, styles.container]}>
      <Notice
        tone="danger"
        icon="alert-circle"
        message="Your latest changes aren’t saved yet"
        detail="The phone may be out of space."
        action={{ label: 'Try again', onPress: () => void retryWrites() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
});
