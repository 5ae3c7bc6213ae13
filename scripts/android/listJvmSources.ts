// Prints the Kotlin files that compile without Android or React Native, and the test files given as arguments.
import { parseKotlinFiles, readSourceFiles, type KotlinFile } from './kotlinSource';

const JVM_IMPORT = /^(javax?|kotlin|org\.junit)\.|^app\.nimbo\.(?!specs\.|R\b|BuildConfig\b)/;

function dependsOn(file: KotlinFile, dependency: KotlinFile): boolean {
  return dependency.declarations.some(name =>
    file.packageName === dependency.packageName
      ? new RegExp(`\\b${name}\\b`).test(file.code)
      : file.imports.includes(`${dependency.packageName}.${name}`),
  );
}

const files = parseKotlinFiles(readSourceFiles('android/app/src', /(?<!\/test\/.*Test)\.kt$/));
const androidFiles = new Set(files.filter(file => !file.imports.every(name => JVM_IMPORT.test(name))));
// A Set iterator also visits the entries that are added during the loop.
for (const androidFile of androidFiles) {
  files.filter(file => dependsOn(file, androidFile)).forEach(file => androidFiles.add(file));
}
const jvmPaths = files.filter(file => !androidFiles.has(file)).map(file => file.path);
console.log([...jvmPaths, ...process.argv.slice(2)].join('\n'));
