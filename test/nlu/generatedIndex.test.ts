import { readFileSync } from 'node:fs';
import { buildIndexFiles } from '../../scripts/grammar/buildIndexFiles';

test('the generated index files match the grammar and the slot parsers', () => {
  const errors = Object.entries(buildIndexFiles())
    .filter(([path, expected]) => JSON.stringify(JSON.parse(readFileSync(path, 'utf8'))) !== JSON.stringify(expected))
    .map(([path]) => `${path} is stale: run \`npm run generate:grammar-index\``);
  expect(errors).toEqual([]);
});
