import { readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { captureAll, parseKotlinFiles } from '../kotlinSource';
import { GRADLE_PATH, type AndroidProject } from './project';

const PLATFORM_PACKAGES = ['android', 'java', 'javax', 'kotlin', 'org.json', 'org.xmlpull'];
const APPCOMPAT_API_PACKAGES = ['androidx.activity', 'androidx.annotation', 'androidx.fragment', 'androidx.lifecycle'];
const GRADLE_GENERATED_CLASSES = [
  'app.nimbo.BuildConfig',
  'app.nimbo.R',
  'com.facebook.react.PackageList',
  'com.facebook.react.ReactNativeApplicationEntryPoint',
];

/** Their sources are not in node_modules, so only the Gradle dependency is verified. */
function listMavenPackages(gradleSource: string): string[] {
  return captureAll(gradleSource, /implementation\("(androidx\.\w+|com\.airbnb\.android:lottie):/g).map(name =>
    name.replace('android:', ''),
  );
}

function declaresName(path: string, source: string, name: string): boolean {
  if (path.endsWith('.java')) return path.endsWith(`/${name}.java`);
  const isInternal = path.startsWith('node_modules/') && new RegExp(`^internal [\\w ]*\\b${name}\\b`, 'm').test(source);
  return !isInternal && parseKotlinFiles({ [path]: source }).some(file => file.declarations.includes(name));
}

function canResolveImport(project: AndroidProject, importName: string): boolean {
  const segments = importName.split('.');
  const nameIndex = segments.findIndex((segment, index) => /^[A-Z]/.test(segment) || index === segments.length - 1);
  const packageDirectory = `/${segments.slice(0, nameIndex).join('/')}`;
  const [name = '', ...memberNames] = segments.slice(nameIndex).filter(segment => segment !== 'Companion');
  const ownSources = { ...project.sources, ...project.generatedJava };
  return [...Object.keys(ownSources), ...project.libraryPaths]
    .filter(path => posix.dirname(path).endsWith(packageDirectory))
    .some(path => {
      const source = ownSources[path] ?? readFileSync(path, 'utf8');
      return (
        [name, ...memberNames].every(word => new RegExp(`\\b${word}\\b`).test(source)) &&
        declaresName(path, source, name)
      );
    });
}

export function checkImports(project: AndroidProject): string[] {
  const unverifiablePrefixes = [
    ...PLATFORM_PACKAGES,
    ...APPCOMPAT_API_PACKAGES,
    ...GRADLE_GENERATED_CLASSES,
    ...listMavenPackages(project.sources[GRADLE_PATH] ?? ''),
  ];
  const files = parseKotlinFiles(project.sources);
  const unresolvedImports = [...new Set(files.flatMap(file => file.imports))].filter(
    name =>
      !unverifiablePrefixes.some(prefix => `${name}.`.startsWith(`${prefix}.`)) && !canResolveImport(project, name),
  );
  return files.flatMap(({ path, imports }) =>
    imports
      .filter(name => unresolvedImports.includes(name))
      .map(name => `${path}: import ${name} has no public declaration`),
  );
}
