import type { Recorder } from 'react-native-vision-camera';

/** Records until `stopSignal` is aborted or the recorder ends by itself, and resolves to the file's path. */
export function recordToFile(recorder: Recorder, stopSignal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    // It rejects only if the recording has already ended, which one of the callbacks below reports.
    const stopRecording = (): void => void recorder.stopRecording().catch(() => undefined);

    function handleError(error: Error): void {
      // CameraX finalizes a playable file when the disk fills.
      if (error.message.includes('ERROR_INSUFFICIENT_STORAGE')) resolve(recorder.filePath);
      else reject(error);
    }

    recorder.startRecording(resolve, handleError).then(() => {
      if (stopSignal.aborted) stopRecording();
      else stopSignal.addEventListener('abort', stopRecording);
    }, reject);
  });
}
