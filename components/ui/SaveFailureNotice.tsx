import { StyleSheet, View } from 'react-native';

import { Notice } from './Notice';
import { useWriteQueueStore } from '../../hooks/useStoreState';
import { layout, spacing } from '../../theme';

export const SAVE_FAILURE_MESSAGE = 'Your latest changes aren’t saved yet';

export function SaveFailureNotice() {
  const hasFailedWrite = useWriteQueueStore((state) => state.hasFailedWrite);
  const retryWrites = useWriteQueueStore((state) => state.retryWrites);
  if (!hasFailedWrite) return null;
  return (
    <View style={[layout.content, styles.container]}>
      <Notice
        tone="danger"
        icon="alert-circle"
        message={SAVE_FAILURE_MESSAGE}
        isPinned
        detail="The phone may be out of space."
        action={{ label: 'Try again', onPress: () => void retryWrites() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
});
