import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Each haptic accompanies visible feedback, so a device without haptics loses nothing.
const ignoreFailure = () => {};

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreFailure);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreFailure);
}
