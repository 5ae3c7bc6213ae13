import { MIN_WEB_VIEW_VERSION } from '../../../contracts/viewerLimits';
import type { DocumentService, SharedDocument } from '../../../src/services/viewer';
import type { BaseFakes } from '../base';
import { convertToAsync, createEmitter, createState, type Emitter, type FakeState } from '../device';
import type { FakeFile } from '../files/fileTree';

/** A file of another app. */
export interface ExternalFile extends Pick<FakeFile, 'content' | 'size'> {
  name: string;
  mimeType?: string;
}

export interface FakeDocuments extends DocumentService {
  webViewVersion: FakeState<number>;
  /** Plays the user in the system picker. By default the user cancels. */
  fileChooser: FakeState<() => Promise<ExternalFile | null>>;
  /** Ends the process of every viewer page. */
  rendererCrashes: Emitter<void>;
  /** Sends `file` to Nimbo, as a mail or messaging app would. */
  shareFile: (file: ExternalFile) => void;
}

export interface ViewerFakes {
  documents: FakeDocuments;
}

export function createViewerFakes({ device, fileSystem, windows }: BaseFakes): ViewerFakes {
  const filesByUri = new Map<string, ExternalFile>();
  const webViewVersion = createState(MIN_WEB_VIEW_VERSION);
  const fileChooser = createState((): Promise<ExternalFile | null> => Promise.resolve(null));
  let importCount = 0;

  function grantFile(file: ExternalFile): SharedDocument {
    const uri = `content://com.example.mail/attachments/${filesByUri.size}`;
    filesByUri.set(uri, file);
    return { uri, mimeType: file.mimeType ?? 'application/octet-stream' };
  }

  function getFile(uri: string): ExternalFile {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`no permission to read ${uri}`);
    return file;
  }

  function forwardDocument(callName: string, { uri }: SharedDocument): void {
    windows.openExternalScreen({ title: getFile(uri).name });
    device.logCall(callName, uri);
  }

  return {
    documents: {
      webViewVersion,
      fileChooser,
      rendererCrashes: createEmitter(),
      getWebViewVersion: webViewVersion.get,
      shareFile: file => void windows.openWindow({ name: 'SharedDocument', params: grantFile(file) }),
      pickDocument: () =>
        fileChooser
          .get()()
          .then(file => file && grantFile(file)),
      shareDocument: convertToAsync(document => forwardDocument('documents.shareDocument', document)),
      openDocumentInOtherApp: convertToAsync(document => forwardDocument('documents.openDocumentInOtherApp', document)),
      importDocument: convertToAsync((uri, maxByteCount) => {
        const file = getFile(uri);
        if ((file.size ?? 0) > maxByteCount)
          throw Object.assign(new Error(`size ${file.size} exceeds ${maxByteCount} bytes`), { code: 'tooLarge' });
        const path = `${fileSystem.getDirectories().appCache}/incoming/${++importCount}/${file.name}`;
        fileSystem.addFiles([{ ...file, path }]);
        return path;
      }),
    },
  };
}
