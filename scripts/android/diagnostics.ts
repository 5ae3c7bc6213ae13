import { parseKotlinFiles, type KotlinFile, type SourceFiles } from './kotlinSource';

const DIAGNOSTIC = /^(.+\.kt):(\d+):(\d+): error: \[(\w+)\] (.*)/gm;
/** These follow from the missing Android and React Native classes, as does any message with the type `???`. */
const SDK_DEPENDENT_DIAGNOSTICS = [
  'ARGUMENT_TYPE_MISMATCH',
  'ASSIGNMENT_TYPE_MISMATCH',
  'CANNOT_INFER_',
  'DEPRECATION_ERROR',
  'EQUALITY_NOT_APPLICABLE',
  'INAPPLICABLE_CANDIDATE',
  'ITERATOR_AMBIGUITY',
  'NOTHING_TO_OVERRIDE',
  'OPERATOR_MODIFIER_REQUIRED',
  'UNRESOLVED_',
];

/** Whether the unresolved `name` is a class, or a top-level declaration of the app, that `file` does not import. */
function lacksImport(name: string, hasReceiver: boolean, file: KotlinFile, files: KotlinFile[]): boolean {
  if (new RegExp(`^import .*\\b${name}$`, 'm').test(file.code)) return false;
  const declaringFiles = files.filter(({ declarations }) => declarations.includes(name));
  if (declaringFiles.some(({ packageName }) => packageName === file.packageName)) return false;
  if (hasReceiver) return declaringFiles.some(({ code }) => new RegExp(`^fun [^(]*\\.${name}\\(`, 'm').test(code));
  return declaringFiles.length > 0 || /^(R|[A-Z]\w*[a-z]\w*)$/.test(name);
}

/** Returns the errors in a kotlinc log that would remain with the Android SDK on the classpath. */
export function filterDiagnostics(compilerLog: string, sources: SourceFiles): string[] {
  const files = parseKotlinFiles(sources);
  return [...compilerLog.matchAll(DIAGNOSTIC)].flatMap(([text, path = '', line, column, code = '', message = '']) => {
    const unresolvedName = /^unresolved reference '(\w+)'/i.exec(message)?.[1];
    const file = files.find(entry => entry.path === path);
    if (unresolvedName && file) {
      const sourceLine = sources[path]?.split('\n')[Number(line) - 1] ?? '';
      // An inferred type, such as that of `it`, is reported at an expression that does not name it.
      if (!sourceLine.startsWith(unresolvedName, Number(column) - 1)) return [];
      const linePrefix = sourceLine.slice(0, Number(column) - 1);
      const isMissing =
        !linePrefix.startsWith('import ') && lacksImport(unresolvedName, /(\.|::)$/.test(linePrefix), file, files);
      return isMissing ? [`${path}:${line}:${column}: error: ${unresolvedName} is neither imported nor qualified`] : [];
    }
    return message.includes('???') || SDK_DEPENDENT_DIAGNOSTICS.some(prefix => code.startsWith(prefix)) ? [] : [text];
  });
}
