import { captureAll, parseKotlinFiles } from '../kotlinSource';
import { MAIN_DIRECTORY, type AndroidProject } from './project';

const JNI_DIRECTORY = `${MAIN_DIRECTORY}/jni`;

/** The JVM binds an `external` function by name on its first call, so a mismatch compiles and then crashes. */
export function checkJniSymbols({ sources }: AndroidProject): string[] {
  const exportedSymbols = captureAll(sources[`${JNI_DIRECTORY}/CMakeLists.txt`] ?? '', /(\w+\/\w+\.cpp)/g).flatMap(
    path => captureAll(sources[`${JNI_DIRECTORY}/${path}`] ?? '', /extern "C" JNIEXPORT \w+ JNICALL\s+(\w+)/g),
  );
  return parseKotlinFiles(sources)
    .flatMap(({ packageName, classes }) =>
      classes.flatMap(({ name, body }) =>
        captureAll(body, /\bexternal fun (\w+)/g).map(method =>
          ['Java', ...packageName.split('.'), name, method].join('_'),
        ),
      ),
    )
    .filter(symbol => !exportedSymbols.includes(symbol))
    .map(symbol => `no source in CMakeLists.txt exports ${symbol}`);
}
