// Runs every part of the Android release build that needs no SDK. See docs/android.md.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { checkBundle } from './contracts/bundle';

const OUTPUT_DIRECTORY = 'build/android';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;
/** Metro's default is a single worker on two cores. */
const WORKER_COUNT = Math.min(availableParallelism(), 4);
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

async function runProgram(programPath: string, options: string[]): Promise<void> {
  const child = spawn(programPath, options, { stdio: 'inherit' });
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new Error(
      `${[programPath, ...options].join(' ')} ended with ${child.signalCode ?? `exit code ${child.exitCode}`}`,
    );
}

async function buildBundle(): Promise<void> {
  await runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--config=metro.release.config.js',
    '--platform=android',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--max-workers=${WORKER_COUNT}`,
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/res`,
  ]);
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
  const bundleByteCount = statSync(BUNDLE_PATH).size;
  console.log(`Release bundle: ${bundleByteCount} bytes, ${sources.length} modules`);
  const violations = checkBundle(bundleByteCount, sources);
  if (violations.length > 0) throw new Error(violations.join('\n'));
}

async function compileBytecode(): Promise<void> {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
  await runProgram(compilerPath, ['-emit-binary', '-O', '-w', '-out', BYTECODE_PATH, BUNDLE_PATH]);
  console.log(`Hermes bytecode: ${statSync(BYTECODE_PATH).size} bytes`);
}

async function checkRelease(): Promise<void> {
  await buildBundle();
  await Promise.all([
    compileBytecode(),
    runProgram(process.execPath, ['--import=tsx', 'test/android/release/checkStartup.ts', BUNDLE_PATH]),
  ]);
}

Promise.all([
  runProgram(process.execPath, ['node_modules/jest/bin/jest.js', 'test/android', '-i', '--selectProjects=node']),
  checkRelease(),
]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
