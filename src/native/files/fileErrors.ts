import type { FileError, FileErrorCode } from '../../services/files/fileSystem';

/** A Kotlin module rejects with the class name of its exception. These have no errno in their messages. */
const CODES_BY_EXCEPTION: Partial<Record<string, FileErrorCode>> = {
  AccessDeniedException: 'permissionDenied',
  FileAlreadyExistsException: 'alreadyExists',
  NoSuchFileException: 'notFound',
  SQLiteFullException: 'diskFull',
};

/** java.io reports the name of an errno, and java.nio its description. */
const REASON_PATTERNS: [FileErrorCode, RegExp][] = [
  ['alreadyExists', /^EEXIST/],
  ['diskFull', /^(?:ENOSPC|EDQUOT|No space left on device|Quota exceeded)/],
  ['permissionDenied', /^(?:EACCES|EPERM|EROFS|Operation not permitted|Read-only file system)/],
  ['notFound', /^(?:ENOENT|File does not exist)/],
];

/** Throws the rejection `cause` of a native call as a `FileError`. */
export function throwFileError(cause: Error & { code?: string }): never {
  // The reason comes last. The text before it holds the path, and react-native-fs prefixes any errno with ENOENT.
  const reason = cause.message.split(': ').at(-1)!;
  const code =
    CODES_BY_EXCEPTION[cause.code ?? ''] ??
    REASON_PATTERNS.find(([, pattern]) => pattern.test(reason))?.[0] ??
    'failed';
  throw Object.assign(new Error(cause.message, { cause }), { code }) satisfies FileError;
}
