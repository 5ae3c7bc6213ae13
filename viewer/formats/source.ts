import type { OpenRequest } from '../../contracts/viewer';
import { MAX_DOCUMENT_BYTES } from '../../contracts/viewerLimits';
import { DocumentError } from '../errors';
import type { DocumentSource } from '../types';
import type { Archive } from './archive';

const FLAT_ODF_PATTERN = /^(?:\s|<\?[^>]*>|<!--(?:[^-]|-[^-])*-->)*<office:document\s/;
const FLAT_ODF_HEADER_BYTES = 8192;

function assertSizeAllowed(byteCount: number): void {
  if (byteCount > MAX_DOCUMENT_BYTES)
    throw new DocumentError('tooLarge', `size ${byteCount} exceeds ${MAX_DOCUMENT_BYTES} bytes`);
}

export function createSource(fields: Omit<DocumentSource, 'getArchive'>): DocumentSource {
  if (fields.bytes.length === 0) throw new DocumentError('empty', 'file has 0 bytes');
  assertSizeAllowed(fields.bytes.length);
  let archive: Promise<Archive> | undefined;
  return {
    ...fields,
    getArchive: () => (archive ??= import('./archive').then(({ openArchive }) => openArchive(fields.bytes))),
  };
}

/** Fills one buffer of `size` bytes. `Response.arrayBuffer` joins chunks at the end, which takes twice the memory. */
async function readStream(stream: ReadableStream<Uint8Array>, size: number): Promise<ArrayBuffer> {
  const reader = stream.getReader({ mode: 'byob' });
  let buffer = new ArrayBuffer(size);
  for (let byteCount = 0; byteCount < size;) {
    const { value, done } = await reader.read(new Uint8Array(buffer, byteCount));
    if (done) throw new Error(`document ended after ${byteCount} of ${size} bytes`);
    buffer = value.buffer;
    byteCount += value.length;
  }
  return buffer;
}

export async function loadSource(request: OpenRequest): Promise<DocumentSource> {
  const { documentUrl: url, fileName, mimeType, locale, entryPaths = [] } = request;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`document request returned status ${response.status}`);
  const size = Number(response.headers.get('Content-Length'));
  assertSizeAllowed(size);
  const buffer = await (size > 0 && response.body ? readStream(response.body, size) : response.arrayBuffer());
  let source = createSource({ bytes: new Uint8Array(buffer), fileName, mimeType, locale, url });
  for (const entryPath of entryPaths) {
    const archive = await source.getArchive();
    assertSizeAllowed(archive.getSize(entryPath));
    source = createSource({ bytes: await archive.readBytes(entryPath), fileName: entryPath, locale });
  }
  if (!FLAT_ODF_PATTERN.test(new TextDecoder().decode(source.bytes.subarray(0, FLAT_ODF_HEADER_BYTES)))) return source;
  const { packageFlatDocument } = await import('../odf/flatDocument');
  return createSource({ ...source, bytes: await packageFlatDocument(source.bytes) });
}
