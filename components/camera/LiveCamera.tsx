import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Viewfinder, type PhotoFailure } from './Viewfinder';
import { useServices } from '../../hooks/AppProvider';
import { colors, layout, radius, sizes } from '../../theme';
import { BottomBar } from '../ui/BottomBar';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const CAPTURE_TIMEOUT_MS = 10_000;

interface LiveCameraProps {
  onCapture: (captureUri: string) => void;
  onFailure: () => void;
}

export function LiveCamera({ onCapture, onFailure }: LiveCameraProps) {
  const { photoStorage } = useServices();
  const cameraRef = useRef<CameraView>(null);
  const captureTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);
  const canCapture = isReady && !isCapturing;

  useEffect(() => () => clearTimeout(captureTimer.current), []);

  async function capturePhoto() {
    if (!photoStorage.hasFreeSpace()) return setFailure('storageFull');
    setFailure(null);
    setIsCapturing(true);
    // On Android the capture promise may never settle.
    captureTimer.current = setTimeout(onFailure, CAPTURE_TIMEOUT_MS);
    try {
      const capture = await cameraRef.current?.takePictureAsync();
      // iOS resolves without a URI when it cannot write the file.
      if (!capture?.uri) setFailure(photoStorage.hasFreeSpace() ? 'saveFailed' : 'storageFull');
      else if (cameraRef.current) onCapture(capture.uri);
      else photoStorage.deleteCapture(capture.uri);
    } catch {
      if (cameraRef.current) onFailure();
    } finally {
      clearTimeout(captureTimer.current);
      setIsCapturing(false);
    }
  }

  return (
    <>
      <Viewfinder failure={failure}>
        <CameraView
          ref={cameraRef}
          flash={isFlashOn ? 'on' : 'off'}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          onMountError={onFailure}
          style={layout.fill}
        />
      </Viewfinder>
      <BottomBar>
        <View style={styles.controls}>
          <IconButton
            role="switch"
            aria-checked={isFlashOn}
            label="Flash"
            icon={isFlashOn ? 'flash' : 'flash-off-outline'}
            color={isFlashOn ? 'premiumText' : 'textPrimary'}
            surface={isFlashOn ? 'premiumSurface' : 'surfaceMuted'}
            isRepeatable
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
          <Touchable
            aria-label="Take photo"
            disabled={!canCapture}
            onPress={() => void capturePhoto()}
            style={[styles.shutter, !canCapture && styles.disabled]}
          >
            <View style={styles.shutterCenter} />
          </Touchable>
          <View style={styles.spacer} />
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shutter: { padding: 4, borderColor: colors.accent, borderRadius: radius.pill, borderWidth: 3 },
  shutterCenter: {
    width: 58,
    height: 58,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  disabled: { opacity: 0.4 },
  spacer: { width: sizes.touchTarget },
});
