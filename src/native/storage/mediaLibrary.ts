import type { MediaLibraryService } from '../../services/storage/mediaLibrary';
import { NativeMediaLibrary } from '../specs/NativeMediaLibrary';

export const mediaLibrary: MediaLibraryService = {
  publishFile: (sourcePath, relativeDirectory) => NativeMediaLibrary.publishFile(sourcePath, relativeDirectory),
  loadThumbnail: (path, sizePx) => NativeMediaLibrary.loadThumbnail(path, sizePx),
  openInOtherApp: path => NativeMediaLibrary.openInOtherApp(path),
  writePdf: (path, pages) => NativeMediaLibrary.writePdf(path, pages),
};
