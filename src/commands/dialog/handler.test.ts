import { startTestApp } from '../../../test/support/testApp';

test.each([
  ['en', 'cancel all timers but the soup one', 'haven’t changed anything'],
  ['en', 'cancel my meeting tomorrow', 'calendar app'],
  ['en', 'move the dentist appointment to Friday at 3', 'calendar app'],
  ['en', 'cancel all but the first alarm', 'haven’t changed anything'],
  ['en', 'hang up', 'call screen'],
  ['es', 'borra todas las alarmas menos la de las 7', 'no he cambiado nada'],
  ['es', 'quita la cena del viernes de mi agenda', 'app de calendario'],
])('in %s, "%s" is explained offline', async (language, text, expectedText) => {
  const app = await startTestApp({ language });
  expect(await app.submitText(text)).toMatchObject({ kind: 'error', text: expect.stringContaining(expectedText) });
});
