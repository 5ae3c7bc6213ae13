import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface PdfPageRow {
  imagePath: string;
  width: number;
  height: number;
}

export interface Spec extends TurboModule {
  publishFile: (sourcePath: string, relativeDirectory: string) => Promise<string>;
  loadThumbnail: (path: string, sizePx: number) => Promise<string | null>;
  openInOtherApp: (path: string) => Promise<void>;
  writePdf: (path: string, pages: ReadonlyArray<PdfPageRow>) => Promise<void>;
}

export const NativeMediaLibrary = TurboModuleRegistry.getEnforcing<Spec>('NimboMediaLibrary');
