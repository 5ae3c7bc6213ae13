import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { transformAsync } from '@babel/core';
import { transform, type Plugin } from 'esbuild';
import { dependencies } from '../../package.json';

const CACHE_DIRECTORY = '.cache/worklets';
const WORKLET_SOURCE_PATTERN = /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler|worklets)['"]/;

async function compileWorklets(source: string, path: string): Promise<string> {
  const { code } = await transform(source, {
    loader: path.endsWith('.ts') ? 'ts' : 'tsx',
    jsx: 'preserve',
    sourcefile: path,
  });
  const result = await transformAsync(code, {
    babelrc: false,
    configFile: false,
    filename: path,
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]],
  });
  return result?.code ?? code;
}

/** Applies the Babel plugin that Reanimated needs to the files that can contain worklets. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(build) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    build.onLoad(
      { filter: /\.tsx?$|react-native-(reanimated|gesture-handler|worklets|skia).*\.js$/ },
      async ({ path }) => {
        const source = readFileSync(path, 'utf8');
        if (!WORKLET_SOURCE_PATTERN.test(source)) return null;
        const hash = createHash('sha1').update(dependencies['react-native-worklets']).update(source).digest('hex');
        const cachePath = `${CACHE_DIRECTORY}/${hash}.js`;
        if (!existsSync(cachePath)) writeFileSync(cachePath, await compileWorklets(source, path));
        return { contents: readFileSync(cachePath), loader: 'jsx' };
      },
    );
  },
};
