import { loadImage } from '../images';
import { memoizeByKey } from '../utilities';
import type { Archive } from './archive';

/** Resolves to the object URL of a picture, or to `null` if it is missing or cannot be decoded. */
export type ImageResolver = (path: string) => Promise<string | null>;

export function createImageResolver(archive: Archive): ImageResolver {
  return memoizeByKey((path: string) =>
    archive
      .readBytes(path)
      .then(loadImage)
      .then(
        image => image.src,
        () => null,
      ),
  );
}
