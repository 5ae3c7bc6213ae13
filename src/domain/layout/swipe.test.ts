import { projectSwipe } from './swipe';

test.each([
  ['extends a fling', 20, 1000, 8, 170],
  ['shortens a swipe that turns back', 130, -800, -8, 10],
  ['ignores a velocity that opposes the last movement', 130, -800, 8, 130],
])('projectSwipe %s', (_name, translation, velocity, lastChange, expectedDistance) => {
  expect(projectSwipe(translation, velocity, lastChange)).toBe(expectedDistance);
});
