import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getWebViewVersion: () => number;
  importDocument: (uri: string, maxByteCount: number) => Promise<string>;
  shareDocument: (uri: string, mimeType: string) => Promise<void>;
  openDocumentInOtherApp: (uri: string, mimeType: string) => Promise<void>;
  /** Returns the random token under which the viewer's WebView serves `path`, until `revokeDocument`. */
  grantDocument: (path: string) => string;
  revokeDocument: (token: string) => void;
}

export const NativeDocuments = TurboModuleRegistry.getEnforcing<Spec>('NimboDocuments');
