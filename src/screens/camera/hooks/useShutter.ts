import { useEffect, useRef, useState, type RefObject } from 'react';
import { call, put, type SagaGenerator } from 'typed-redux-saga';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useIsScreenVisible } from '../../../components/hooks/useWindow';
import { hasFileErrorCode } from '../../../domain/files/errors';
import type { CameraHandle, CameraMode } from '../../../services/storage/camera';
import { recordVideo, saveCapture } from '../../../store/camera/sagas';
import { waitForTimeout } from '../../../store/effects';
import { describeFileError } from '../../../store/fileManager/sagas';
import { toastShown } from '../../../store/toasts/slice';
import { addPage } from '../scan/sagas';

export type ShutterState =
  | { phase: 'idle' | 'saving' }
  | { phase: 'countdown'; remainingSeconds: number }
  | { phase: 'recording'; startedAt: number };

interface ShutterOptions {
  camera: RefObject<CameraHandle | null>;
  mode: CameraMode;
  zoom: number;
  timerSeconds: number;
  onPageAdd: () => void;
}

/** `pressShutter` also stops a countdown or a recording, as hiding the screen does. Saving outlives the screen. */
export function useShutter({ camera, mode, zoom, timerSeconds, onPageAdd }: ShutterOptions): {
  state: ShutterState;
  pressShutter: () => void;
} {
  const t = useTranslator('camera');
  const { runSaga, services } = useRuntime();
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState<ShutterState>({ phase: 'idle' });
  const stopCapture = useRef<() => void>(null);
  useEffect(() => () => stopCapture.current?.(), [isVisible]);

  function* captureMedia(handle: CameraHandle): SagaGenerator<void> {
    if (mode === 'video') {
      const controller = new AbortController();
      stopCapture.current = () => {
        setState({ phase: 'saving' });
        controller.abort();
      };
      setState({ phase: 'recording', startedAt: services.clock.getNow() });
      return yield* recordVideo(handle, controller.signal);
    }
    stopCapture.current = null;
    setState({ phase: 'saving' });
    const cachePath = yield* call(handle.takePhoto);
    if (mode === 'photo') return yield* saveCapture(cachePath);
    yield* addPage(cachePath, zoom);
    onPageAdd();
  }

  function* runCapture(): SagaGenerator<void> {
    try {
      for (let remainingSeconds = timerSeconds; remainingSeconds > 0; remainingSeconds--) {
        setState({ phase: 'countdown', remainingSeconds });
        yield* waitForTimeout(1000);
      }
      if (camera.current) yield* captureMedia(camera.current);
    } catch (error) {
      services.logger.logError('capture with the camera', error);
      const text = hasFileErrorCode(error, 'diskFull') ? yield* describeFileError(error) : t('captureFailed');
      yield* put(toastShown({ text }));
    } finally {
      stopCapture.current = null;
      setState({ phase: 'idle' });
    }
  }

  function pressShutter(): void {
    services.system.playHaptic('press');
    if (state.phase !== 'idle') return stopCapture.current?.();
    stopCapture.current = () => task.cancel();
    const task = runSaga(runCapture);
  }

  return { state, pressShutter };
}
