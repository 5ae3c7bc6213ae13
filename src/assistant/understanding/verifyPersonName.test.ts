import { runQuery } from '../../../dev/cli/assistantQuery';

const deviceData = { contacts: [{ name: 'Xochitl Paz', phoneNumbers: ['5550142'] }] };

test.each([
  ['en', 'contact xochitl', 'contact.call'],
  ['en', 'contact walter', 'contact.call'],
  ['en', 'contact Quillon', 'contact.call'],
  ['en', 'ring my aunt', 'contact.call'],
  ['en', 'call quillon', 'contact.call'],
  ['en', 'contact sports', 'none'],
  ['en', 'text xochitl running late', 'message.send'],
  ['en', 'text quillon see you soon', 'message.send'],
  ['en', 'text mining tools', 'none'],
  ['en', 'my aunt is xochitl', 'memory.save'],
  ['es', 'mensaje para xochitl', 'message.send'],
  ['es', 'mensajes de ánimo', 'none'],
  ['es', 'mi tía es pilar', 'memory.save'],
  ['es', 'mi tía es arquitecta', 'none'],
])('%s "%s" is %s', async (language, text, intent) => {
  expect(await runQuery({ language, text }, deviceData)).toMatchObject({ intent });
});

test('a description does not replace the name of a relative', async () => {
  const previousUtterances = ['my aunt is Nora', 'my aunt is vegan'];
  const { reply } = await runQuery({ language: 'en', text: 'who is my aunt', previousUtterances });
  expect(reply).toBe('Your aunt is Nora.');
});
