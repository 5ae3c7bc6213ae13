import { startTestApp } from '../../../test/support/testApp';
import { handlers } from './handler';

const LARGEST_RANDOM_VALUE = 1 - Number.EPSILON;

async function generateResult(slots, randomValue = 0) {
  const app = await startTestApp();
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  try {
    return await app.runSaga(handlers['random.generate'], slots);
  } finally {
    jest.restoreAllMocks();
  }
}

test.each([
  [{ kind: 'coin' }, 'Heads.', 'Tails.'],
  [{ kind: 'coin', count: 3 }, 'Heads: 3, Tails: 0.', 'Heads: 0, Tails: 3.'],
  [{ kind: 'dice' }, 'I rolled 1.', 'I rolled 6.'],
  [
    { kind: 'dice', count: 2, sideCount: 20 },
    'I rolled 1 and 1. That’s 2 in total.',
    'I rolled 20 and 20. That’s 40 in total.',
  ],
  [{ kind: 'number' }, 'I picked 1.', 'I picked 100.'],
  [{ kind: 'number', minimum: 9, maximum: 5 }, 'I picked 5.', 'I picked 9.'],
])('%j covers both ends of its range, and can be repeated', async (slots, lowestText, highestText) => {
  expect((await generateResult(slots)).text).toBe(lowestText);
  expect(await generateResult(slots, LARGEST_RANDOM_VALUE)).toMatchObject({
    text: highestText,
    actions: [{ command: { intent: 'random.generate', slots } }],
  });
});

test.each([
  { kind: 'coin', count: 0 },
  { kind: 'dice', count: 1e9 },
  { kind: 'dice', sideCount: 1 },
  { kind: 'number', maximum: 1e15 },
])('%j is refused', async slots => {
  expect((await generateResult(slots)).kind).toBe('error');
});
