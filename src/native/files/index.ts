import type { FileServices } from '../../services/files';
import type { FileIndexService } from '../../services/files/fileIndex';
import { adaptEventEmitter } from '../adaptEventEmitter';
import { deferService } from '../deferService';
import type { Spec } from '../specs/NativeFileIndex';
import { createFileSystemService, type FileSystemLibrary } from './fileSystem';

function loadNativeModule(): Spec {
  return require('../specs/NativeFileIndex').NativeFileIndex;
}

function createFileIndexService(nativeModule: Spec): FileIndexService {
  return {
    listFiles: (afterId, limit) => nativeModule.listFiles(afterId, limit),
    getFiles: ids => nativeModule.getFiles(ids),
    onChange: adaptEventEmitter(nativeModule.onFilesChange),
  };
}

export function createFileServices(): FileServices {
  return {
    fileIndex: deferService(() => createFileIndexService(loadNativeModule())),
    fileSystem: deferService(() =>
      createFileSystemService(require('@dr.pogodin/react-native-fs') as FileSystemLibrary, loadNativeModule()),
    ),
  };
}
