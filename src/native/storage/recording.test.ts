import { unlink } from '@dr.pogodin/react-native-fs';
import { setImmediate } from 'node:timers/promises';
import { recordToFile } from './recording';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  unlink: jest.fn(() => Promise.reject(new Error('File does not exist'))),
}));

/** Resolves when the recorder has been asked to start. `recorder.reportStart` then reports that it has. */
beforeEach(() => jest.clearAllMocks());

async function requestRecording() {
  const controller = new AbortController();
  const recorder = {
    startRecording: (onFinish, onError) =>
      new Promise(reportStart => Object.assign(recorder, { onFinish, onError, reportStart })),
    stopRecording: async () => recorder.onFinish(recorder.filePath, 'stopped'),
  };
  const output = { createRecorder: async settings => Object.assign(recorder, settings) };
  const recording = recordToFile(output, {
    pathWithoutExtension: '/files/recordings/video',
    maxByteCount: 5e8,
    stopSignal: controller.signal,
  });
  await setImmediate();
  return { controller, recorder, recording };
}

async function startRecording() {
  const request = await requestRecording();
  request.recorder.reportStart();
  await setImmediate();
  return request;
}

it('records to pathWithoutExtension, within maxByteCount', async () => {
  const { controller, recorder, recording } = await startRecording();
  controller.abort();
  expect(await recording).toBe('/files/recordings/video.mp4');
  expect(recorder).toMatchObject({ filePath: await recording, maxFileSize: 5e8 });
});

it('stops a recording whose stop was requested before it started', async () => {
  const { controller, recorder, recording } = await requestRecording();
  controller.abort();
  recorder.reportStart();
  await expect(recording).resolves.toBe(recorder.filePath);
});

it('discards the empty file of a recording that finishes before it starts', async () => {
  const { recorder, recording } = await requestRecording();
  recorder.onFinish(recorder.filePath, 'stopped');
  await expect(recording).rejects.toThrow('before it started');
  expect(unlink).toHaveBeenCalledWith(recorder.filePath);
});

it('keeps a recording that fills the disk', async () => {
  const { recorder, recording } = await startRecording();
  recorder.onError(new Error('ERROR_INSUFFICIENT_STORAGE'));
  await expect(recording).resolves.toBe(recorder.filePath);
  expect(unlink).not.toHaveBeenCalledWith(recorder.filePath);
});

it('discards a recording without valid data', async () => {
  const { recorder, recording } = await startRecording();
  recorder.onError(new Error('ERROR_NO_VALID_DATA'));
  await expect(recording).rejects.toThrow('ERROR_NO_VALID_DATA');
  expect(unlink).toHaveBeenCalledWith(recorder.filePath);
});
