import type { OpenRequest } from '../../contracts/viewer';
import { MAX_DOCUMENT_BYTES } from '../../contracts/viewerLimits';
import { DocumentError } from '../errors';
import type { DocumentSource } from '../types';
import type { Archive } from './archive';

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

export async function loadSource(request: OpenRequest): Promise<DocumentSource> {
  const { documentUrl: url, fileName, mimeType, locale, entryPaths = [] } = request;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`document request returned status ${response.status}`);
  assertSizeAllowed(Number(response.headers.get('Content-Length')));
  let source = createSource({ bytes: new Uint8Array(await response.arrayBuffer()), fileName, mimeType, locale, url });
  for (const entryPath of entryPaths) {
    const archive = await source.getArchive();
    assertSizeAllowed(archive.getSize(entryPath));
    source = createSource({ bytes: await archive.readBytes(entryPath), fileName: entryPath, locale });
  }
  return source;
}
