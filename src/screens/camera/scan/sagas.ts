import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { throwIfAborted } from '../../../domain/files/transfer';
import { createId } from '../../../domain/ids';
import { fitSize } from '../../../domain/scanner/geometry';
import type { Services } from '../../../services';
import type { FileSystemService } from '../../../services/files/fileSystem';
import type { PdfPage } from '../../../services/storage/mediaLibrary';
import { pageAdded, pagesRemoved, selectScanPages, type ScanPage } from '../../../store/camera/slice';
import { callWithSignal, getServices } from '../../../store/effects';
import { describeFileError } from '../../../store/fileManager/sagas';
import { navigationRequested } from '../../../store/navigation/routes';
import { getTranslator } from '../../../store/settings/localization';
import { toastShown } from '../../../store/toasts/slice';
import { analyzePhoto, getPageSize, renderPage } from './imaging';

const SCAN_DIRECTORY = 'Documents/Scans';
/** The longer side of A4, in points and at 160 dpi. */
const PAGE_LENGTH_PT = 842;
const PAGE_LENGTH_PX = 1870;

function getPagePaths(fileSystem: FileSystemService, id: string): Record<'directory' | 'photo' | 'preview', string> {
  const directory = `${fileSystem.getDirectories().appFiles}/scan/${id}`;
  return { directory, photo: `${directory}/photo.jpg`, preview: `${directory}/preview.jpg` };
}

export function readPreview(fileSystem: FileSystemService, pageId: string): Promise<string> {
  return fileSystem.readFile(getPagePaths(fileSystem, pageId).preview, 'base64');
}

export function* removePages(ids: string[]): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  // The removal starts first, because the action can unmount the component that runs this saga.
  const removal = Promise.allSettled(ids.map(id => fileSystem.removePath(getPagePaths(fileSystem, id).directory)));
  yield* put(pagesRemoved(ids));
  yield* call(() => removal);
}

/** Adds the photo at `cachePath` to the scan, with the corners of the page that it shows. */
export function* addPage(cachePath: string, zoom: number): SagaGenerator<void> {
  const { fileSystem } = yield* getServices();
  const id = createId();
  const paths = getPagePaths(fileSystem, id);
  try {
    yield* call(fileSystem.makeDirectory, paths.directory);
    yield* call(fileSystem.movePath, cachePath, paths.photo);
    const { previewBase64, ...geometry } = analyzePhoto(yield* call(() => fileSystem.readFile(paths.photo, 'base64')));
    yield* call(() => fileSystem.writeFile(paths.preview, previewBase64, 'base64'));
    yield* put(pageAdded({ id, zoom, ...geometry, quarterTurnCount: 0, filter: 'contrast' }));
  } catch (error) {
    yield* removePages([id]);
    throw error;
  }
}

async function publishPdf(
  { fileSystem, mediaLibrary }: Services,
  pages: ScanPage[],
  fileName: string,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<string> {
  const directoryPath = `${fileSystem.getDirectories().appCache}/scan-${createId()}`;
  const pdfPath = `${directoryPath}/${fileName}`;
  const pdfPages: PdfPage[] = [];
  await fileSystem.makeDirectory(directoryPath);
  try {
    for (const page of pages) {
      const imagePath = `${directoryPath}/${page.id}.jpg`;
      const photoBase64 = await fileSystem.readFile(getPagePaths(fileSystem, page.id).photo, 'base64');
      await fileSystem.writeFile(imagePath, renderPage(photoBase64, page, PAGE_LENGTH_PX), 'base64');
      pdfPages.push({ imagePath, ...fitSize(getPageSize(page), PAGE_LENGTH_PT) });
      throwIfAborted(signal);
      onProgress(pdfPages.length / (pages.length + 1));
    }
    await mediaLibrary.writePdf(pdfPath, pdfPages);
    throwIfAborted(signal);
    return await mediaLibrary.publishFile(pdfPath, SCAN_DIRECTORY);
  } finally {
    await Promise.allSettled([fileSystem.removePath(directoryPath)]);
  }
}

/** Saves the scan as a PDF and opens it. The pages stay if it fails or is cancelled. */
export function* saveScan(fileName: string, onProgress: (progress: number) => void): SagaGenerator<void> {
  const services = yield* getServices();
  const t = yield* getTranslator('camera');
  const pages = yield* select(selectScanPages);
  try {
    const path = yield* callWithSignal(signal => publishPdf(services, pages, fileName, signal, onProgress));
    yield* put(navigationRequested({ name: 'Viewer', params: { path } }));
    yield* put(toastShown({ text: t('saved') }));
    yield* removePages(pages.map(page => page.id));
  } catch (error) {
    yield* put(toastShown({ text: t('saveFailed', { reason: yield* describeFileError(error) }) }));
  }
}
