import { View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { CluePhoto } from '../hunt/CluePhoto';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';

interface PhotoSectionProps {
  fileName: string | null;
  onRetake: () => void;
}

export function PhotoSection({ fileName, onRetake }: PhotoSectionProps) {
  const { windowHeight } = useWindowLayout();
  return (
    <Section label="Picture clue">
      <View style={{ height: windowHeight * 0.3 }}>
        <CluePhoto fileName={fileName} />
      </View>
      <Button variant="secondary" label="Retake" icon="camera-outline" onPress={onRetake} />
    </Section>
  );
}
