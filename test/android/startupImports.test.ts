import { buildSync } from 'esbuild';

const DEFERRED_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-documents/picker',
  'jszip',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-webview',
];

test('the native services reach heavy libraries only through require()', () => {
  const entryPath = 'src/native/index.ts';
  const { metafile } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    format: 'esm',
    packages: 'external',
    metafile: true,
    write: false,
  });
  const startupPaths = new Set([entryPath]);
  for (const importerPath of startupPaths) {
    for (const { kind, path } of metafile.inputs[importerPath]?.imports ?? []) {
      if (kind === 'import-statement') startupPaths.add(path);
    }
  }

  expect(startupPaths).toContain('@react-native-async-storage/async-storage');
  expect(DEFERRED_LIBRARIES.filter(name => startupPaths.has(name))).toEqual([]);
});
