import { startTestApp } from '../../../test/support/testApp';

test.each([
  ['en', '30% off 49.99', '49.99 − 30%', '34.99', ['You save 15.00']],
  ['en', 'a 15% tip on $42', '15% tip on $42', '$6.30', ['Total $48.30']],
  ['en', '80 plus a 10% tip split 3 ways', '(80 + 10%) ÷ 3', '29.33', ['29.33 each', 'Total 88.00']],
  ['en', 'percent change from 64 to 48', 'Change from 64 to 48', '−25%', ['Down by 16']],
  ['en', '0.1% of 3', '0.1% of 3', '0', ['Before rounding 0.003']],
  ['en', 'six times nine equals 56', '6 × 9', '54', ['Not quite']],
  ['en', '100 divisible by 7', '100 ÷ 7', '14.28571429', ['No, it isn’t divisible', 'Remainder 2']],
  ['es', '1.210 sin el 21% de IVA', '1.210 ÷ (1 + 21\u00a0%)', '1.000', ['Impuesto: 210']],
  ['es', 'quítale 1,5 a dos mil', '2.000 − 1,5', '1.998,5', []],
])('in %s, "%s" has a card', async (language, text, expression, result, chips) => {
  const app = await startTestApp({ language });
  expect((await app.submitText(text)).body.props).toMatchObject({ expression, result, chips });
});

test('follow-ups continue from the last result, also after an error', async () => {
  const app = await startTestApp();
  await app.submitText('10 divided by 3');
  expect(await app.submitText('divide that by 0')).toMatchObject({ kind: 'error', text: 'You can’t divide by zero.' });
  expect((await app.submitText('times 3')).body.props.result).toBe('10');
});

test('after another kind of request, only "the result" refers to the last value', async () => {
  const app = await startTestApp();
  await app.submitText('9 times 5');
  await app.submitText('what time is it');
  expect((await app.submitText('increase it by 10%')).followUpValue).toBeUndefined();
  expect((await app.submitText('the result plus 5')).followUpValue).toBe('50');
});

test('speaks a very large result in words', async () => {
  const app = await startTestApp();
  expect((await app.submitText('3 times 10^30')).speech).toBe('That’s 3 times ten to the power of 30.');
});

test('asks for a missing calculation, and explains an unreadable answer', async () => {
  const app = await startTestApp();
  expect((await app.submitText('calculate something')).kind).toBe('question');
  expect(await app.submitText('umpteen bananas')).toMatchObject({
    kind: 'error',
    text: expect.stringContaining('Try'),
  });
});

test.each([
  ['es', ['300 más IVA', 'un 10,5%'], '331.5'],
  ['es', ['232 sin IVA', 'el dieciséis por ciento'], '200'],
  ['en', ['the tip on $40', '15'], '6'],
  ['en', ['100 plus tax plus tip', '10 percent', "it's 20%"], '132'],
])('in %s, asks for each missing rate of %j', async (language, utterances, expectedValue) => {
  const app = await startTestApp({ language });
  for (const text of utterances.slice(0, -1)) expect((await app.submitText(text)).kind).toBe('question');
  expect((await app.submitText(utterances.at(-1))).followUpValue).toBe(expectedValue);
});

test('explains an answer that has no rate', async () => {
  const app = await startTestApp();
  await app.submitText('70 plus tax');
  expect(await app.submitText('the usual')).toMatchObject({
    kind: 'error',
    text: expect.stringContaining('percentage'),
  });
});
