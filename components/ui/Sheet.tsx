import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';
import { useAnimationProgress } from '../../hooks/useAnimationProgress';
import { colors, layout, radius, sizes, spacing } from '../../theme';

const SLIDE_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  variant?: 'planner' | 'play';
  children: ReactNode;
}

/** Pass it as the `overlay` of a screen. */
export function Sheet({ title, onClose, variant = 'planner', children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const progress = useAnimationProgress(220);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  const isPlay = variant === 'play';

  return (
    <Overlay label={title} onClose={onClose} style={styles.backdrop}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layout.fill}
      >
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={[layout.fill, { minHeight: insets.top + spacing.sm }]}
        />
        <Animated.View style={[styles.sheet, isPlay && styles.playSheet, slideStyle]}>
          <View style={[styles.header, isPlay && styles.playHeader]}>
            <AppText
              role="heading"
              variant={isPlay ? 'playTitle' : 'sectionTitle'}
              color={isPlay ? 'playText' : 'textPrimary'}
              isCentered={isPlay}
              numberOfLines={2}
              style={layout.fill}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label="Close"
              size={isPlay ? sizes.playTouchTarget : sizes.touchTarget}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  playSheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.play,
    borderTopRightRadius: radius.play,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  playHeader: { paddingLeft: sizes.playTouchTarget + spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
