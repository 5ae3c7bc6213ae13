import { flushPromises, startTestApp, waitUntil } from '../../test/support/testApp';
import { conversationOpened, selectMessages, selectOpenConversationId } from '../store/conversations/sessionSlice';
import { settingsChanged } from '../store/settings/slice';
import {
  assistantOpened,
  commandRequested,
  orbPressed,
  selectNotice,
  selectPhase,
  selectTranscript,
  textSubmitted,
} from './slice';

const SPEECH_CALL = 'speechSynthesizer.speakText';

async function speakPhrase(app, phrase) {
  await app.dispatch(orbPressed());
  app.phone.speechRecognizer.speakPhrase(phrase);
  await flushPromises();
  await waitUntil(() => app.select(selectPhase) !== 'processing');
}

describe('a voice turn', () => {
  it('shows the partial transcript, ends on a second tap, speaks, and is interrupted by a third', async () => {
    const app = await startTestApp();
    await app.dispatch(orbPressed());
    app.phone.speechRecognizer.emitPartialTranscript('what is 15% of 80');
    expect([app.select(selectPhase), app.select(selectTranscript)]).toEqual(['listening', 'what is 15% of 80']);
    expect(app.listCalls('speechRecognizer.recognizeSpeech')[0].biasingPhrases).toContain('WhatsApp');

    await app.dispatch(orbPressed());
    expect(app.select(selectPhase)).toBe('speaking');
    expect(app.phone.speechSynthesizer.spokenText.get()).toContain('12');

    await app.dispatch(orbPressed());
    expect([app.select(selectPhase), app.phone.speechSynthesizer.spokenText.get()]).toEqual(['idle', null]);
  });

  it.each([{ readAloud: false }, { batterySaver: true }])('is silent with %o', async settings => {
    const app = await startTestApp();
    await app.dispatch(settingsChanged(settings));
    await speakPhrase(app, '2 plus 2');
    expect(app.select(selectMessages)).toHaveLength(2);
    expect(app.listCalls(SPEECH_CALL)).toEqual([]);
  });

  it('is cancelled by typed text, whose reply is silent', async () => {
    const app = await startTestApp();
    await app.dispatch(orbPressed());
    app.phone.speechRecognizer.emitPartialTranscript('9 plus 9');
    await app.dispatch(textSubmitted('2 plus 2'));
    expect(app.phone.speechRecognizer.isListening.get()).toBe(false);
    expect(app.select(selectMessages).map(({ text }) => text)).toEqual(['2 plus 2', expect.stringContaining('4')]);
    expect(app.listCalls(SPEECH_CALL)).toEqual([]);
  });

  it('listens again after a choice, and treats silence there as no error', async () => {
    const app = await startTestApp();
    await app.dispatch(settingsChanged({ readAloud: false }));
    await speakPhrase(app, 'open the budget');
    expect(app.select(selectPhase)).toBe('listening');
    await app.dispatch(orbPressed());
    expect([app.select(selectPhase), app.select(selectNotice)]).toEqual(['idle', null]);
  });

  it('neither speaks a prompt nor listens again once its screen is gone', async () => {
    const app = await startTestApp();
    const unsubscribe = app.runtime.store.subscribe(() => {
      if (app.select(selectPhase) !== 'processing') return;
      unsubscribe();
      app.phone.windows.pressHome();
    });
    await speakPhrase(app, 'open the budget');
    expect(app.select(selectMessages).at(-1).result.kind).toBe('choice');
    expect([app.select(selectPhase), app.listCalls(SPEECH_CALL)]).toEqual(['idle', []]);
  });

  it('listens again from the retry button of a failure card', async () => {
    const app = await startTestApp();
    await app.dispatch(orbPressed());
    await app.dispatch(orbPressed());
    await app.dispatch(commandRequested(app.select(selectNotice).actions[0].command));
    expect([app.select(selectPhase), app.select(selectNotice)]).toEqual(['listening', null]);
  });

  it('closes the microphone when the app leaves the foreground', async () => {
    const app = await startTestApp();
    await app.dispatch(orbPressed());
    app.phone.windows.openExternalScreen({ title: 'Incoming call' });
    expect(app.phone.speechRecognizer.isListening.get()).toBe(false);
  });

  it.each([
    ['noSpeech', ['Try again', 'Type instead']],
    ['recognizerError', ['Try again', 'Type instead']],
    ['recognizerUnavailable', ['Type instead']],
    ['languageNotDownloaded', ['Download', 'Type instead']],
    ['languageUnsupported', ['Speech settings', 'Type instead']],
  ])('shows a card for %s without storing a message', async (failure, expectedLabels) => {
    const app = await startTestApp();
    app.phone.speechRecognizer.failure.set(failure);
    await app.dispatch(orbPressed());
    expect(app.select(selectPhase)).toBe('error');
    expect(app.select(selectNotice).actions.map(({ label }) => label)).toEqual(expectedLabels);
    expect(app.select(selectMessages)).toEqual([]);
  });

  it('links a denied microphone to the system settings', async () => {
    const app = await startTestApp();
    app.phone.permissions.setStatus('microphone', 'denied');
    await app.dispatch(orbPressed());
    await app.dispatch(commandRequested(app.select(selectNotice).actions[0].command));
    expect(app.listCalls('permissions.openPermissionSettings')).toEqual(['microphone']);
  });

  it('continues a recent or reopened conversation, and starts a new one after 30 idle minutes', async () => {
    const app = await startTestApp();
    await app.submitText('2 plus 2');
    const conversationId = app.select(selectOpenConversationId);
    app.phone.clock.advanceBy(31 * 60_000);
    await app.dispatch(assistantOpened());
    expect(app.select(selectOpenConversationId)).toBeNull();
    await app.dispatch(conversationOpened(conversationId));
    await app.dispatch(assistantOpened());
    expect(app.select(selectOpenConversationId)).toBe(conversationId);
  });
});
