import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Calls the memoised `onBlur` when the screen loses focus, or unmounts while focused. */
export function useBlurEffect(onBlur: () => void): void {
  useFocusEffect(useCallback(() => onBlur, [onBlur]));
}
