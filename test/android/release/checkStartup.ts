// Usage: checkStartup.ts BUNDLE_PATH. Runs the release bundle up to Home's first frame.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { Session } from 'node:inspector/promises';
import { SourceMap } from 'node:module';
import { runBundle } from './host';

const RENDER_TIMEOUT_MS = 60_000;
/** Modules that the first frame must not evaluate. */
const DEFERRED_PATH_PATTERNS = [
  /^src\/(api|nlu)\//,
  /^src\/commands\/\w+\/(?!index\.ts)/,
  /^src\/domain\/(archiveListing|arithmetic|cleaner|markdown|scanner|units)\b/,
  /^src\/screens\/(camera|chat|files|viewer)\//,
  /^src\/(scenes|widgets)\/definitions\//,
  /node_modules\/(@shopify\/flash-list|@tanstack|decimal\.js|jszip|lottie-react-native|marked)\//,
  /node_modules\/(@dr\.pogodin|@react-native-documents)\//,
  /node_modules\/react-native-(keychain|marked|modal-datetime-picker|share|vision-camera|webview)\//,
];

/** Returns the source files of the functions that ran. */
function listEvaluatedPaths(code, sourceMap, functions) {
  const lineOffsets = [0, ...[...code.matchAll(/\n/g)].map(match => match.index + 1)];
  const paths = functions.flatMap(({ ranges: [{ count, startOffset, endOffset }] }) => {
    // The script and the bundle's outer function span all modules.
    if (count === 0 || endOffset - startOffset > code.length / 2) return [];
    // The start of a module's wrapper function maps to the previous module.
    const offset = Math.floor((startOffset + endOffset) / 2);
    const lineIndex = lineOffsets.findLastIndex(lineOffset => lineOffset <= offset);
    return sourceMap.findEntry(lineIndex, offset - lineOffsets[lineIndex]).originalSource ?? [];
  });
  return [...new Set(paths)];
}

async function checkStartup(bundlePath) {
  const code = readFileSync(bundlePath, 'utf8');
  const sourceMap = new SourceMap(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const session = new Session();
  session.connect();
  await session.post('Profiler.enable');
  await session.post('Profiler.startPreciseCoverage', { callCount: true });

  const homeViews = await new Promise((resolve, reject) => {
    setTimeout(reject, RENDER_TIMEOUT_MS, `Home did not render within ${RENDER_TIMEOUT_MS} ms`);
    const onCommit = views => views.some(({ props }) => props.testID === 'home-page-0') && resolve(views);
    runBundle(code, bundlePath, { onCommit, onError: reject });
  });
  assert(
    homeViews.some(({ props }) => props.fontFamily && props.fontSize),
    'no text has a NativeWind style',
  );

  const { result: scripts } = await session.post('Profiler.takePreciseCoverage');
  const paths = listEvaluatedPaths(code, sourceMap, scripts.find(({ url }) => url.endsWith(bundlePath)).functions);
  assert(paths.includes('src/screens/home/HomeScreen.tsx'), 'the source map does not locate HomeScreen');
  const deferredPaths = paths.filter(path => DEFERRED_PATH_PATTERNS.some(pattern => pattern.test(path)));
  assert(deferredPaths.length === 0, `Home's first frame evaluates:\n${deferredPaths.join('\n')}`);
  console.log(`Home's first frame: ${paths.length} modules evaluated`);
}

// The app's timers would keep the process alive.
checkStartup(process.argv[2]).then(
  () => process.exit(0),
  error => {
    console.error(error);
    process.exit(1);
  },
);
