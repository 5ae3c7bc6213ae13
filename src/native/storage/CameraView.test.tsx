import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => {
  const device = { hasFlash: true, minZoom: 1, maxZoom: 8 };
  const photoOutput = { capturePhotoToFile: jest.fn() };
  return {
    Camera: jest.fn(() => null),
    useCameraDevice: () => device,
    usePhotoOutput: () => photoOutput,
    useVideoOutput: () => ({}),
    VisionCamera: { createDeviceFactory: async () => ({ getDefaultCamera: () => device }) },
  };
});
jest.mock('../specs/NativeScreenWake', () => ({}));
jest.mock('./recording', () => ({}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderCamera(isActive = true) {
  const props = { ref: createRef(), onError: jest.fn(), onReady: jest.fn() };
  await render(<CameraView {...props} mode="photo" position="back" flashMode="off" zoom={1} isActive={isActive} />);
  return props;
}

it.each([
  [['onInterruptionStarted'], true, 1],
  [['onInterruptionStarted'], false, 0],
  [['onInterruptionStarted', 'onStarted'], true, 0],
  [['onStarted'], true, 0],
])('after %j with isActive %s reports %i errors', async (eventNames, isActive, errorCount) => {
  const { onError } = await renderCamera(isActive);
  for (const eventName of eventNames) await act(async () => Camera.mock.lastCall[0][eventName]());
  expect(onError).not.toHaveBeenCalled();
  await act(async () => jest.advanceTimersByTime(60_000));
  expect(onError).toHaveBeenCalledTimes(errorCount);
});

it('rejects a photo with diskFull on ENOSPC', async () => {
  const { ref } = await renderCamera();
  const stackTrace = [
    'androidx.camera.core.ImageCaptureException: Failed to write to temp file',
    'Caused by: android.system.ErrnoException: write failed: ENOSPC (No space left on device)',
    '\tat libcore.io.IoBridge.write(IoBridge.java:646)',
  ];
  usePhotoOutput().capturePhotoToFile.mockRejectedValue(new Error(stackTrace.join('\n')));
  await expect(ref.current.takePhoto()).rejects.toMatchObject({ code: 'diskFull' });
});
