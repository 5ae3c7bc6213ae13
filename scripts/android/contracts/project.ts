import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { generateJavaSpecs } from '../codegen';
import { listFiles, readSourceFiles, type SourceFiles } from '../kotlinSource';

export const MAIN_DIRECTORY = 'android/app/src/main';
export const GRADLE_PATH = 'android/app/build.gradle';

/** The input of the contract checks. Each check returns one message per violation. */
export interface AndroidProject {
  sources: SourceFiles;
  generatedJava: SourceFiles;
  /** Java and Kotlin files of React Native and the autolinked libraries. */
  libraryPaths: string[];
}

export function loadAndroidProject(): AndroidProject {
  const libraryDirectories = [
    'react-native/ReactAndroid/src/main/java',
    ...Object.keys(dependencies).map(name => `${name}/android/src`),
  ];
  return {
    sources: {
      ...readSourceFiles(MAIN_DIRECTORY, /\.(kt|xml)$|\/(jni|res)\/.+\./),
      ...readSourceFiles('src/native', /(?<!\.test)\.tsx?$/),
      [GRADLE_PATH]: readFileSync(GRADLE_PATH, 'utf8'),
    },
    generatedJava: generateJavaSpecs(),
    libraryPaths: libraryDirectories.flatMap(directory => listFiles(`node_modules/${directory}`, /\.(java|kt)$/)),
  };
}
