import { createUniqueName } from '../../../src/domain/files/entryNames';
import { getFileName } from '../../../src/domain/files/paths';
import type { MediaLibraryService } from '../../../src/services/storage/mediaLibrary';
import type { BaseFakes } from '../base';
import { convertToAsync, createState, type FakeState } from '../device';
import { createFileError, STORAGE_ROOT } from '../files/fileTree';

export const CAMERA_FAULTS = ['none', 'unavailable', 'captureFails'] as const;
type CameraFault = (typeof CAMERA_FAULTS)[number];

export interface FakeMediaLibrary extends MediaLibraryService {
  /** The browser sets a decoder. Node has none, so no file has a thumbnail there. */
  thumbnailDecoder: FakeState<MediaLibraryService['loadThumbnail']>;
}

export interface StorageFakes {
  mediaLibrary: FakeMediaLibrary;
  cameraFault: FakeState<CameraFault>;
}

export function createStorageFakes({ device, fileSystem, windows }: BaseFakes): StorageFakes {
  const thumbnailDecoder = createState<MediaLibraryService['loadThumbnail']>(() => Promise.resolve(null));
  return {
    cameraFault: createState<CameraFault>('none'),
    mediaLibrary: {
      thumbnailDecoder,
      loadThumbnail: (path, sizePx) => thumbnailDecoder.get()(path, sizePx),
      async publishFile(sourcePath, relativeDirectory) {
        const content = await fileSystem.readBytes(sourcePath);
        if (fileSystem.isDiskFull.get()) throw createFileError('diskFull', sourcePath);
        const source = { name: getFileName(sourcePath), isDirectory: false };
        const takenNames = new Set<string>();
        let path: string;
        do {
          path = `${STORAGE_ROOT}/${relativeDirectory}/${createUniqueName(source, takenNames)}`;
          takenNames.add(getFileName(path).toLowerCase());
        } while (await fileSystem.exists(path));
        fileSystem.addFiles([{ path, content, isOwnedByApp: true }]);
        device.logCall('mediaLibrary.publishFile', path);
        return path;
      },
      openInOtherApp: convertToAsync(path => {
        device.logCall('mediaLibrary.openInOtherApp', path);
        windows.openExternalScreen({ title: getFileName(path) });
      }),
      async writePdf(path, pages) {
        const pdf = await (await import('pdf-lib')).PDFDocument.create();
        for (const { imagePath, width, height } of pages) {
          const image = await pdf.embedJpg(await fileSystem.readFile(imagePath, 'base64'));
          pdf.addPage([width, height]).drawImage(image, { width, height });
        }
        await fileSystem.writeFile(path, await pdf.saveAsBase64(), 'base64');
      },
    },
  };
}
