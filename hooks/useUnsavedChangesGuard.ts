import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useFeedbackStore } from './useStoreState';

/** Confirms leaving while `hasChanges`. Returns a function that skips the confirmation. */
export function useUnsavedChangesGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const showDialog = useFeedbackStore((state) => state.showDialog);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    function discardChanges() {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
    showDialog({
      title: 'Discard your changes?',
      message: 'What you typed hasn’t been saved.',
      cancelLabel: 'Keep editing',
      actions: [{ label: 'Discard', isDestructive: true, onPress: discardChanges }],
    });
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
