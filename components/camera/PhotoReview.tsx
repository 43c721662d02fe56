import { Image } from 'expo-image';
import { useState } from 'react';

import { Viewfinder, type PhotoFailure } from './Viewfinder';
import { useReportRuleError } from '../../hooks/useEditHunt';
import { HuntRuleError } from '../../lib/huntRules';
import { StorageFullError } from '../../services/photos/PhotoStorage';
import { layout } from '../../theme';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';

interface PhotoReviewProps {
  captureUri: string;
  onRetake: () => void;
  onSave: () => Promise<void>;
}

export function PhotoReview({ captureUri, onRetake, onSave }: PhotoReviewProps) {
  const reportRuleError = useReportRuleError();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  async function savePhoto() {
    setFailure(null);
    setIsSaving(true);
    try {
      await onSave();
    } catch (error) {
      if (error instanceof HuntRuleError) reportRuleError(error);
      else setFailure(error instanceof StorageFullError ? 'storageFull' : 'saveFailed');
      setIsSaving(false);
    }
  }

  return (
    <>
      <Viewfinder failure={failure}>
        <Image
          accessible
          accessibilityLabel="Your photo"
          source={{ uri: captureUri }}
          contentFit="contain"
          cachePolicy="none"
          style={layout.fill}
        />
      </Viewfinder>
      <BottomBar>
        <Button
          variant="secondary"
          label="Retake"
          isDisabled={isSaving}
          onPress={onRetake}
          style={layout.fill}
        />
        <Button
          label={isSaving ? 'Saving…' : 'Use photo'}
          isBusy={isSaving}
          onPress={() => void savePhoto()}
          style={layout.fill}
        />
      </BottomBar>
    </>
  );
}
