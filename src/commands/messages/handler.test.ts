import { createContact } from '../../../dev/samples/contacts';
import { flushPromises, startTestApp } from '../../../test/support/testApp';
import { phaseChanged, promptAnswered, promptEdited, selectPrompt } from '../../assistant/slice';
import { selectDottedAppKeys } from '../../store/notifications/slice';
import { settingsChanged } from '../../store/settings/slice';

let app;

async function receiveMessage(sender, text, fields) {
  app.phone.clock.advanceBy(1_000);
  app.phone.notificationListener.receiveMessage({ sender, text, ...fields });
  await flushPromises();
}

function listOutgoingMessages() {
  return [...app.listCalls('telephony.openDraft'), ...app.listCalls('notificationListener.sendReply')];
}

beforeEach(async () => {
  app = await startTestApp();
});

describe('new messages', () => {
  it.each([
    ['en', 'text mary jane running late', 'Mary Jane Watson', 'running late'],
    ['en', 'text John will be late', 'John Smith', 'will be late'],
    ['en', 'text john smyth dinner at eight', 'John Smith', 'dinner at eight'],
    ['en', 'text mom will you come', 'Mom', 'will you come'],
    ['en', 'text Will hope you are well', 'Will Turner', 'hope you are well'],
    ['en', 'text ana the meeting is at 5', 'Ana', 'the meeting is at 5'],
    ['en', 'text my cousin Will good night', 'Will Turner', 'good night'],
    ['en', 'text Ana bring that book', 'Ana', 'bring that book'],
    ['en', 'text Ana my number is 202 555 0199', 'Ana', 'my number is 202 555 0199'],
    ['en', 'text 2025550199 hello there', null, 'hello there'],
    ['en', 'text John Baker that I am late', null, 'I am late'],
    ['es', 'escribe a ana maría nos vemos luego', 'Ana María Soto', 'nos vemos luego'],
    ['es', 'escribe a Ana creo que llego tarde', 'Ana', 'creo que llego tarde'],
    ['es', 'escribe a Ana a las cinco estoy allí', 'Ana', 'a las cinco estoy allí'],
    ['es', 'dile a la madre de Ana que ya voy', null, 'ya voy'],
    ['es', 'escribe a la madre de Ana hola', null, 'hola'],
  ])('splits (%s) "%s"', async (language, text, contactName, body) => {
    const names = [
      'Mary Jane Watson',
      'Mary Poppins',
      'John Smith',
      'John Williams',
      'Will Turner',
      'Mom',
      'Ana',
      'Ana María Soto',
    ];
    app.phone.contacts.addressBook.set(names.map(name => createContact(name, ['202-555-0100'])));
    await app.dispatch(settingsChanged({ language }));
    expect((await app.submitText(text)).resolvedSlots).toEqual({ contactName, body });
  });

  it.each([
    ['en', 'tell mom dinner is ready on WhatsApp', 'WhatsApp', 'dinner is ready'],
    ['en', 'tell mom that I sent the photos on WhatsApp', 'SMS', 'I sent the photos on WhatsApp'],
    ['es', 'dile a mamá que llego tarde por Telegram', 'Telegram', 'llego tarde'],
    ['es', 'dile a mamá que hablamos por Telegram', 'SMS', 'hablamos por Telegram'],
    ['es', 'dile a mamá por qué llamaste', 'SMS', 'por qué llamaste'],
  ])('reads the app at the end of (%s) "%s"', async (language, text, appLabel, body) => {
    await app.dispatch(settingsChanged({ language }));
    const { options, resolvedSlots } = await app.submitText(text);
    expect([options[0].detail, resolvedSlots.body]).toEqual([expect.stringContaining(appLabel), body]);
  });

  it.each([
    ['SMS', 'smsto:+12025550155', null],
    ['WhatsApp', 'https://wa.me/12025550155?text=A%26b%3D%23%C3%B1%20%7B%7Bx%7D%7D', 'com.whatsapp'],
    ['Telegram', 'tg://resolve?phone=12025550155&text=A%26b%3D%23%C3%B1%20%7B%7Bx%7D%7D', 'org.telegram.messenger'],
    ['Signal', 'https://signal.me/#p/+12025550155', 'org.thoughtcrime.securesms'],
  ])('opens the edited text as a %s draft, once', async (appLabel, uri, packageName) => {
    const text = 'A&b=#ñ {{x}}';
    const { options } = await app.submitText(`message Priya on ${appLabel} saying hello`);
    expect(options).toMatchObject([{ label: 'Priya Raman', detail: `${appLabel} · Mobile` }]);
    const { messageId } = app.select(selectPrompt);
    await app.dispatch(promptEdited({ editedText: text }));
    expect(listOutgoingMessages()).toEqual([]);
    expect((await app.submitText('yes')).title).toBe('Draft ready');
    await app.dispatch(promptAnswered({ messageId, isConfirmed: true }));
    expect(listOutgoingMessages()).toEqual([{ uri, packageName, text }]);
    expect(app.listCalls('system.copyText')).toEqual(appLabel === 'Signal' ? [text] : []);
  });

  it('asks for the recipient and the text', async () => {
    await app.submitText('send a message');
    expect((await app.submitText('Priya')).text).toBe('What do you want to say to Priya Raman?');
    expect((await app.submitText('call mom')).editableSlot.text).toBe('Call mom');
  });

  it('says so when it falls back to SMS', async () => {
    app.phone.apps.uninstallPackage('com.whatsapp');
    await flushPromises();
    expect((await app.submitText('whatsapp Priya hello')).body.props.note).toContain('WhatsApp isn’t installed');
    expect((await app.submitText('message Priya on Skype saying hi')).options[0].detail).toBe('SMS · Mobile');
  });

  it('keeps the text when a chat app cannot use the number', async () => {
    app.phone.contacts.addressBook.set([createContact('Ana', ['5550'])]);
    await app.submitText('whatsapp Ana hello');
    expect((await app.submitText('yes')).actions[0].command).toMatchObject({
      intent: 'message.send',
      slots: { body: 'Hello' },
    });
    expect(listOutgoingMessages()).toEqual([]);
  });
});

describe.each(['text Priya hello', 'reply that I agree'])('the confirmation of "%s"', request => {
  it.each([
    ['another request', () => app.submitText('15% of 80')],
    ['a refusal', () => app.submitText('no')],
    ['three minutes', () => app.phone.clock.advanceBy(180_000)],
    ['a restart', async () => (app = await app.restartApp())],
  ])('is not accepted by "yes" after %s', async (_description, interrupt) => {
    await receiveMessage('Priya Raman', 'Agreed?');
    expect((await app.submitText(request)).kind).toBe('confirmation');
    await interrupt();
    await app.submitText('yes');
    expect(listOutgoingMessages()).toEqual([]);
  });
});

describe('incoming messages', () => {
  beforeEach(async () => {
    await receiveMessage('Daniel Okafor', 'See https://www.example.com/a?b=1');
    await receiveMessage('Laura Vidal', 'Who has the tent?', {
      packageName: 'org.telegram.messenger',
      title: 'Camping',
    });
    await receiveMessage('Laura Vidal', 'Lunch?', { packageName: 'com.whatsapp', key: 'chat' });
    await receiveMessage('Laura Vidal', 'At two', { packageName: 'com.whatsapp', key: 'chat' });
  });

  it.each([
    ['read my messages', [['Lunch?', 'At two'], ['Who has the tent?'], ['See https://www.example.com/a?b=1']]],
    ['any messages from my sister', [['Lunch?', 'At two'], ['Who has the tent?']]],
    ['read my telegram messages', [['Who has the tent?']]],
    ['read the messages from Camping', [['Who has the tent?']]],
    ['read my last message', [['At two']]],
    ['any messages from Priya', undefined],
  ])('answers "%s"', async (text, expectedTexts) => {
    await app.submitText('my sister is Laura');
    expect((await app.submitText(text)).body?.props.groups.map(group => group.texts)).toEqual(expectedTexts);
  });

  it('replies to the conversation that was read last', async () => {
    expect((await app.submitText('read messages from Daniel')).speech).toBe(
      'You have 1 unread message. Daniel Okafor, on SMS: See example.com.',
    );
    await app.submitText('reply that it looks good');
    expect((await app.submitText('yes')).text).toBe('I sent your reply to Daniel Okafor by SMS.');
    expect(listOutgoingMessages()).toEqual([
      { threadKey: 'org.example.messages|Daniel Okafor', text: 'It looks good' },
    ]);
  });

  it('offers every conversation for an unaddressed reply, and no group for a reply to a person', async () => {
    const listLabels = async text => (await app.submitText(text)).options.map(option => option.label);
    expect(await listLabels('reply that I agree')).toEqual(['Laura Vidal', 'Camping', 'Daniel Okafor']);
    expect(await listLabels('reply to laura vidal sounds good')).toEqual(['Laura Vidal']);
  });

  it('prefers an unread message to the person who was called, and otherwise writes to that person', async () => {
    await app.submitText('call Priya');
    await app.submitText('yes');
    expect((await app.submitText('reply that I agree')).options[0].label).toBe('Laura Vidal');
    app.phone.notificationListener.threads.set([]);
    expect((await app.submitText('tell her that I agree')).options[0].label).toBe('Priya Raman');
  });

  it('keeps the recipient when another message arrives during dictation', async () => {
    await app.submitText('reply to Daniel');
    await receiveMessage('Priya Raman', 'Hello');
    expect((await app.submitText('thanks Daniel Okafor')).options).toMatchObject([{ label: 'Daniel Okafor' }]);
  });

  it.each([
    ['was dismissed', () => app.phone.notificationListener.threads.set([])],
    [
      'now belongs to someone else',
      () => receiveMessage('Priya Raman', 'Hi', { packageName: 'com.whatsapp', key: 'chat' }),
    ],
  ])('sends nothing and keeps the text if the notification %s', async (_description, changeNotification) => {
    await app.submitText('reply to Laura that I agree');
    await changeNotification();
    const { title, actions } = await app.submitText('yes');
    expect([title, actions[0].command.slots]).toEqual([
      'Not sent',
      { recipient: 'Laura Vidal', app: 'whatsapp', body: 'I agree' },
    ]);
    expect(listOutgoingMessages()).toEqual([]);
  });

  it('prepares a draft when the notification has no reply action', async () => {
    await receiveMessage('Priya Raman', 'Hi', { packageName: 'com.whatsapp', canReply: false });
    const { options } = await app.submitText('reply that I agree');
    expect(options).toMatchObject([
      { label: 'Priya Raman', detail: 'WhatsApp · Mobile', command: { intent: 'message.openDraft' } },
    ]);
  });

  it('does not report an empty inbox without access to notifications, and clears the dots', async () => {
    const dottedAppKeys = app.select(selectDottedAppKeys);
    expect(dottedAppKeys.has('com.whatsapp#personal')).toBe(true);
    await receiveMessage('Daniel Okafor', 'Again');
    expect(app.select(selectDottedAppKeys)).toBe(dottedAppKeys);

    app.phone.notificationListener.isRunning.set(false);
    expect((await app.submitText('read my messages')).text).toContain('Android has stopped');
    expect(app.select(selectDottedAppKeys).size).toBe(0);
    app.phone.permissions.setStatus('notificationAccess', 'denied');
    expect((await app.submitText('read my messages')).text).toContain('needs notification access');
  });
});

describe('announcements', () => {
  const listSpokenTexts = () => app.listCalls('speechSynthesizer.speakText').map(({ text }) => text);

  it('are silent by default, in battery saver, for a muted conversation and for old notifications', async () => {
    await receiveMessage('Ana', 'default');
    await app.dispatch(settingsChanged({ announceMessages: true }));
    await receiveMessage('Ben', 'muted', { isSilent: true });
    await receiveMessage('Eva', 'snoozed', { sentAt: 0 });
    for (const isRunning of [false, true]) {
      app.phone.notificationListener.isRunning.set(isRunning);
      await flushPromises();
    }
    await app.dispatch(settingsChanged({ batterySaver: true }));
    await receiveMessage('Ana', 'saver');
    expect(listSpokenTexts()).toEqual([]);
  });

  it('speak each message once, after the running turn and after one another', async () => {
    await app.dispatch(settingsChanged({ announceMessages: true }));
    await app.dispatch(phaseChanged('listening'));
    await receiveMessage('Ana', 'First');
    await receiveMessage('Ana', 'Second');
    expect(listSpokenTexts()).toEqual([]);
    await app.dispatch(phaseChanged('idle'));
    expect(listSpokenTexts()).toEqual(['Ana, on SMS: First.']);
    app.phone.clock.advanceBy(5_000);
    await flushPromises();
    expect(listSpokenTexts()).toEqual(['Ana, on SMS: First.', 'Ana, on SMS: Second.']);
  });
});

describe('answers that neither accept nor cancel a message', () => {
  it.each([
    ['en', 'no, send it to Priya', 'Priya Raman', 'SMS', 'Edited'],
    ['en', 'no, to Priya', 'Priya Raman', 'SMS', 'Edited'],
    ['en', 'send it to Priya instead', 'Priya Raman', 'SMS', 'Edited'],
    ['en', 'send it on WhatsApp instead', 'Jimena Ortiz', 'WhatsApp', 'Edited'],
    ['en', 'change it to on my way', 'Jimena Ortiz', 'SMS', 'On my way'],
    ['en', 'yes but make it friendlier', 'Jimena Ortiz', 'SMS', 'Edited'],
    ['en', 'say that again', 'Jimena Ortiz', 'SMS', 'Edited'],
    ['en', 'text Priya good night', 'Priya Raman', 'SMS', 'Good night'],
    ['es', 'no, mándaselo a Priya', 'Priya Raman', 'SMS', 'Edited'],
    ['es', 'mejor por WhatsApp', 'Jimena Ortiz', 'WhatsApp', 'Edited'],
    ['es', 'no, dile que llego tarde', 'Jimena Ortiz', 'SMS', 'Llego tarde'],
  ])('(%s) "%s" asks again for %s by %s with the text "%s"', async (language, answer, label, appLabel, text) => {
    app = await startTestApp({ language });
    await app.submitText(language === 'en' ? 'text Jimena hello' : 'dile a Jimena que hola');
    await app.dispatch(promptEdited({ editedText: 'Edited' }));
    expect(await app.submitText(answer)).toMatchObject({
      options: [{ label, detail: expect.stringContaining(appLabel) }],
      editableSlot: { text },
    });
    expect(listOutgoingMessages()).toEqual([]);
  });

  it('changes the text of a reply in the same thread', async () => {
    await receiveMessage('Priya Raman', 'Lunch?');
    for (const text of ['reply sure', 'change it to not today', 'yes']) await app.submitText(text);
    expect(app.listCalls('notificationListener.sendReply')).toMatchObject([{ text: 'Not today' }]);
  });
});
