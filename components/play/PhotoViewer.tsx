import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlayIconButton } from './PlayIconButtons';
import { colors, spacing } from '../../theme';
import { CluePhoto } from '../hunt/CluePhoto';
import { Overlay } from '../ui/Overlay';

interface PhotoViewerProps {
  fileName: string | null;
  onClose: () => void;
}

export function PhotoViewer({ fileName, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label="Picture clue" onClose={onClose} style={styles.viewer}>
      <StatusBar style="light" />
      <CluePhoto fileName={fileName} style={styles.photo} />
      <PlayIconButton
        icon="contract"
        label="Close"
        onPress={onClose}
        style={[styles.closeButton, { bottom: insets.bottom + spacing.lg }]}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.surfaceInverse },
  photo: { borderRadius: 0, backgroundColor: colors.surfaceInverse },
  closeButton: { position: 'absolute', right: spacing.lg },
});
