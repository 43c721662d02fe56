import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { goBack } from '../../hooks/navigation';
import { layout, LIMITED_FONT_SCALE, sizes, spacing } from '../../theme';

interface HeaderProps {
  title?: string;
  exit?: 'back' | 'close';
  onExit?: () => void;
  trailing?: ReactNode;
}

export function Header({ title, exit = 'back', onExit = goBack, trailing }: HeaderProps) {
  return (
    <View style={[layout.content, styles.header]}>
      <IconButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={exit === 'back' ? 'Back' : 'Close'}
        onPress={onExit}
      />
      {title !== undefined && (
        <AppText role="heading" variant="button" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {title}
        </AppText>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  trailing: { minWidth: sizes.touchTarget },
});
