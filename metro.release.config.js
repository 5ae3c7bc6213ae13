// The release bundle. esbuild replaces Metro's serializer to remove unused exports, and always minifies.
const { esbuildTransformerConfig, MetroSerializer } = require('@rnx-kit/metro-serializer-esbuild');
const { createMetroConfig } = require('./scripts/android/metroConfig');

module.exports = createMetroConfig({
  // Keep the default target. With a newer one, esbuild's helpers need per-iteration `let`, which Hermes lacks.
  serializer: { customSerializer: MetroSerializer([], { logLevel: 'warning' }) },
  transformer: esbuildTransformerConfig,
});
