import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { CameraMessage } from './CameraMessage';
import { LiveCamera } from './LiveCamera';
import { PhotoReview } from './PhotoReview';
import { useServices } from '../../hooks/AppProvider';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { colors, layout } from '../../theme';

interface CameraCaptureProps {
  /** Rejects when the photo was not saved, which keeps it on screen. */
  onUsePhoto: (captureUri: string) => Promise<void>;
}

/** Leads from the permission through the live view to the review of a capture. */
export function CameraCapture({ onUsePhoto }: CameraCaptureProps) {
  const { photoStorage, openSystemSettings } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const [captureUri, setCaptureUri] = useState<string | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    if (captureUri !== null) return () => photoStorage.deleteCapture(captureUri);
  }, [captureUri, photoStorage]);

  async function saveCapture(uri: string) {
    await onUsePhoto(uri);
    setCaptureUri(null);
  }

  if (captureUri !== null) {
    return (
      <PhotoReview
        captureUri={captureUri}
        onRetake={() => setCaptureUri(null)}
        onSave={() => saveCapture(captureUri)}
      />
    );
  }

  if (permission === null) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Opening the camera"
        color={colors.accent}
        style={layout.fill}
      />
    );
  }

  if (permission.status === 'undetermined') {
    return (
      <CameraMessage
        title="Take a picture clue"
        message="Cottontrail uses the camera to photograph a hiding spot. Photos stay on this phone."
        action={{ label: 'Continue', onPress: requestPermission }}
      />
    );
  }

  if (!permission.granted) {
    return (
      <CameraMessage
        title="The camera is off"
        message="To photograph a hiding spot, turn on the camera for Cottontrail in your phone’s settings."
        action={{ label: 'Open settings', onPress: () => void openSystemSettings() }}
        secondaryAction={
          permission.canAskAgain && { label: 'Ask again', onPress: requestPermission }
        }
      />
    );
  }

  if (hasCameraFailed) {
    return (
      <CameraMessage
        title="The camera isn’t working"
        message="Close any other app that is using it, then try again."
        action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
      />
    );
  }

  // Android allows one preview at a time, so it exists only while this screen is focused.
  return (
    isFocused && <LiveCamera onCapture={setCaptureUri} onFailure={() => setHasCameraFailed(true)} />
  );
}
