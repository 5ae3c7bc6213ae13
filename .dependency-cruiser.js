/** Directories of src/, highest first. A directory may import only from its own entry and later entries. */
const LAYERS = [
  'app',
  'screens',
  'widgets|scenes',
  'components',
  'assistant',
  'commands',
  'store',
  'api',
  'nlu',
  'domain',
  'i18n',
  'native',
  'services',
];

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, index) =>
      forbidImports(
        'no-upward-import',
        { path: `^src/(${layer})/` },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbidImports('no-cycle', {}, { circular: true }),
    forbidImports('no-unresolved-import', {}, { couldNotResolve: true }),
    forbidImports('native-only-from-entry-point', { pathNot: '^(index\\.js|src/native/)' }, { path: '^src/native/' }),
    forbidImports('no-development-code', {}, { path: '^(bench|dev|scripts|test)/' }),
    forbidImports(
      'pure-logic',
      { path: '^src/(nlu|domain)/' },
      { path: 'node_modules/(react|redux|@reduxjs|typed-redux)' },
    ),
    forbidImports(
      'share-only-contracts',
      { path: '^(src|server|viewer|contracts)/' },
      { path: '^(src|server|viewer)/', pathNot: '^$1/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      conditionNames: ['react-native', 'import', 'require', 'node', 'default', 'types'],
      exportsFields: ['exports'],
      mainFields: ['react-native', 'main', 'module', 'types'],
    },
  },
};
