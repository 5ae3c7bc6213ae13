import { isTiff } from '../formats/tiffPages';
import { loadImage } from '../images';
import type { DocumentModel, DocumentSource } from '../types';
import { createPagedModel } from '../views/pagedView';

function createImageModel(image: HTMLImageElement, fileName: string): DocumentModel {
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

async function decodeImage(source: DocumentSource): Promise<DocumentModel> {
  if (isTiff(source.bytes)) return (await import('./tiff')).renderTiff(source);
  return createImageModel(await loadImage(source.bytes), source.fileName);
}

export async function renderImage(source: DocumentSource): Promise<DocumentModel> {
  try {
    return await decodeImage(source);
  } catch (error) {
    // Android decodes formats that its WebView does not, such as HEIC and DNG, and serves them as JPEG.
    const response = source.url ? await fetch(`${source.url}?format=jpeg`).catch(() => null) : null;
    if (response?.headers.get('Content-Type') !== 'image/jpeg') throw error;
    return createImageModel(await loadImage(new Uint8Array(await response.arrayBuffer())), source.fileName);
  }
}
