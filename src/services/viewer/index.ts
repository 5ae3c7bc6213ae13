import type { ComponentType, Ref } from 'react';

/** A file that another app or the system picker has granted access to. */
export interface SharedDocument {
  /** A `content:` URI. */
  uri: string;
  mimeType?: string;
}

export interface DocumentService {
  /** The major version of Android System WebView, or 0 if it is missing or disabled. */
  getWebViewVersion: () => number;
  /** Shows the system picker. Resolves to `null` if the user cancels. */
  pickDocument: () => Promise<SharedDocument | null>;
  /**
   * Copies `uri` into the cache under its display name and resolves to the path of the copy.
   * Rejects with the code `tooLarge` as soon as the size is known to exceed `maxByteCount`.
   */
  importDocument: (uri: string, maxByteCount: number) => Promise<string>;
  /** Shows the share sheet, and passes the access to `document` on without copying it. */
  shareDocument: (document: SharedDocument) => Promise<void>;
  openDocumentInOtherApp: (document: SharedDocument) => Promise<void>;
}

export interface DocumentViewHandle {
  postMessage: (json: string) => void;
}

export interface DocumentViewProps {
  /** The only file that the page can read. */
  path: string;
  ref: Ref<DocumentViewHandle>;
  /** The page accepts messages, and can fetch the file from `documentUrl`. */
  onLoad: (documentUrl: string) => void;
  onMessage: (json: string) => void;
  /** The page did not load, or its process ended. */
  onCrash: () => void;
}

export interface ViewerServices {
  documents: DocumentService;
  /** Hosts the page in `viewer/`, which has no access to the network. */
  DocumentView: ComponentType<DocumentViewProps>;
}
