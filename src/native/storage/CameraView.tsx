import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services/storage/camera';
import { throwFileError } from '../files/fileErrors';
import { NativeScreenWake } from '../specs/NativeScreenWake';
import { recordToFile } from './recording';

const INTERRUPTION_TIMEOUT_MS = 5000;

/** CameraX rejects a focus, zoom or torch request that a newer request or the end of the session supersedes. */
function ignoreRejection(request: Promise<void> | undefined): void {
  request?.catch(() => undefined);
}

export function CameraView({
  ref,
  mode,
  position,
  flashMode,
  zoom,
  recordsAudio,
  isActive,
  onReady,
  onError,
}: CameraViewProps): ReactElement | null {
  const camera = useRef<CameraRef>(null);
  const devices = { back: useCameraDevice('back'), front: useCameraDevice('front') };
  const device = devices[position] ?? devices.back ?? devices.front;
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const videoOutput = useVideoOutput({ enableAudio: recordsAudio });
  /** Increases when the session is configured or started, either of which resets the zoom and the torch. */
  const [sessionRevision, setSessionRevision] = useState(0);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const isVideo = mode === 'video';
  const hasFlash = (isVideo ? device?.hasTorch : device?.hasFlash) ?? false;
  const isTorchOn = isVideo && flashMode === 'on';
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    // `useCameraDevice` returns undefined both while it loads and when there is no camera.
    VisionCamera.createDeviceFactory()
      .then(factory => {
        if (!factory.getDefaultCamera('back') && !factory.getDefaultCamera('front'))
          throw new Error('the device has no camera');
      })
      .catch((error: Error) => reportError(error));
  }, []);

  useEffect(() => {
    if (!isActive || !isInterrupted) return;
    // The library reports a camera that another app uses as an interruption, never as an error.
    const timeoutId = setTimeout(
      () => reportError(new Error(`the camera was interrupted for ${INTERRUPTION_TIMEOUT_MS} ms`)),
      INTERRUPTION_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isActive, isInterrupted]);

  useEffect(() => {
    if (!isActive || !isVideo) return;
    // The display timeout would pause the activity and end a recording.
    NativeScreenWake.setKeepScreenOn(true);
    return () => NativeScreenWake.setKeepScreenOn(false);
  }, [isActive, isVideo]);

  // The `zoom` and `torchMode` props would pass superseded requests to `onError`.
  useEffect(() => ignoreRejection(camera.current?.controller?.setZoom(zoom)), [sessionRevision, zoom]);
  useEffect(() => {
    if (hasFlash) ignoreRejection(camera.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off'));
  }, [hasFlash, isTorchOn, sessionRevision]);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      photoOutput
        .capturePhotoToFile({ flashMode: hasFlash ? flashMode : 'off' }, {})
        .then(photo => photo.filePath, throwFileError),
    recordVideo: options => recordToFile(videoOutput, options),
    focusAt: point => ignoreRejection(camera.current?.focusTo(point)),
  }));

  if (!device) return null;
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      // A TextureView, unlike the default SurfaceView, follows rounded corners and screen transitions.
      implementationMode="compatible"
      device={device}
      outputs={[isVideo ? videoOutput : photoOutput]}
      isActive={isActive}
      onError={onError}
      // Each failed attempt to reopen the camera also ends an interruption, so only `onStarted` clears it.
      onInterruptionStarted={() => setIsInterrupted(true)}
      onStarted={() => {
        setIsInterrupted(false);
        setSessionRevision(revision => revision + 1);
      }}
      onConfigured={() => {
        setSessionRevision(revision => revision + 1);
        const canFlip = devices.back !== undefined && devices.front !== undefined;
        // The library reports an unknown zoom limit as 0.
        onReady({ hasFlash, canFlip, minZoom: device.minZoom || 1, maxZoom: device.maxZoom || 1 });
      }}
    />
  );
}
