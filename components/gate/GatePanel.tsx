import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { CenteredHeading } from '../ui/CenteredHeading';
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
      <CenteredHeading title={title} message={message} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
