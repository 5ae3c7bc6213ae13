import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface FileRow {
  id: number;
  path: string;
  size: number;
  modifiedAt: number;
}

export interface FilesChange {
  ids: number[] | null;
}

export interface Spec extends TurboModule {
  listFiles: (afterId: number, limit: number) => Promise<FileRow[]>;
  getFiles: (ids: ReadonlyArray<number>) => Promise<FileRow[]>;
  readonly onFilesChange: CodegenTypes.EventEmitter<FilesChange>;
}

export const NativeFileIndex = TurboModuleRegistry.getEnforcing<Spec>('NimboFileIndex');
