import { createSpeechRecognizerService } from './speechRecognizer';

const REQUEST = { language: 'es', region: 'MX', biasingPhrases: [] };
const ERROR = { audio: 3, client: 5, noMatch: 7, busy: 8, permission: 9, unsupported: 12, notDownloaded: 13 };

function createEmitter() {
  const listeners = new Set();
  const addListener = listener => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return Object.assign(addListener, { emit: event => listeners.forEach(listener => listener(event)) });
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
let recognizer, service, resolveListening;

/** Wraps the promise, so that awaiting this function does not wait for the outcome. */
async function startRecognition(request = REQUEST) {
  const outcome = service.recognizeSpeech(request);
  await flushPromises();
  return { outcome };
}

async function deliverResult(result) {
  resolveListening({ transcript: '', errorCode: 0, ...result });
  await flushPromises();
}

async function recognizeWithResults(results, request = REQUEST) {
  const { outcome } = await startRecognition(request);
  for (const result of results) await deliverResult(result);
  return outcome;
}

const listStartedTags = () => recognizer.startListening.mock.calls.map(([tag]) => tag);

beforeEach(() => {
  jest.useFakeTimers();
  resolveListening = undefined;
  recognizer = {
    checkAvailability: jest.fn().mockResolvedValue(true),
    getLanguageSupport: jest
      .fn()
      .mockResolvedValue({ installedTags: ['en-AU', 'es-ES', 'es_US'], downloadableTags: [] }),
    downloadLanguage: jest.fn().mockResolvedValue(true),
    startListening: jest.fn(() => new Promise(resolve => (resolveListening = resolve))),
    stopListening: jest.fn(),
    cancelListening: jest.fn(() => resolveListening?.({ transcript: '', errorCode: 0 })),
    onPartialTranscript: createEmitter(),
    onRmsChange: createEmitter(),
  };
  service = createSpeechRecognizerService(recognizer);
});

afterEach(() => jest.useRealTimers());

describe('language selection', () => {
  test.each([
    ['es', 'ES', 'es-ES'],
    ['es', 'MX', 'es_US'],
    ['en', 'US', 'en-AU'],
  ])('listens to %s-%s with the installed tag %s', async (language, region, expectedTag) => {
    await startRecognition({ ...REQUEST, language, region });
    expect(listStartedTags()).toEqual([expectedTag]);
  });

  test.each([
    [['es-ES'], 'languageNotDownloaded'],
    [['est-EE'], 'languageUnsupported'],
  ])('with downloadable tags %j, fails with %s before opening the microphone', async (downloadableTags, failure) => {
    recognizer.getLanguageSupport.mockResolvedValue({ installedTags: ['en-US'], downloadableTags });
    expect(await recognizeWithResults([])).toEqual({ failure });
    expect(listStartedTags()).toEqual([]);
  });

  test.each([null, { installedTags: [], downloadableTags: [] }])(
    'tries each variant when support is %j',
    async support => {
      recognizer.getLanguageSupport.mockResolvedValue(support);
      const results = [ERROR.unsupported, ERROR.notDownloaded, ERROR.unsupported].map(errorCode => ({ errorCode }));
      expect(await recognizeWithResults(results)).toEqual({ failure: 'languageNotDownloaded' });
      expect(listStartedTags()).toEqual(['es-MX', 'es-US', 'es-ES']);
    },
  );

  test('reuses a working tag until its model is removed', async () => {
    await recognizeWithResults([{ transcript: 'uno' }]);
    await recognizeWithResults([{ transcript: 'dos' }]);
    expect(recognizer.getLanguageSupport).toHaveBeenCalledTimes(1);

    recognizer.getLanguageSupport.mockResolvedValue({ installedTags: ['es-ES'], downloadableTags: [] });
    expect(await recognizeWithResults([{ errorCode: ERROR.notDownloaded }, { transcript: 'tres' }])).toEqual({
      transcript: 'tres',
    });
    expect(listStartedTags().at(-1)).toBe('es-ES');
  });

  test('downloads the best downloadable variant', async () => {
    recognizer.getLanguageSupport.mockResolvedValue({ installedTags: [], downloadableTags: ['es-ES', 'es-US'] });
    expect(await service.downloadLanguage('es', 'AR')).toBe(true);
    expect(await service.downloadLanguage('en', 'US')).toBe(false);
    expect(recognizer.downloadLanguage.mock.calls).toEqual([['es-US']]);
  });
});

describe('outcomes', () => {
  test.each([
    [{ transcript: 'llama a Ana María' }, { transcript: 'llama a Ana María' }],
    [{ transcript: ' ' }, { transcript: 'llama a Ana' }],
    [{ errorCode: ERROR.noMatch }, { transcript: 'llama a Ana' }],
    [{ errorCode: ERROR.audio }, { failure: 'recognizerError' }],
    [{ errorCode: ERROR.client }, { failure: 'recognizerError' }],
    [{ errorCode: ERROR.permission }, { failure: 'permissionDenied' }],
  ])('maps %j after a partial transcript to %j', async (result, expectedOutcome) => {
    const { outcome } = await startRecognition();
    recognizer.onPartialTranscript.emit('llama a Ana');
    await deliverResult(result);
    expect(await outcome).toEqual(expectedOutcome);
  });

  test('reports a phone without an on-device recognizer', async () => {
    recognizer.checkAvailability.mockResolvedValue(false);
    expect(await recognizeWithResults([])).toEqual({ failure: 'recognizerUnavailable' });
    expect(await service.downloadLanguage('es', 'MX')).toBe(false);
  });

  test('maps a native exception to recognizerError', async () => {
    recognizer.startListening.mockRejectedValue(new Error('Not allowed to bind to service'));
    expect(await recognizeWithResults([])).toEqual({ failure: 'recognizerError' });
  });

  test.each([
    [{ transcript: 'hola' }, { transcript: 'hola' }],
    [{ errorCode: ERROR.busy }, { failure: 'recognizerError' }],
  ])('retries a busy recognizer once after a delay, and maps %j to %j', async (retryResult, expectedOutcome) => {
    const { outcome } = await startRecognition();
    await deliverResult({ errorCode: ERROR.busy });
    expect(recognizer.startListening).toHaveBeenCalledTimes(1);
    await jest.runOnlyPendingTimersAsync();
    await deliverResult(retryResult);
    expect(await outcome).toEqual(expectedOutcome);
  });

  test('does not open the microphone for a retry that was cancelled during its delay', async () => {
    const { outcome } = await startRecognition();
    await deliverResult({ errorCode: ERROR.busy });
    service.cancelListening();
    await jest.runOnlyPendingTimersAsync();
    expect(await outcome).toEqual({ failure: 'cancelled' });
    expect(recognizer.startListening).toHaveBeenCalledTimes(1);
  });
});

describe('finishing and cancelling', () => {
  test('waits for the final transcript after finishListening', async () => {
    const { outcome } = await startRecognition();
    recognizer.onPartialTranscript.emit('15% de 8');
    service.finishListening();
    service.finishListening();
    await deliverResult({ transcript: '15% de 80' });
    expect(await outcome).toEqual({ transcript: '15% de 80' });
    expect(recognizer.stopListening).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('uses the partial transcript when the final result times out', async () => {
    const { outcome } = await startRecognition();
    recognizer.onPartialTranscript.emit('abre la cámara');
    service.finishListening();
    await jest.runAllTimersAsync();
    expect(await outcome).toEqual({ transcript: 'abre la cámara' });
    expect(recognizer.cancelListening).toHaveBeenCalled();
  });

  test.each([
    ['finishListening', 'noSpeech'],
    ['cancelListening', 'cancelled'],
  ])('%s during the language query never opens the microphone', async (methodName, failure) => {
    const outcome = service.recognizeSpeech(REQUEST);
    service[methodName]();
    await flushPromises();
    expect(await outcome).toEqual({ failure });
    expect(listStartedTags()).toEqual([]);
  });

  test('a second request cancels the first and does not inherit its transcript', async () => {
    const first = await startRecognition();
    recognizer.onPartialTranscript.emit('borra todo');
    expect(await recognizeWithResults([{ errorCode: ERROR.noMatch }])).toEqual({ failure: 'noSpeech' });
    expect(await first.outcome).toEqual({ failure: 'cancelled' });
  });
});

test('deduplicates and limits the biasing phrases', async () => {
  const names = Array.from({ length: 5000 }, (_, index) => `Contact ${index}`);
  await startRecognition({ ...REQUEST, biasingPhrases: ['Ana', 'Ana', '', 'x'.repeat(101), ...names] });
  expect(recognizer.startListening.mock.calls[0][1]).toEqual(['Ana', ...names.slice(0, 499)]);
});

test('maps decibels to levels from 0 to 1 until unsubscribed', () => {
  const levels = [];
  const unsubscribe = service.onLevel(level => levels.push(level));
  [-20, 4, 30].forEach(recognizer.onRmsChange.emit);
  unsubscribe();
  recognizer.onRmsChange.emit(4);
  expect(levels).toEqual([0, 0.5, 1]);
});
