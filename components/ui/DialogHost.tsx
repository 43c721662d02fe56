import { ScrollView, StyleSheet, View } from 'react-native';
import Dialog from 'react-native-dialog';

import { AppText } from './AppText';
import { Button } from './Button';
import { useFeedbackStore } from '../../hooks/useStoreState';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, layout, radius, sizes, spacing } from '../../theme';

/**
 * Shows the dialog of the feedback store. It unmounts on an answer instead of fading out, because
 * the library's buttons stay pressable, and iOS blocks other modals, during that animation.
 * The library's own text and buttons take system colours and have no role, so ours replace them.
 */
export function DialogHost() {
  const dialog = useFeedbackStore((state) => state.dialog);
  const hideDialog = useFeedbackStore((state) => state.hideDialog);
  const { contentWidth, windowHeight } = useWindowLayout();
  if (!dialog) return null;

  const { title, message, actions, cancelLabel = 'Cancel' } = dialog;
  return (
    <Dialog.Container
      visible
      aria-label={title}
      useNativeDriver
      onBackdropPress={hideDialog}
      onRequestClose={hideDialog}
      blurStyle={styles.surface}
      headerStyle={styles.emptyHeader}
      contentStyle={StyleSheet.flatten([
        styles.surface,
        styles.content,
        { width: Math.min(contentWidth, sizes.maxPanelWidth) },
      ])}
    >
      <ScrollView style={{ maxHeight: windowHeight * 0.75 }}>
        <View style={styles.text}>
          <AppText role="heading" variant="sectionTitle">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        <View style={[layout.wrappingRow, styles.actions, actions.length > 1 && styles.stacked]}>
          <Button variant="text" label={cancelLabel} onPress={hideDialog} />
          {actions.map(({ label, isDestructive, onPress }) => (
            <Button
              key={label}
              variant={isDestructive ? 'destructiveText' : 'text'}
              label={label}
              onPress={() => {
                hideDialog();
                onPress();
              }}
            />
          ))}
        </View>
      </ScrollView>
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface },
  content: { minWidth: 0, margin: 0, padding: 0, borderRadius: radius.sheet },
  emptyHeader: { margin: 0 },
  text: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.xs },
  actions: { justifyContent: 'flex-end', gap: 0, padding: spacing.md },
  stacked: { flexDirection: 'column-reverse', flexWrap: 'nowrap', alignItems: 'flex-end' },
});
