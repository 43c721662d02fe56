import type { ReactNode } from 'react';

import { goHome } from '../../hooks/navigation';
import { layout } from '../../theme';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RabbitPortrait } from '../ui/RabbitPortrait';
import { Screen, ScreenScrollView } from '../ui/Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  children?: ReactNode;
}

export function ErrorScreen({ title, message, actionLabel, onAction, children }: ErrorScreenProps) {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration={<RabbitPortrait mood="puzzled" />}
          title={title}
          message={message}
        >
          {children}
        </EmptyState>
      </ScreenScrollView>
      <BottomBar>
        <Button label={actionLabel} onPress={onAction} style={layout.fill} />
      </BottomBar>
    </Screen>
  );
}

export function NotFoundScreen({ subject }: { subject: 'page' | 'hunt' | 'egg' | 'hiding spot' }) {
  return (
    <ErrorScreen
      title="Nothing hiding here"
      message={`We looked everywhere, but couldn’t find that ${subject}.`}
      actionLabel="Go to your hunts"
      onAction={goHome}
    />
  );
}
