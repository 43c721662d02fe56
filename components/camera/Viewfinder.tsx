import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { colors, layout, radius, spacing } from '../../theme';
import { Notice } from '../ui/Notice';

/** iOS crops a capture to the preview, so the frame has the sensor's aspect ratio. */
const ASPECT_RATIO = 3 / 4;

const FAILURES = {
  storageFull: { message: 'Not enough space', detail: 'Free up some space, then try again.' },
  saveFailed: { message: 'The photo couldn’t be saved', detail: 'Please try again.' },
};

export type PhotoFailure = keyof typeof FAILURES;

interface ViewfinderProps {
  failure: PhotoFailure | null;
  children: ReactNode;
}

export function Viewfinder({ failure, children }: ViewfinderProps) {
  const { contentWidth } = useWindowLayout();
  return (
    <View style={[layout.content, styles.container]}>
      {failure && <Notice tone="danger" icon="alert-circle" {...FAILURES[failure]} />}
      <View style={[styles.frame, { maxHeight: contentWidth / ASPECT_RATIO }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  frame: {
    flex: 1,
    alignSelf: 'center',
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInverse,
    borderRadius: radius.sheet,
  },
});
