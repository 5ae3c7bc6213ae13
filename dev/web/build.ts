import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { build, context, type BuildContext, type BuildOptions } from 'esbuild';
import { buildViewerAssets } from './viewerRoutes';
import { workletsPlugin } from './workletsPlugin';

export type BuildMode = 'development' | 'production';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export function getOutputDirectory(mode: BuildMode): string {
  return `build/web-${mode}`;
}

async function buildStyles(mode: BuildMode): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    ['node_modules/tailwindcss/lib/cli.js', '-i', 'global.css', '-o', `${getOutputDirectory(mode)}/app.css`],
    {
      env: { ...process.env, NATIVEWIND_OS: 'web' },
    },
  );
}

function createBuildOptions(mode: BuildMode, onBuildEnd?: () => void): BuildOptions {
  return {
    entryPoints: ['dev/main.tsx'],
    outdir: getOutputDirectory(mode),
    bundle: true,
    minify: mode === 'production',
    sourcemap: onBuildEnd !== undefined,
    logLevel: 'error',
    alias: { 'react-native': 'react-native-web' },
    // Skia requires Metro's asset registry only for numeric asset ids, which this build does not produce.
    external: ['react-native-web/Libraries/Image/AssetRegistry'],
    // Libraries ship their browser implementations as .web files. Nimbo has none.
    resolveExtensions: [...SOURCE_EXTENSIONS.map(extension => `.web${extension}`), ...SOURCE_EXTENSIONS, '.json'],
    loader: { '.js': 'jsx', '.jpg': 'file', '.png': 'file', '.webp': 'file' },
    publicPath: '/',
    jsx: 'automatic',
    jsxImportSource: 'nativewind',
    tsconfigRaw: {},
    define: {
      __DEV__: String(mode === 'development'),
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
      'process.env': '{}',
    },
    plugins: [
      workletsPlugin,
      {
        name: 'styles',
        setup(pluginBuild) {
          let stylesBuild: Promise<void>;
          pluginBuild.onStart(() => {
            stylesBuild = buildStyles(mode);
          });
          pluginBuild.onEnd(() => stylesBuild.then(onBuildEnd));
        },
      },
    ],
  };
}

export async function buildWebApp(mode: BuildMode): Promise<void> {
  await Promise.all([build(createBuildOptions(mode)), buildViewerAssets()]);
}

/** Builds the app, and builds it again whenever a source file changes. */
export async function watchWebApp(onBuildEnd: () => void): Promise<BuildContext> {
  const buildContext = await context(createBuildOptions('development', onBuildEnd));
  await Promise.all([buildContext.watch(), buildContext.rebuild(), buildViewerAssets()]);
  return buildContext;
}
