import { findDropIndex, splitItemLines } from './lists';

test.each([
  [1, 0, 1],
  [1, 49, 1],
  [1, 51, 2],
  [1, 126, 3],
  [1, 9999, 3],
  [1, -26, 0],
  [0, -9999, 0],
])('row %i dragged by %i lands at index %i', (sourceIndex, translationY, expected) => {
  expect(findDropIndex([50, 50, 100, 50], sourceIndex, translationY)).toBe(expected);
});

test('pasted lines become items', () => {
  expect(splitItemLines('- Tea, green\r\n\r\n☐ Jam\n-5 °C sleeping bag ')).toEqual([
    'Tea, green',
    'Jam',
    '-5 °C sleeping bag',
  ]);
});
