import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import type { LicenseNotices } from '../src/services/launcher';

const ASSETS_DIRECTORY = 'android/app/src/main/assets';
const ENTRY_POINTS = ['index.js', 'viewer/main.ts', 'viewer/tables/tableWorker.ts'];
/** Dependencies of shipped packages that run only at build time or only in Node. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin|metro-config)|babel-|hermes-compiler|jest|lightningcss|metro|tailwindcss|yargs)/;

interface Manifest {
  name: string;
  license?: string;
  homepage?: string;
  dependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  license: string;
  text: string;
}

function listImportedPackages(): string[] {
  const { metafile } = buildSync({
    entryPoints: ENTRY_POINTS,
    outdir: 'build',
    bundle: true,
    format: 'esm',
    packages: 'external',
    external: ['*.css', '*.jpg', '*.png', '*.webp'],
    loader: { '.js': 'jsx' },
    logLevel: 'error',
    metafile: true,
    write: false,
  });
  return Object.values(metafile.inputs)
    .flatMap(input => input.imports)
    .flatMap(({ external, path }) => (external ? (/^(?:@[^/]+\/)?\w[^/]*/.exec(path) ?? []) : []));
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;
}

function findPackageDirectories(names: string[], parentDirectory: string): string[] {
  const resolver = createRequire(resolve(parentDirectory, 'package.json')).resolve;
  return names.flatMap(
    name =>
      resolver
        .paths(`${name}/`)
        ?.map(directory => join(directory, name))
        .find(existsSync) ?? [],
  );
}

function listShippedDirectories(): string[] {
  const ownDependencies = readManifest('.').dependencies ?? {};
  const directories = new Set(findPackageDirectories(listImportedPackages(), '.'));
  for (const directory of directories) {
    const { dependencies = {}, peerDependencies = {} } = readManifest(directory);
    const installedPeers = Object.keys(peerDependencies).filter(name => name in ownDependencies);
    const names = [...Object.keys(dependencies), ...installedPeers].filter(name => !BUILD_TOOL_PATTERN.test(name));
    findPackageDirectories(names, directory).forEach(dependencyDirectory => directories.add(dependencyDirectory));
  }
  return [...directories];
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readLicenseText(path: string): string {
  return readFileSync(path, 'utf8')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readNotice(directory: string): Notice {
  const { name, license = 'See text', homepage = '' } = readManifest(directory);
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && /^(licen[cs]e|copying|notice|third.party.notices)/i.test(entry.name))
    .map(entry => readLicenseText(join(directory, entry.name)));
  return { name, license, text: texts.join('\n\n') || `License: ${license}\n\n${homepage}`.trim() };
}

const apacheText = readLicenseText('node_modules/pdfjs-dist/LICENSE');
const notices = [
  ...new Map(
    listShippedDirectories()
      .map(readNotice)
      .map(notice => [notice.name, notice]),
  ).values(),
  { name: 'Inter', license: 'OFL-1.1', text: readLicenseText(`${ASSETS_DIRECTORY}/fonts/LICENSE.txt`) },
  ...['AndroidX', 'Kotlin', 'Lottie for Android', 'OkHttp'].map(name => ({
    name,
    license: 'Apache-2.0',
    text: apacheText,
  })),
].sort((first, second) => first.name.localeCompare(second.name, 'en', { ignorePunctuation: true }));
const texts = [...new Set(notices.map(notice => notice.text))];
const output: LicenseNotices = {
  packages: notices.map(({ name, license, text }) => ({ name, license, textIndex: texts.indexOf(text) })),
  texts,
};
writeFileSync(`${ASSETS_DIRECTORY}/licenses.json`, `${JSON.stringify(output, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${ASSETS_DIRECTORY}/licenses.json`);
