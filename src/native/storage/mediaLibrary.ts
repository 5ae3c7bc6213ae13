import type { MediaLibraryService } from '../../services/storage/mediaLibrary';
import { throwFileError } from '../files/fileErrors';
import { NativeMediaLibrary } from '../specs/NativeMediaLibrary';

export const mediaLibrary: MediaLibraryService = {
  publishFile: (sourcePath, relativeDirectory) =>
    NativeMediaLibrary.publishFile(sourcePath, relativeDirectory).catch(throwFileError),
  loadThumbnail: (path, sizePx) => NativeMediaLibrary.loadThumbnail(path, sizePx),
  openInOtherApp: path => NativeMediaLibrary.openInOtherApp(path),
  writePdf: (path, pages) => NativeMediaLibrary.writePdf(path, pages).catch(throwFileError),
};
