import { startTestApp } from '../../../test/support/testApp';

test.each([
  ['en', '6 feet 2 in cm', { expression: '6 feet 2 inches', result: '187.96', unit: 'cm', chips: ['1 in = 2.54 cm'] }],
  ['en', '175 cm in feet', { result: '5.7415', chips: ['5 ft 8.9 in', '1 cm = 0.032808 ft'] }],
  ['en', '425 degrees in celsius', { expression: '425 degrees Fahrenheit', result: '218.33', chips: [] }],
  ['en', 'how many hours in 2 years', { result: '17,520', chips: ['1 year = 8,760 h', '365-day year'] }],
  [
    'es',
    'cuántos gramos son dos kilos y medio',
    { expression: '2,5 kilogramos', result: '2.500', clipboardText: '2500' },
  ],
])('in %s, "%s" has a card', async (language, text, props) => {
  const app = await startTestApp({ language });
  expect((await app.submitText(text)).body.props).toMatchObject(props);
});

test.each([
  ['convert 3 yards', 'to feet', 9],
  ['convert celsius to fahrenheit', 'minus ten', 14],
])('"%s" asks, and accepts "%s"', async (request, answer, value) => {
  const app = await startTestApp();
  expect((await app.submitText(request)).kind).toBe('question');
  expect((await app.submitText(answer)).resolvedSlots).toEqual({ value });
});

test('explains that a volume has no fixed weight', async () => {
  const app = await startTestApp();
  expect(await app.submitText('convert 2 cups to grams')).toMatchObject({
    kind: 'error',
    text: expect.stringContaining('ingredient'),
  });
});

test.each([
  ['en', ['2 miles in km', 'and in meters'], '2 miles = 3,218.69 meters'],
  ['en', ['500 yards in feet', 'convert that to km'], '500 yards = 0.4572 kilometers'],
  ['en', ['20 celsius in fahrenheit', 'what about 30'], '30 degrees Celsius = 86 degrees Fahrenheit'],
  ['en', ['2 yards in feet', 'and 24 inches'], '24 inches = 2 feet'],
  ['es', ['3 horas en minutos', '¿y en segundos?'], '3 horas = 10.800 segundos'],
  ['en', ['convert 90 minutes in to hours'], '90 minutes = 1.5 hours'],
])('in %s, %j ends with "%s"', async (language, requests, expected) => {
  const app = await startTestApp({ language });
  let result;
  for (const request of requests) result = await app.submitText(request);
  expect(result.text).toBe(expected);
});

test('a follow-up does not reach past another request', async () => {
  const app = await startTestApp();
  await app.submitText('2 miles in km');
  await app.submitText('what time is it');
  expect((await app.submitText('convert that to meters')).kind).toBe('question');
});
