import { isTiff } from './formats/tiffPages';

const METAFILE_WIDTH = 1200;

async function encodeBitmap(bitmap: ImageBitmap | null): Promise<Blob> {
  if (!bitmap) throw new Error('image format is not supported');
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  return canvas.convertToBlob();
}

function loadBlob(blob: Blob): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = Object.assign(new Image(), { alt: '', draggable: false, src: URL.createObjectURL(blob) });
    image.onload = () => resolve(image);
    image.onerror = () => {
      URL.revokeObjectURL(image.src);
      reject(new Error('image cannot be decoded'));
    };
  });
}

/** Decodes the browser's own image formats, TIFF, WMF and EMF. An SVG in an image element runs no script. */
export async function loadImage(bytes: Uint8Array<ArrayBuffer>): Promise<HTMLImageElement> {
  const header = new TextDecoder().decode(bytes.subarray(0, 64));
  if (isTiff(bytes)) {
    const { tiff } = await import('@silurus/ooxml/tiff');
    return loadBlob(await encodeBitmap(await tiff.render(bytes)));
  }
  return loadBlob(new Blob([bytes], { type: /^\s*</.test(header) ? 'image/svg+xml' : '' })).catch(async () => {
    const { metafile } = await import('@silurus/ooxml/metafile');
    return loadBlob(await encodeBitmap(await metafile.render(bytes, { targetWidthPx: METAFILE_WIDTH })));
  });
}
