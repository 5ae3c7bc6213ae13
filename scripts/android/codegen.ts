import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { codegenConfig } from '../../package.json';
import { readSourceFiles, type SourceFiles } from './kotlinSource';

function runNodeScript(scriptPath: string, ...options: string[]): void {
  execFileSync(process.execPath, [join('node_modules', scriptPath), ...options], { stdio: 'inherit' });
}

/** Runs the two commands of React Native's Gradle plugin and returns the generated Java files. */
export function generateJavaSpecs(specDirectory = codegenConfig.jsSrcsDir): SourceFiles {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'nimbo-codegen-'));
  const schemaPath = join(outputDirectory, 'schema.json');
  try {
    runNodeScript(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      '--platform=android',
      schemaPath,
      specDirectory,
    );
    const options = {
      platform: 'android',
      schemaPath,
      outputDir: outputDirectory,
      libraryName: codegenConfig.name,
      javaPackageName: codegenConfig.android.javaPackageName,
    };
    runNodeScript(
      'react-native/scripts/generate-specs-cli.js',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    );
    return readSourceFiles(outputDirectory, /\.java$/);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
