import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  colors,
  layout,
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  tones,
  type Tone,
} from '../../theme';

export interface NoticeProps {
  message: string;
  detail?: string;
  tone: Tone;
  icon: IconName;
  /** For a notice fixed above every screen: it is not announced, and its text scales less. */
  isPinned?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An inline result or warning, which is also announced. */
export function Notice({ message, detail, tone, icon, isPinned, action }: NoticeProps) {
  const { surface, text } = tones[tone];
  useAnnouncement(isPinned ? null : message);
  const textProps = {
    color: text,
    maxFontSizeMultiplier: isPinned ? LIMITED_FONT_SCALE : MAX_FONT_SCALE,
  };
  return (
    <View style={[layout.row, styles.notice, { backgroundColor: colors[surface] }]}>
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        <AppText variant="captionStrong" {...textProps}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" {...textProps}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" {...textProps} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radius.input },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '35%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
