import { call, put, type SagaGenerator } from 'typed-redux-saga';
import type { DocumentFailure } from '../../../contracts/viewer';
import { MAX_DOCUMENT_BYTES, MIN_WEB_VIEW_VERSION } from '../../../contracts/viewerLimits';
import { getFileCategory } from '../../domain/files/categories';
import { getFileName } from '../../domain/files/paths';
import { createId } from '../../domain/ids';
import type { SharedDocument } from '../../services/viewer';
import { getServices } from '../effects';
import { navigationRequested } from '../navigation/routes';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import type { DocumentLocator } from './slice';

const INSTALLER_MIME_TYPE = 'application/vnd.android.package-archive';

/** What another app has sent: a file, or text without one. */
export type SharedContent = SharedDocument | { text: string };

export type ViewerFailure =
  DocumentFailure | 'crashed' | 'installer' | 'notFound' | 'outdatedWebView' | 'permissionDenied' | 'unreadable';

export type Outcome<Value> = (Value & { failure?: undefined }) | { failure: ViewerFailure };

export function getDocumentName({ path, name, entryPaths }: DocumentLocator): string {
  return getFileName(entryPaths?.at(-1) ?? name ?? path);
}

function* classifyError(operation: string, error: unknown): SagaGenerator<{ failure: ViewerFailure }> {
  const code = (error as { code?: string } | null)?.code;
  if (code === 'notFound' || code === 'permissionDenied' || code === 'tooLarge') return { failure: code };
  (yield* getServices()).logger.logError(operation, error);
  return { failure: 'unreadable' };
}

/** Returns the size of the file at `path`, or the reason why the viewer must not load it. */
export function* inspectDocument(path: string): SagaGenerator<Outcome<{ size: number }>> {
  const { documents, fileSystem } = yield* getServices();
  try {
    const { size, isDirectory } = yield* call(fileSystem.stat, path);
    if (isDirectory) return { failure: 'notFound' };
    if (getFileCategory(path) === 'installer') return { failure: 'installer' };
    if (size === 0) return { failure: 'empty' };
    if (size > MAX_DOCUMENT_BYTES) return { failure: 'tooLarge' };
    return documents.getWebViewVersion() < MIN_WEB_VIEW_VERSION ? { failure: 'outdatedWebView' } : { size };
  } catch (error) {
    return yield* classifyError('inspect a document', error);
  }
}

function* saveSharedText(text: string): SagaGenerator<string> {
  const { fileSystem } = yield* getServices();
  const t = yield* getTranslator('viewer');
  const directoryPath = `${fileSystem.getDirectories().appCache}/incoming/${createId()}`;
  const path = `${directoryPath}/${t('sharedText')}.txt`;
  yield* call(fileSystem.makeDirectory, directoryPath);
  yield* call(() => fileSystem.writeFile(path, text, 'utf8'));
  return path;
}

/** Copies `content` into the cache. */
export function* importSharedContent(content: SharedContent): SagaGenerator<Outcome<DocumentLocator>> {
  const { documents } = yield* getServices();
  try {
    if ('text' in content) return { path: yield* saveSharedText(content.text) };
    if (content.mimeType === INSTALLER_MIME_TYPE) return { failure: 'installer' };
    return { path: yield* call(documents.importDocument, content.uri, MAX_DOCUMENT_BYTES), mimeType: content.mimeType };
  } catch (error) {
    return yield* classifyError('import a document', error);
  }
}

/** Runs `startActivity`, which opens another app, and shows a message if there is none to open. */
export function* openOtherApp<Result>(startActivity: () => Promise<Result>): SagaGenerator<Result | null> {
  try {
    return yield* call(startActivity);
  } catch (error) {
    (yield* getServices()).logger.logError('open another app from the viewer', error);
    yield* put(toastShown({ text: (yield* getTranslator('viewer'))('noApp') }));
    return null;
  }
}

/** Shows the system's document picker and opens the chosen file. It needs no permission. */
export function* pickAndOpenDocument(): SagaGenerator<void> {
  const params = yield* openOtherApp((yield* getServices()).documents.pickDocument);
  if (params) yield* put(navigationRequested({ name: 'SharedDocument', params }));
}
