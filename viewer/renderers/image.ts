import { DocumentError } from '../errors';
import { loadImage } from '../images';
import type { DocumentModel, DocumentSource } from '../types';
import { createPagedModel } from '../views/pagedView';

/** Android decodes formats that its WebView does not, such as HEIC and DNG, and serves them as JPEG. */
async function loadTranscodedImage(url?: string): Promise<HTMLImageElement> {
  const response = url ? await fetch(`${url}?format=jpeg`) : null;
  if (!response?.ok) throw new DocumentError('corrupt', 'image cannot be transcoded');
  return loadImage(new Uint8Array(await response.arrayBuffer()));
}

export async function renderImage({ bytes, fileName, url }: DocumentSource): Promise<DocumentModel> {
  const image = await loadImage(bytes).catch(() => loadTranscodedImage(url));
  image.alt = fileName;
  const size = { width: image.naturalWidth, height: image.naturalHeight };
  return createPagedModel({
    unit: null,
    sectionCount: 1,
    getPageSize: () => size,
    getParagraphs: () => [],
    createLayer: () => image,
  });
}
