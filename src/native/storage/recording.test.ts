import { recordToFile } from './recording';

function createRecorder() {
  const recorder = {
    filePath: '/cache/video.mp4',
    startRecording: async (onFinish, onError) => Object.assign(recorder, { onFinish, onError }),
    stopRecording: async () => recorder.onFinish(recorder.filePath, 'stopped'),
  };
  return recorder;
}

it('stops a recording whose stop was requested before it started', async () => {
  const controller = new AbortController();
  const recording = recordToFile(createRecorder(), controller.signal);
  controller.abort();
  await expect(recording).resolves.toBe('/cache/video.mp4');
});

it.each([
  ['ERROR_INSUFFICIENT_STORAGE', 'fulfilled'],
  ['ERROR_NO_VALID_DATA', 'rejected'],
])('settles on %s as %s', async (message, status) => {
  const recorder = createRecorder();
  const recording = recordToFile(recorder, new AbortController().signal);
  recorder.onError(new Error(message));
  expect(await Promise.allSettled([recording])).toMatchObject([{ status }]);
});
