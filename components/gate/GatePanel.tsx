import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { RabbitPortrait } from '../ui/RabbitPortrait';
import { useScrollContentStyle } from '../ui/Screen';

interface GatePanelProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function GatePanel({ title, message, children }: GatePanelProps) {
  const contentStyle = useScrollContentStyle();
  const { isCompact } = useWindowLayout();
  return (
    <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
      {!isCompact && <RabbitPortrait size={116} />}
      <View style={styles.text}>
        <AppText role="heading" variant="screenTitle" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  text: { width: '100%', maxWidth: sizes.maxPanelWidth, gap: spacing.xs },
});
