import { throwFileError } from './fileErrors';

describe.each(['/a', '/PREEXISTENCIAS.pdf', '/HOMEPERMIT.pdf', '/ENOSPC.log', '/File does not exist.txt'])(
  '%s',
  path => {
    it.each([
      ['NoSuchFileException', path, 'notFound'],
      ['AccessDeniedException', path, 'permissionDenied'],
      ['FileAlreadyExistsException', path, 'alreadyExists'],
      ['DirectoryNotEmptyException', path, 'failed'],
      ['FileSystemException', `${path} -> /b: Operation not permitted`, 'permissionDenied'],
      ['FileSystemException', `${path} -> /b: Read-only file system`, 'permissionDenied'],
      ['FileSystemException', `${path}: No space left on device`, 'diskFull'],
      ['FileNotFoundException', `${path}: open failed: ENOENT (No such file or directory)`, 'notFound'],
      ['IOException', 'write failed: ENOSPC (No space left on device)', 'diskFull'],
      ['SQLiteFullException', 'database or disk is full (code 13 SQLITE_FULL)', 'diskFull'],
      ['ENOENT', `ENOENT: ${path}: open failed: EACCES (Permission denied), open 'file:${path}'`, 'permissionDenied'],
      ['ENOENT', `ENOENT: ${path}: open failed: EISDIR (Is a directory), open 'file:${path}'`, 'failed'],
      ['ENOENT', `ENOENT: open failed: ENOENT (No such file or directory), open 'file:${path}'`, 'notFound'],
      ['RNFS', 'File does not exist', 'notFound'],
    ])('maps %s "%s" to %s', (code, message, expectedCode) => {
      expect(() => throwFileError(Object.assign(new Error(message), { code }))).toThrow(
        expect.objectContaining({ code: expectedCode }),
      );
    });
  },
);
