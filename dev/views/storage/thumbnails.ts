import { getFileCategory } from '../../../src/domain/files/categories';
import { fitSize } from '../../../src/domain/scanner/geometry';
import type { MediaLibraryService } from '../../../src/services/storage/mediaLibrary';
import type { FakeFileSystem } from '../../fakes/files';

async function decodeFirstFrame(blob: Blob): Promise<ImageBitmap> {
  const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(blob), currentTime: 0.01 });
  try {
    await new Promise((resolve, reject) => Object.assign(video, { onseeked: resolve, onerror: reject }));
    return await createImageBitmap(video);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

export function createThumbnailDecoder(fileSystem: FakeFileSystem): MediaLibraryService['loadThumbnail'] {
  const urisByKey = new Map<string, Promise<string | null>>();

  async function renderThumbnail(path: string, sizePx: number): Promise<string> {
    const blob = new Blob([(await fileSystem.readBytes(path)).slice()]);
    const bitmap = await (getFileCategory(path) === 'video' ? decodeFirstFrame(blob) : createImageBitmap(blob));
    const { width, height } = fitSize(bitmap, sizePx);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d', { willReadFrequently: true })!.drawImage(bitmap, 0, 0, width, height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  }

  return async (path, sizePx) => {
    const key = JSON.stringify([await fileSystem.stat(path), sizePx]);
    const uri = urisByKey.get(key) ?? renderThumbnail(path, sizePx).catch(() => null);
    urisByKey.set(key, uri);
    return uri;
  };
}
