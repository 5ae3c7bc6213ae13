import type { FileError, FileErrorCode } from '../../services/files/fileSystem';

export function hasFileErrorCode(error: unknown, code: FileErrorCode): boolean {
  return (error as Partial<FileError> | null)?.code === code;
}
