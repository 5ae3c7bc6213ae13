import { join, resolve } from 'node:path';
import { checkBundle } from '../../scripts/android/contracts/bundle';

const shippedPaths = ['index.js', 'src/dev/tools.ts', 'node_modules/library/dev/index.js'].map(path => resolve(path));

test('accepts a bundle of shipped modules below the size limit', () => {
  expect(checkBundle(5_499_999, shippedPaths)).toEqual([]);
});

test('reports a module from dev/', () => {
  const fakePath = join('dev', 'fakes', 'clock.ts');
  expect(checkBundle(1000, [...shippedPaths, resolve(fakePath)])).toEqual([`The release bundle contains ${fakePath}`]);
});

test('reports a bundle at the size limit', () => {
  expect(checkBundle(5_500_000, shippedPaths)).toEqual([expect.stringContaining('has 5500000 bytes')]);
});
