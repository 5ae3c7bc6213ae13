import { unlink } from '@dr.pogodin/react-native-fs';
import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import type { RecordingOptions } from '../../services/storage/camera';

function runRecorder(recorder: Recorder, stopSignal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasStarted = false;
    // It rejects only if the recording has already ended, which one of the callbacks below reports.
    const stopRecording = (): void => void recorder.stopRecording().catch(() => undefined);

    function handleFinish(): void {
      // If the camera closes before the start, the library reports the empty file as a finished recording.
      if (hasStarted) resolve();
      else reject(new Error('the recording ended before it started'));
    }

    function handleError(error: Error): void {
      // CameraX finalizes a playable file when the disk fills.
      if (error.message.includes('ERROR_INSUFFICIENT_STORAGE')) resolve();
      else reject(error);
    }

    recorder.startRecording(handleFinish, handleError).then(() => {
      hasStarted = true;
      if (stopSignal.aborted) stopRecording();
      else stopSignal.addEventListener('abort', stopRecording);
    }, reject);
  });
}

/** Implements `CameraHandle.recordVideo`. A failure leaves no file. */
export async function recordToFile(
  output: CameraVideoOutput,
  { pathWithoutExtension, maxByteCount, stopSignal }: RecordingOptions,
): Promise<string> {
  const filePath = `${pathWithoutExtension}.mp4`;
  try {
    await runRecorder(await output.createRecorder({ filePath, maxFileSize: maxByteCount }), stopSignal);
    return filePath;
  } catch (error) {
    await Promise.allSettled([unlink(filePath)]);
    throw error;
  }
}
