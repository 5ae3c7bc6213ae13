import JSZip from 'jszip';
import { parseXml } from '../dom';
import type { DocumentSource } from '../types';

const DOCUMENT_PATH = 'word/document.xml';
/** Below this size, parsing twice costs more than a preview saves. */
const MIN_DOCUMENT_XML_BYTES = 400_000;
/** Above this size, copying the pictures delays the preview too much. */
const MAX_FILE_BYTES = 20_000_000;
const PREVIEW_BLOCK_COUNT = 40;

/** Returns a copy of a long document with only its first paragraphs and tables, or `null` for any other document. */
export async function createPreviewDocument({
  bytes,
  getArchive,
}: DocumentSource): Promise<Uint8Array<ArrayBuffer> | null> {
  // An encrypted document is not a ZIP file.
  const archive = await getArchive().catch(() => null);
  if (!archive || archive.getSize(DOCUMENT_PATH) < MIN_DOCUMENT_XML_BYTES || bytes.length > MAX_FILE_BYTES) return null;
  const xml = parseXml(await archive.readText(DOCUMENT_PATH));
  const body = xml.querySelector('body');
  if (!body || body.childElementCount < 4 * PREVIEW_BLOCK_COUNT) return null;

  const range = xml.createRange();
  range.selectNodeContents(body);
  range.setStartBefore(body.children[PREVIEW_BLOCK_COUNT]!);
  // The page size, margins and headers of a section are stored at its end.
  body.append(range.extractContents().querySelector('sectPr') ?? '');
  const zip = (await JSZip.loadAsync(bytes)).file(DOCUMENT_PATH, new XMLSerializer().serializeToString(xml));
  // JSZip copies deflated entries without compressing them again.
  return new Uint8Array(await zip.generateAsync({ type: 'arraybuffer', compression: 'DEFLATE' }));
}
