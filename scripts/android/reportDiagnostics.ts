// Usage: reportDiagnostics.ts LOG_FILE KOTLIN_FILE...
import { readFileSync } from 'node:fs';
import { filterDiagnostics } from './diagnostics';
import { readSourceFiles } from './kotlinSource';

const [logPath = '', ...selectedPaths] = process.argv.slice(2);
const errors = filterDiagnostics(readFileSync(logPath, 'utf8'), readSourceFiles('android/app/src/main/java', /\.kt$/));
for (const error of errors.filter(text => selectedPaths.some(path => text.startsWith(`${path}:`)))) {
  console.error(error);
  process.exitCode = 1;
}
