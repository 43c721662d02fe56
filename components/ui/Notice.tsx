import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, layout, radius, sizes, spacing, tones, type Tone } from '../../theme';

export interface NoticeProps {
  message: string;
  detail?: string;
  tone: Tone;
  icon: IconName;
  /** Skips the announcement, for a notice that several mounted screens show. */
  isSilent?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An inline result or warning, which is also announced. */
export function Notice({ message, detail, tone, icon, isSilent, action }: NoticeProps) {
  const { surface, text } = tones[tone];
  useAnnouncement(isSilent ? null : message);
  return (
    <View style={[layout.row, styles.notice, { backgroundColor: colors[surface] }]}>
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        <AppText variant="captionStrong" color={text}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={text}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="captionStrong" color={text} style={styles.actionLabel}>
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
