import type { FileIndexService } from './fileIndex';
import type { FileSystemService } from './fileSystem';

export interface FileServices {
  fileIndex: FileIndexService;
  fileSystem: FileSystemService;
}
