import { createSpeechSynthesizerService } from './speechSynthesizer';

const REQUEST = { text: 'Son las doce.', language: 'es', voiceId: null, rate: 1.25 };
const VOICES = [
  { id: 'spain', languageTag: 'es-ES', quality: 500 },
  { id: 'network', languageTag: 'es-MX', quality: 500, requiresNetwork: true },
  { id: 'missing', languageTag: 'es-MX', quality: 500, isInstalled: false },
  { id: 'mexico-low', languageTag: 'es-MX', quality: 200 },
  { id: 'mexico-very-high', languageTag: 'es-MX', quality: 500 },
  { id: 'english', languageTag: 'en-US', quality: 500, isDefault: true },
].map(voice => ({ isDefault: false, isInstalled: true, requiresNetwork: false, ...voice }));
let synthesizer, service;

beforeEach(() => {
  synthesizer = {
    listVoices: jest.fn().mockResolvedValue(VOICES),
    speakChunks: jest.fn().mockResolvedValue(true),
    stopSpeaking: jest.fn(),
  };
  service = createSpeechSynthesizerService(synthesizer, () => 'MX');
});

test('lists installed offline voices by region, then quality', async () => {
  expect((await service.listVoices('es')).map(voice => voice.id)).toEqual(['mexico-very-high', 'mexico-low', 'spain']);
});

test.each([
  ['spain', 'spain'],
  [null, 'mexico-very-high'],
  ['network', 'mexico-very-high'],
  ['english', 'mexico-very-high'],
])('speaks a request for voice %s with %s', async (voiceId, expectedVoiceId) => {
  expect(await service.speakText({ ...REQUEST, voiceId })).toBe('finished');
  expect(synthesizer.speakChunks).toHaveBeenCalledWith(['Son las doce.'], expectedVoiceId, 1.25);
});

test('rejects when only network voices exist', async () => {
  synthesizer.listVoices.mockResolvedValue(VOICES.filter(voice => voice.requiresNetwork));
  await expect(service.speakText(REQUEST)).rejects.toThrow('No offline voice');
});

test('lists no voices on a phone without an engine', async () => {
  synthesizer.listVoices.mockRejectedValue({ code: 'engineUnavailable' });
  expect(await service.listVoices('es')).toEqual([]);
});

test('reconnects to an engine that Android stopped', async () => {
  synthesizer.listVoices.mockRejectedValueOnce({ code: 'engineDisconnected' });
  expect(await service.speakText(REQUEST)).toBe('finished');
});

test('does not speak a request that was stopped while the engine was starting', async () => {
  const outcome = service.speakText(REQUEST);
  service.stopSpeaking();
  expect(await outcome).toBe('interrupted');
  expect(synthesizer.speakChunks).not.toHaveBeenCalled();
});

test('a later request interrupts an earlier one', async () => {
  expect(await Promise.all([service.speakText(REQUEST), service.speakText(REQUEST)])).toEqual([
    'interrupted',
    'finished',
  ]);
});
