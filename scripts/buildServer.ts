import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { engines, version } from '../package.json';
import { runProgram } from '../server/runProgram';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Writes the server, its admin command and its migrations. The output needs only Node: dependencies are bundled. */
export async function buildServer(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ['server/main.ts', 'server/admin.ts'],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    sourcesContent: false,
    // An optional binding that pg loads only on request.
    external: ['pg-native'],
    logLevel: 'warning',
  });
  await cp(path.join(PROJECT_DIRECTORY, 'server/migrations'), path.join(outputDirectory, 'migrations'), {
    recursive: true,
  });
  const manifest = {
    name: 'nimbo-server',
    version,
    private: true,
    type: 'commonjs',
    engines,
    scripts: { start: 'node main.js' },
  };
  await writeFile(path.join(outputDirectory, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

if (require.main === module) {
  runProgram(async () => {
    const outputDirectory = path.join(PROJECT_DIRECTORY, 'build/server');
    await rm(outputDirectory, { recursive: true, force: true });
    await buildServer(outputDirectory);
    console.log(`Built ${path.relative(process.cwd(), outputDirectory)}`);
  });
}
