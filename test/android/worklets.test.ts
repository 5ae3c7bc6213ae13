import { readdirSync, readFileSync } from 'node:fs';
import { parseSync, transformSync, traverse } from '@babel/core';

// A browser runs worklets as plain functions. On Android, a worklet that calls a plain function throws.

const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;
const WORKLET_FUNCTION_PATTERN = /function (\w+)\([^{]*\{\s*'worklet'/g;
const LIBRARY_WORKLETS = ['clamp', 'interpolate', 'scheduleOnRN', 'withSpring', 'withTiming'];
const SHARED_VALUE_METHODS = ['get', 'set', 'modify'];
const BABEL_OPTIONS = { babelrc: false, configFile: false };

const sources = readdirSync('src', { recursive: true })
  .filter(path => /(?<!\.test)\.tsx?$/.test(path))
  .map(path => ({ filename: `src/${path}`, source: readFileSync(`src/${path}`, 'utf8') }));
const projectWorklets = sources.flatMap(({ source }) =>
  [...source.matchAll(WORKLET_FUNCTION_PATTERN)].map(match => match[1]),
);

/** Returns the code that the Babel plugin extracts for the UI thread. */
function listWorkletCodes({ filename, source }) {
  const { ast } = transformSync(source, {
    ...BABEL_OPTIONS,
    filename,
    ast: true,
    code: false,
    parserOpts: { plugins: ['typescript', ...(filename.endsWith('x') ? ['jsx'] : [])] },
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  });
  const codes = [];
  traverse(ast, {
    ObjectProperty({ node, parentPath }) {
      if (node.key.name === 'code' && parentPath.parent.id?.name?.endsWith('init_data')) codes.push(node.value.value);
    },
  });
  return codes;
}

function listCapturedCalls(workletCode) {
  const names = [];
  traverse(parseSync(workletCode, BABEL_OPTIONS), {
    CallExpression({ node: { callee }, scope }) {
      const declaration = scope.getBinding((callee.object ?? callee).name)?.path.node;
      if (declaration?.init?.property?.name === '__closure') names.push((callee.property ?? callee).name);
    },
  });
  return names;
}

function listInvalidCalls(file) {
  return listWorkletCodes(file)
    .flatMap(listCapturedCalls)
    .filter(name => ![...LIBRARY_WORKLETS, ...SHARED_VALUE_METHODS, ...projectWorklets].includes(name))
    .filter(name => !(name in Array.prototype))
    .map(name => `${file.filename}: ${name}`);
}

test('the check reports a plain function in a gesture callback', () => {
  const source = 'const useSwipe = (onSwipe, x) => usePanGesture({ onActivate: () => onSwipe(x.get()) });';
  expect(listInvalidCalls({ filename: 'swipe.ts', source })).toEqual(['swipe.ts: onSwipe']);
});

test('every worklet calls only worklets', () => {
  // The callbacks of a gesture with `runOnJS` stay on the JavaScript thread.
  const files = sources.filter(
    ({ source }) => WORKLET_SOURCE_PATTERN.test(source) && !source.includes('runOnJS: true'),
  );
  expect(files.flatMap(listInvalidCalls)).toEqual([]);
});
