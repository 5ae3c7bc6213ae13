import JSZip from 'jszip';
import type { ArchiveEntry } from '../../contracts/viewer';
import { MAX_EXPANDED_BYTES } from '../../contracts/viewerLimits';
import { DocumentError } from '../errors';

type ChunkHandler = (chunk: Uint8Array, byteOffset: number) => void;

export interface Archive {
  entries: ArchiveEntry[];
  hasEntry: (path: string) => boolean;
  /** The declared uncompressed size, or 0 for a missing entry. */
  getSize: (path: string) => number;
  /** Passes an entry to `onChunk` as it is inflated. Rejects as `corrupt` if `onChunk` throws. */
  streamBytes: (path: string, onChunk: ChunkHandler) => Promise<void>;
  /** Inflates at most `maxByteCount` bytes of an entry. */
  readBytes: (path: string, maxByteCount?: number) => Promise<Uint8Array<ArrayBuffer>>;
  readText: (path: string, maxByteCount?: number) => Promise<string>;
}

/** Members that the typings of JSZip omit. An empty entry has no `uncompressedSize`. */
interface ZipEntry extends JSZip.JSZipObject {
  _data: { uncompressedSize?: number };
  internalStream: (type: 'uint8array') => JSZip.JSZipStreamHelper<Uint8Array>;
}

/** Characters 0x80 to 0xAF of the DOS code page in which Windows writes entry names. */
const DOS_CHARACTERS = 'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»';

function decodeFileName(nameBytes: Uint8Array): string {
  const name = new TextDecoder().decode(nameBytes);
  if (!name.includes('\ufffd')) return name;
  return Array.from(nameBytes, byte => DOS_CHARACTERS[byte - 0x80] ?? String.fromCharCode(byte)).join('');
}

/** JSZip reads sizes as signed 32-bit integers. */
function getDeclaredSize(entry?: ZipEntry): number {
  return (entry?._data.uncompressedSize ?? 0) >>> 0;
}

/** Stops at `maxByteCount`, and at the declared size, so that a false header cannot exhaust memory. */
function inflateEntry(entry: ZipEntry, onChunk: ChunkHandler, maxByteCount = Infinity): Promise<void> {
  const declaredSize = getDeclaredSize(entry);
  let byteCount = 0;
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    stream.on('data', chunk => {
      try {
        if (byteCount + chunk.length > declaredSize)
          throw new Error(`entry exceeds its declared size of ${declaredSize} bytes`);
        if (byteCount < maxByteCount) onChunk(chunk.subarray(0, maxByteCount - byteCount), byteCount);
        byteCount += chunk.length;
        if (byteCount <= maxByteCount) return;
        resolve();
      } catch (error) {
        reject(new DocumentError('corrupt', (error as Error).message));
      }
      stream.pause();
    });
    stream.on('error', reject).on('end', resolve);
    stream.resume();
  });
}

/** Reads the directory of a ZIP file and inflates nothing. */
export async function openArchive(bytes: Uint8Array): Promise<Archive> {
  const zip = await JSZip.loadAsync(bytes, { decodeFileName: name => decodeFileName(name as Uint8Array) }).catch(
    (error: Error) => {
      throw new DocumentError(error.message.startsWith('Encrypted') ? 'encrypted' : 'corrupt', error.message);
    },
  );
  const files = Object.values(zip.files).filter(entry => !entry.dir) as ZipEntry[];
  const entriesByPath = new Map(files.map(entry => [entry.name.replaceAll('\\', '/'), entry]));
  const entries = Array.from(entriesByPath, ([path, entry]) => ({ path, size: getDeclaredSize(entry) }));
  const expandedSize = entries.reduce((total, { size }) => total + size, 0);
  if (expandedSize > MAX_EXPANDED_BYTES)
    throw new DocumentError('expandsTooLarge', `expanded size ${expandedSize} exceeds ${MAX_EXPANDED_BYTES} bytes`);

  function getEntry(path: string): ZipEntry {
    const entry = entriesByPath.get(path);
    if (!entry) throw new Error(`archive has no entry ${path}`);
    return entry;
  }

  const readBytes: Archive['readBytes'] = async (path, maxByteCount = Infinity) => {
    const entry = getEntry(path);
    const content = new Uint8Array(Math.min(getDeclaredSize(entry), maxByteCount));
    await inflateEntry(entry, (chunk, byteOffset) => content.set(chunk, byteOffset), maxByteCount);
    return content;
  };
  return {
    entries: entries.filter(({ path }) => !path.startsWith('__MACOSX/')),
    hasEntry: path => entriesByPath.has(path),
    getSize: path => getDeclaredSize(entriesByPath.get(path)),
    streamBytes: async (path, onChunk) => inflateEntry(getEntry(path), onChunk),
    readBytes,
    readText: async (path, maxByteCount) => new TextDecoder().decode(await readBytes(path, maxByteCount)),
  };
}
