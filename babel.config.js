module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // The React Native preset does not transform the namespace re-exports in zod.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Metro implements import(); Jest needs it compiled to require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
