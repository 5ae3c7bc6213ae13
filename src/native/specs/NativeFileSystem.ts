import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface VolumeRow {
  rootPath: string;
  label: string;
  isPrimary: boolean;
  totalBytes: number;
  freeBytes: number;
}

export interface EntryRow {
  path: string;
  name: string;
  isDirectory: boolean;
  size: number;
  modifiedAt: number;
}

export interface CopyProgress {
  copyId: string;
  copiedBytes: number;
}

export interface Spec extends TurboModule {
  listVolumes: () => Promise<VolumeRow[]>;
  listDirectory: (path: string) => Promise<EntryRow[]>;
  readEntry: (path: string) => Promise<EntryRow>;
  hashFile: (path: string) => Promise<string>;
  copyFile: (copyId: string, sourcePath: string, destinationPath: string) => Promise<void>;
  cancelCopy: (copyId: string) => void;
  movePath: (sourcePath: string, destinationPath: string) => Promise<void>;
  makeDirectory: (path: string) => Promise<void>;
  removeEmptyDirectory: (path: string) => Promise<void>;
  readonly onCopyProgress: CodegenTypes.EventEmitter<CopyProgress>;
}

export const NativeFileSystem = TurboModuleRegistry.getEnforcing<Spec>('NimboFileSystem');
