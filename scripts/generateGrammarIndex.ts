import { writeFileSync } from 'node:fs';
import { buildIndexFiles } from './grammar/buildIndexFiles';

for (const [path, value] of Object.entries(buildIndexFiles())) {
  writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);
  console.log(`Wrote ${path}`);
}
