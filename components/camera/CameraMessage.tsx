import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../theme';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RabbitPortrait } from '../ui/RabbitPortrait';
import { ScreenScrollView } from '../ui/Screen';

interface Action {
  label: string;
  onPress: () => void;
}

interface CameraMessageProps {
  title: string;
  message: string;
  action: Action;
  secondaryAction?: Action | false;
}

export function CameraMessage({ title, message, action, secondaryAction }: CameraMessageProps) {
  useAnnouncement(title);
  return (
    <>
      <ScreenScrollView>
        <EmptyState illustration={<RabbitPortrait icon="camera" />} title={title} message={message}>
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </EmptyState>
      </ScreenScrollView>
      <BottomBar>
        <Button {...action} style={layout.fill} />
      </BottomBar>
    </>
  );
}
