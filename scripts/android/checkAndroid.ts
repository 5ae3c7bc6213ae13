// Runs every part of the Android release build that needs no SDK. See docs/android.md.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { runNodeScript } from './codegen';
import { checkBundle } from './contracts/bundle';

const OUTPUT_DIRECTORY = 'build/android';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

runNodeScript('jest/bin/jest.js', '--runInBand', 'test/android');

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runNodeScript(
  'react-native/cli.js',
  'bundle',
  '--platform=android',
  '--entry-file=index.js',
  '--dev=false',
  '--minify=true',
  `--bundle-output=${BUNDLE_PATH}`,
  `--sourcemap-output=${SOURCE_MAP_PATH}`,
  `--assets-dest=${OUTPUT_DIRECTORY}/res`,
);
const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
const bundleByteCount = statSync(BUNDLE_PATH).size;
console.log(`Release bundle: ${bundleByteCount} bytes, ${sources.length} modules`);

const violations = checkBundle(bundleByteCount, sources);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exit(1);
}

const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH], { stdio: 'inherit' });
console.log(`Hermes bytecode: ${statSync(BYTECODE_PATH).size} bytes`);
