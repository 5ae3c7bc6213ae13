import { pick } from '@react-native-documents/picker';
import { render, screen } from '@testing-library/react-native';
import { createViewerServices } from '.';
import { NativeDocuments } from '../specs/NativeDocuments';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
}));
jest.mock('../specs/NativeDocuments', () => ({
  NativeDocuments: {
    grantDocument: path => `token-${path.slice(1)}`,
    revokeDocument: jest.fn(),
    shareDocument: jest.fn(),
  },
}));

const { documents, DocumentView } = createViewerServices();

test('each path gets a new page, whose token is revoked on unmount', () => {
  const onLoad = jest.fn();
  render(<DocumentView path="/a" onLoad={onLoad} />);
  const firstPage = screen.root;
  firstPage.props.onLoad();
  screen.rerender(<DocumentView path="/b" onLoad={onLoad} />);
  expect(screen.root === firstPage).toBe(false);
  screen.root.props.onLoad();
  screen.unmount();

  expect(onLoad.mock.calls.flat()).toEqual([
    'https://appassets.androidplatform.net/document/token-a',
    'https://appassets.androidplatform.net/document/token-b',
  ]);
  expect(NativeDocuments.revokeDocument.mock.calls.flat()).toEqual(['token-a', 'token-b']);
});

test('a cancelled picker resolves to null, and any other failure rejects', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' }).mockRejectedValueOnce({ code: 'IN_PROGRESS' });
  await expect(documents.pickDocument()).resolves.toBeNull();
  await expect(documents.pickDocument()).rejects.toEqual({ code: 'IN_PROGRESS' });
});

test('a document whose sender gave no MIME type is shared as any type', async () => {
  await documents.shareDocument({ uri: 'content://mail/1', mimeType: '' });
  expect(NativeDocuments.shareDocument).toHaveBeenCalledWith('content://mail/1', '*/*');
});
