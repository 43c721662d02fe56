import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

import { emitAppState } from './appState';

/** The state of the device. A test can set and inspect each field. */
export const camera = {};

export function resetCamera() {
  Object.assign(camera, {
    permissionStatus: 'granted',
    canAskAgain: true,
    /** The status that the user chooses in the system prompt. */
    promptAnswer: 'granted',
    promptDurationMs: 10,
    promptCount: 0,
    bindDurationMs: 0,
    shouldFailMount: false,
    previewCount: 0,
    /** 'success', 'missingUri' or 'error'. */
    captureOutcome: 'success',
    captureDurationMs: 10,
    captureCount: 0,
    captureUris: [],
  });
}

async function waitForDuration(durationMs) {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function getPermission() {
  const { permissionStatus: status, canAskAgain } = camera;
  const isFinalDenial = Platform.OS === 'ios' && status === 'denied';
  return { status, granted: status === 'granted', canAskAgain: canAskAgain && !isFinalDenial };
}

async function requestPermission() {
  const permission = await getPermission();
  if (permission.granted || !permission.canAskAgain) return permission;
  camera.promptCount += 1;
  emitAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  await waitForDuration(camera.promptDurationMs);
  camera.permissionStatus = camera.promptAnswer;
  emitAppState('active');
  return getPermission();
}

/** Expo's own hook, which starts at null and never refreshes itself. */
export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: requestPermission,
});

const session = { isBound: false, isCapturing: false };

async function takePictureAsync() {
  camera.captureCount += 1;
  // Android never settles a capture that starts before the camera is bound.
  if (!session.isBound) return new Promise(() => {});
  if (session.isCapturing) throw new Error('takePictureAsync overlaps another capture.');
  session.isCapturing = true;
  await waitForDuration(camera.captureDurationMs);
  session.isCapturing = false;
  if (camera.captureOutcome === 'error') throw new Error("captureOutcome is 'error'.");
  const size = { width: 3024, height: 4032 };
  if (camera.captureOutcome === 'missingUri') return size;
  const uri = `file:///cache/capture-${camera.captureCount}.jpg`;
  camera.captureUris.push(uri);
  return { ...size, uri };
}

export function CameraView({ ref, onCameraReady, onMountError, ...viewProps }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));

  useEffect(() => {
    camera.previewCount += 1;
    let isMounted = true;
    waitForDuration(camera.bindDurationMs).then(() => {
      if (!isMounted) return;
      session.isBound = !camera.shouldFailMount;
      if (session.isBound) onCameraReady?.();
      else onMountError?.({ message: 'shouldFailMount is set.' });
    });
    return () => {
      isMounted = false;
      camera.previewCount -= 1;
      Object.assign(session, { isBound: false, isCapturing: false });
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The camera binds once per mount.
  }, []);

  return <View testID="camera-view" {...viewProps} />;
}
