import { filterDiagnostics } from '../../scripts/android/diagnostics';

function filterUnresolvedReference(name, statement, importName = 'java.io.File') {
  const sources = {
    'Module.kt': `package app.nimbo.apps\nimport ${importName}\n${statement}`,
    'Promises.kt': 'package app.nimbo.bridge\nfun Promise.settle() {}\nval windowTracker = 1',
  };
  const column = statement.indexOf(name) + 1;
  return filterDiagnostics(
    `Module.kt:3:${column}: error: [UNRESOLVED_REFERENCE] Unresolved reference '${name}'.`,
    sources,
  );
}

test.each([
  ['Intent', '    start(Intent())', 'android.content.Intent'],
  ['R', '    getString(R.string.app_name)', 'app.nimbo.R'],
  ['settle', '    promise.settle {}', 'app.nimbo.bridge.settle'],
  ['windowTracker', '    windowTracker.activeWindow', 'app.nimbo.bridge.windowTracker'],
])('reports %s only when its import is missing', (name, statement, importName) => {
  expect(filterUnresolvedReference(name, statement)).toEqual([expect.stringContaining(`${name} is neither imported`)]);
  expect(filterUnresolvedReference(name, statement, importName)).toEqual([]);
});

test.each([
  ['Builder', '    AudioAttributes.Builder()'],
  ['finish', '    finish()'],
  ['RESULT_OK', '    setResult(RESULT_OK)'],
])('ignores %s, which may be a member of an SDK class', (name, statement) => {
  expect(filterUnresolvedReference(name, statement)).toEqual([]);
});

test('keeps only the errors that do not involve an unresolved type', () => {
  const reassignment = "A.kt:1:1: error: [VAL_REASSIGNMENT] 'val' cannot be reassigned.";
  const mismatch = "A.kt:2:1: error: [RETURN_TYPE_MISMATCH] Expected 'String', actual '??? (Unknown type)'.";
  expect(filterDiagnostics(`${reassignment}\n${mismatch}`, {})).toEqual([reassignment]);
});

test('ignores the inferred type of a lambda parameter', () => {
  const compilerLog = "A.kt:2:9: error: [UNRESOLVED_REFERENCE] Unresolved reference 'Uri'.";
  expect(filterDiagnostics(compilerLog, { 'A.kt': 'package app.nimbo\nobserve { emit() }' })).toEqual([]);
});
