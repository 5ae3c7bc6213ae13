import { startTestApp } from '../../test/support/testApp';

async function askAfterStatement(language, statement, question) {
  const app = await startTestApp({ language });
  await app.submitText(statement);
  return (await app.submitText(question)).text;
}

describe('questions that only memory identifies', () => {
  it.each([
    ['en', 'remember the wifi password is Abc-123', "what's the wifi password?", 'Your wifi password is Abc-123.'],
    ['en', 'remember that my keys are in the drawer', 'where are my keys', 'Keys: in the drawer.'],
    ['en', "remember that Ana's birthday is May 3", "when is Ana's birthday", 'May 3'],
    ['es', 'mi contraseña es Abc-123', 'olvidé mi contraseña', 'Abc-123'],
    ['en', 'my password is Abc-123', 'I forgot my password', 'Abc-123'],
    ['es', 'recuerda que las llaves están en el cajón', '¿dónde están las llaves?', 'en el cajón'],
    ['es', 'recuerda que el cumpleaños de mi madre es el 3 de mayo', 'cuándo es el cumpleaños de mamá', '3 de mayo'],
  ])('answers (%s) after "%s" the question "%s"', async (language, statement, question, expectedText) => {
    expect(await askAfterStatement(language, statement, question)).toContain(expectedText);
  });

  it.each(['what is wifi', 'what is a wifi password', 'what is the safest wifi password'])(
    'leaves "%s" to the cloud',
    async question => {
      expect(await askAfterStatement('en', 'my wifi password is Abc-123', question)).toBe('I need internet for that.');
    },
  );
});
