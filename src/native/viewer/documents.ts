import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { DocumentService } from '../../services/viewer';
import { NativeDocuments } from '../specs/NativeDocuments';

const ANY_MIME_TYPE = '*/*';

export const documents: DocumentService = {
  getWebViewVersion: () => NativeDocuments.getWebViewVersion(),
  importDocument: (uri, maxByteCount) => NativeDocuments.importDocument(uri, maxByteCount),
  shareDocument: ({ uri, mimeType }) => NativeDocuments.shareDocument(uri, mimeType || ANY_MIME_TYPE),
  openDocumentInOtherApp: ({ uri, mimeType }) => NativeDocuments.openDocumentInOtherApp(uri, mimeType || ANY_MIME_TYPE),
  async pickDocument() {
    try {
      const [{ uri, type }] = await pick({ mode: 'open' });
      return { uri, mimeType: type ?? undefined };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
