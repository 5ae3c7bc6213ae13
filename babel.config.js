const REACT_NATIVE_PRESET = 'module:@react-native/babel-preset';

// The serializer in metro.release.config.js sets this variable. It removes unused exports only from ES modules.
const treeShakingOverrides = process.env.RNX_METRO_SERIALIZER_ESBUILD && [
  {
    // React Native imports a Flow enum that its preset strips, which is an error between ES modules.
    exclude: './node_modules/react-native',
    presets: [[REACT_NATIVE_PRESET, { disableImportExportTransform: true }]],
  },
];

module.exports = {
  presets: [REACT_NATIVE_PRESET, 'nativewind/babel'],
  // The React Native preset does not transform the namespace re-exports in zod.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Metro implements import(); Jest needs it compiled to require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
  overrides: treeShakingOverrides,
};
