import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ComponentType } from 'react';
import { createId } from '../../../src/domain/ids';
import type { CameraViewProps } from '../../../src/services/storage/camera';
import type { FakePhone } from '../../fakes';
import { useFakeState } from '../../web/useFakeState';
import { drawScene } from './scenes';

const FRAME_INTERVAL_MS = 66;
const PHOTO_SIZE = { width: 1200, height: 1600 };
const VIDEO_SIZE = { width: 450, height: 800 };

/** A camera that sees a drawn scene. It writes JPEG photos, and WebM video since not every browser encodes H.264. */
export function createCameraView({ cameraFault, device, fileSystem }: FakePhone): ComponentType<CameraViewProps> {
  async function writeCapture(blob: Blob | null, path: string): Promise<string> {
    if (!blob?.size || cameraFault.get() === 'captureFails') throw new Error('the capture has no valid data');
    fileSystem.addFiles([{ path, content: new Uint8Array(await blob.arrayBuffer()) }]);
    return path;
  }

  return function CameraView({ ref, mode, position, flashMode, zoom, recordsAudio, onReady, onError }) {
    const canvas = useRef<HTMLCanvasElement>(null);
    const drawFrame = useRef<(seconds: number) => void>(null);
    const isUnavailable = useFakeState(cameraFault) === 'unavailable';
    const isBack = position === 'back';
    const reportStatus = useEffectEvent(() => {
      if (isUnavailable) onError(new Error('simulated ERROR_CAMERA_IN_USE'));
      else onReady({ hasFlash: isBack, canFlip: true, minZoom: 1, maxZoom: isBack ? 8 : 2 });
    });

    useEffect(() => reportStatus(), [isBack, isUnavailable]);
    useEffect(() => {
      const context = canvas.current!.getContext('2d', { willReadFrequently: true })!;
      const scene = mode === 'document' ? 'desk' : isBack ? 'landscape' : 'portrait';
      drawFrame.current = seconds => drawScene(context, scene, zoom, seconds);
      drawFrame.current(0);
    }, [isBack, mode, zoom]);

    useImperativeHandle(ref, () => ({
      focusAt: point => device.logCall('camera.focusAt', point),
      async takePhoto() {
        device.logCall('camera.takePhoto', { position, flashMode, zoom });
        const photo = await new Promise<Blob | null>(resolve => canvas.current!.toBlob(resolve, 'image/jpeg', 0.9));
        return writeCapture(photo, `${fileSystem.getDirectories().appCache}/${createId()}.jpg`);
      },
      async recordVideo({ pathWithoutExtension, stopSignal }) {
        device.logCall('camera.recordVideo', { position, flashMode, recordsAudio });
        const recorder = new MediaRecorder(canvas.current!.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
        const startTime = performance.now();
        const intervalId = setInterval(
          () => drawFrame.current?.((performance.now() - startTime) / 1000),
          FRAME_INTERVAL_MS,
        );
        stopSignal.addEventListener('abort', () => recorder.stop());
        recorder.start();
        const { data } = await new Promise<BlobEvent>(resolve => (recorder.ondataavailable = resolve));
        clearInterval(intervalId);
        return writeCapture(data, `${pathWithoutExtension}.webm`);
      },
    }));

    return (
      <canvas
        ref={canvas}
        {...(mode === 'video' ? VIDEO_SIZE : PHOTO_SIZE)}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    );
  };
}
