import { startTestApp } from '../../../test/support/testApp';
import { selectStepGoal, stepRecordRestored } from '../../store/steps/slice';

const STEPS_BY_DATE = {
  '2027-02-20': 10_000,
  '2027-03-03': 1000,
  '2027-03-08': 100,
  '2027-03-09': 10,
  '2027-03-10': 1,
};

test.each([
  ['en', 'how many steps have I taken', 1],
  ['en', 'how many steps yesterday', 10],
  ['en', 'how many steps did I take on Monday', 100],
  ['en', 'how many steps this week', 111],
  ['en', 'how many steps in the last 7 days', 111],
  ['en', 'how many steps since Monday', 111],
  ['es', 'cuántos pasos llevo desde el 3 de marzo', 1111],
  ['en', 'how many steps last week', 1000],
  ['en', 'how many steps in February', 10_000],
  ['en', 'how many steps tomorrow', undefined],
  ['es', 'cuántos pasos he dado este mes', 1111],
])('in %s, "%s" counts %s', async (language, text, expected) => {
  const app = await startTestApp({ language });
  await app.dispatch(stepRecordRestored({ goal: 8000, stepsByDate: STEPS_BY_DATE, lastSample: null }));
  const result = await app.submitText(text);
  expect([result.kind, result.resolvedSlots?.value]).toEqual(['answer', expected]);
});

test('the goal is asked for, validated and undone', async () => {
  const app = await startTestApp();
  expect((await app.submitText('set my step goal to 5')).text).toContain('from 100 to 100,000');
  await app.submitText('change my step goal');
  await app.submitText('twelve thousand');
  expect(app.select(selectStepGoal)).toBe(12_000);
  await app.submitText('undo');
  expect(app.select(selectStepGoal)).toBe(8000);
});
