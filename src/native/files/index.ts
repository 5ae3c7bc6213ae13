import type { FileServices } from '../../services/files';
import type { FileIndexService } from '../../services/files/fileIndex';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { deferService } from '../deferService';
import type { Spec as FileIndexSpec } from '../specs/NativeFileIndex';
import type { Spec as FileSystemSpec } from '../specs/NativeFileSystem';
import { createFileSystemService, type FileSystemLibrary } from './fileSystem';

function loadIndexModule(): FileIndexSpec {
  return require('../specs/NativeFileIndex').NativeFileIndex;
}

function loadFileSystemModule(): FileSystemSpec {
  return require('../specs/NativeFileSystem').NativeFileSystem;
}

function createFileIndexService(nativeModule: FileIndexSpec): FileIndexService {
  return {
    listFiles: (afterId, limit) => nativeModule.listFiles(afterId, limit),
    getFiles: ids => nativeModule.getFiles(ids),
    onChange: adaptEventEmitter(nativeModule.onFilesChange),
  };
}

export function createFileServices(): FileServices {
  return {
    fileIndex: deferService(() => createFileIndexService(loadIndexModule())),
    fileSystem: deferService(() =>
      createFileSystemService(require('@dr.pogodin/react-native-fs') as FileSystemLibrary, loadFileSystemModule()),
    ),
  };
}
