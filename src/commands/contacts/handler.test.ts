import { createContact } from '../../../dev/samples/contacts';
import { flushPromises, startTestApp } from '../../../test/support/testApp';
import { selectPrompt } from '../../assistant/slice';
import { selectFavoriteContacts } from '../../store/contacts/slice';
import { selectFacts } from '../../store/memory/slice';
import { settingsChanged } from '../../store/settings/slice';
import { preloadRequested, selectContactNames } from '../../store/speech/slice';

let app;

async function listOptions(text) {
  return (await app.submitText(text)).options.map(({ label, detail }) => `${label}: ${detail}`);
}

beforeEach(async () => {
  app = await startTestApp();
});

describe('calls', () => {
  it('calls only after the confirmation, and redials', async () => {
    expect(await app.submitText('call Ximena')).toMatchObject({
      kind: 'confirmation',
      text: 'Call Jimena Ortiz?',
      resolvedSlots: { contactName: 'Jimena Ortiz' },
    });
    expect(app.listCalls('telephony.placeCall')).toEqual([]);
    await app.submitText('yes');
    expect(await listOptions('redial')).toEqual(['Jimena Ortiz: +1 202-555-0125']);
    expect(app.listCalls('telephony.placeCall')).toEqual(['+1 202-555-0125']);
  });

  it('confirms again after a contact is picked by voice', async () => {
    expect(await listOptions('call Laura')).toHaveLength(2);
    expect(await app.submitText('Chen')).toMatchObject({
      text: 'Call Laura Chen?',
      resolvedSlots: { contactName: 'Laura Chen' },
    });
    await app.submitText('call');
    expect(app.listCalls('telephony.placeCall')).toEqual(['+1 202-555-0130']);
  });

  it('is not confirmed by the verb of another action', async () => {
    await app.submitText('call Ximena');
    await app.submitText('send it');
    expect(app.listCalls('telephony.placeCall')).toEqual([]);
  });

  it('offers every number unless one type is requested', async () => {
    expect(await listOptions('call John')).toHaveLength(3);
    expect(await listOptions('call John at work')).toEqual(['John Whitaker: Work · +1 202-555-0136']);
    expect(await listOptions('call Priya at work')).toEqual(['Priya Raman: Mobile · +1 202-555-0155']);
  });

  it('limits the picker and says how many contacts match', async () => {
    await app.submitText('call Sam');
    app.phone.contacts.addressBook.set(
      Array.from({ length: 9 }, (_, index) => createContact(`Sam ${index}`, ['555', '556'])),
    );
    const { options, text } = await app.submitText('call Sam');
    expect(new Set(options.map(option => option.label)).size).toBe(6);
    expect(text).toContain('9 contacts match');
  });

  it('asks for an unknown relation once, and resolves it in the other language', async () => {
    expect((await app.submitText('call my brother')).text).toContain('Who is your brother?');
    expect((await app.submitText("it's Carlos")).text).toBe('Call Carlos Núñez?');
    app = await app.restartApp();
    await app.dispatch(settingsChanged({ language: 'es' }));
    expect((await app.submitText('llama a mi hermano')).text).toBe('¿Llamo a Carlos Núñez?');
  });

  it('does not offer a sound-alike for a contact without a number', async () => {
    app.phone.contacts.addressBook.set([createContact('Jon Hale', []), createContact('John Ford', ['555'])]);
    expect((await app.submitText('call Jon')).text).toBe('Jon Hale has no phone number in your contacts.');
  });

  it('does not remember an answer that names no contact', async () => {
    await app.submitText('call my brother');
    expect((await app.submitText('Zebulon')).kind).toBe('error');
    expect(app.select(selectFacts)).toEqual([]);
  });

  it.each([
    [['call Zebulon'], 'I can’t find “Zebulon” in your contacts.'],
    [['call Noor'], 'Noor Haddad has no phone number in your contacts.'],
    [['my sister is Edwina', 'call my sister'], 'I remember your sister as Edwina, but'],
    [["remember that my dentist's number is 202 555 0142", 'call my dentist'], 'Call Dentist?'],
    [['call 911', 'yes'], '911 is in the dialer.'],
    [['make a call', 'mom'], 'Call Mom ❤️?'],
    [['call Priya on Skype'], 'I can’t make that call through an app'],
  ])('answers %j with "%s"', async (requests, expectedText) => {
    let result;
    for (const request of requests) result = await app.submitText(request);
    expect(result.text).toContain(expectedText);
  });

  it('makes a video call in a chat app', async () => {
    expect(await listOptions('video call John on Signal')).toEqual(['John Whitaker: Signal video call']);
    await app.submitText('yes');
    expect(app.listCalls('telephony.placeAppCall')).toMatchObject([
      { mimeType: 'vnd.android.cursor.item/vnd.org.thoughtcrime.securesms.videocall' },
    ]);
  });

  it.each(['contacts', 'phoneCalls'])('resumes at the confirmation once %s is granted', async permission => {
    app.phone.permissions.setStatus(permission, 'denied');
    expect((await app.submitText('call mom')).actions[0].command.slots).toEqual({ permission });
    app.phone.permissions.setStatus(permission, 'granted');
    await flushPromises();
    expect(app.select(selectPrompt).result.text).toBe('Call Mom ❤️?');
    expect(app.listCalls('telephony.placeCall')).toEqual([]);
  });
});

describe('the address book', () => {
  it('is preloaded only with the permission, read once, and dropped when that is revoked', async () => {
    app.phone.contacts.addressBook.set([
      createContact('Ana', ['555']),
      createContact('Zoe', ['556'], { isFavorite: true }),
    ]);
    await app.dispatch(preloadRequested());
    expect(app.select(selectContactNames)).toEqual([]);
    expect(app.listCalls('permissions.requestPermission')).toEqual([]);

    app.phone.permissions.grantPermissions(['contacts']);
    await app.dispatch(preloadRequested());
    expect(app.select(selectContactNames)).toEqual(['Zoe', 'Ana']);
    await app.submitText('call Ana');
    expect(app.listCalls('contacts.listContacts')).toHaveLength(1);

    app.phone.permissions.setStatus('contacts', 'denied');
    await flushPromises();
    expect([app.select(selectContactNames), app.select(selectFavoriteContacts)]).toEqual([[], []]);
  });
});

it.each([
  ['en', ['call Laura', 'no, the other one', 'yes']],
  ['en', ['call Laura', 'not Vidal', 'yes']],
  ['es', ['llama a Laura', 'la otra', 'sí']],
])('(%s) %j calls the contact that was not preselected', async (language, texts) => {
  const { submitText } = await startTestApp({ language });
  let result;
  for (const text of texts) result = await submitText(text);
  expect(result).toMatchObject({ kind: 'done', text: expect.stringContaining('Laura Chen') });
});
