import { analyse } from 'chardet';
import { DocumentError } from '../errors';

const SAMPLE_LENGTH = 8192;
/** Small enough for what is parsed from a chunk to be collected in the young generation. */
export const CHUNK_BYTES = 64_000;
const MIN_CONFIDENCE = 50;
/** chardet confuses the Latin code pages in short files, and `TextDecoder` has no UTF-32. */
const IGNORED_ENCODING_PATTERN = /^(?:ISO-8859-[129]|windows-125[02478]|UTF-32.*)$/;
// eslint-disable-next-line no-control-regex -- These characters identify binary data.
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0e-\x19]/g;
const MAX_CONTROL_CHARACTER_RATIO = 0.02;

/** Returns the first block with a non-ASCII byte, since chardet takes seconds on a whole large file. */
function selectSample(bytes: Uint8Array): Uint8Array {
  let index = 0;
  while (index < bytes.length && bytes[index]! < 0x80) index++;
  const start = index === bytes.length ? 0 : index - (index % SAMPLE_LENGTH);
  return bytes.subarray(start, start + 2 * SAMPLE_LENGTH);
}

function assertNotBinary(sample: string): void {
  if ((sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0) > sample.length * MAX_CONTROL_CHARACTER_RATIO)
    throw new DocumentError('unsupported', 'file is not text');
}

/** Yields the text of a file in chunks, with LF line endings. Throws for binary data and for a blank file. */
export function* decodeTextChunks(bytes: Uint8Array, chunkByteCount = CHUNK_BYTES): Generator<string> {
  const match = analyse(selectSample(bytes)).find(
    ({ name, confidence }) => confidence >= MIN_CONFIDENCE && !IGNORED_ENCODING_PATTERN.test(name),
  );
  const decoder = new TextDecoder(match?.name ?? 'windows-1252');
  let isBlank = true;
  let followsCarriageReturn = false;
  for (let start = 0; start < bytes.length; start += chunkByteCount) {
    const end = start + chunkByteCount;
    const text = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    if (start === 0) assertNotBinary(text.slice(0, SAMPLE_LENGTH));
    isBlank &&= !/\S/.test(text);
    yield (followsCarriageReturn ? text.replace(/^\n/, '') : text).replace(/\r\n?/g, '\n');
    followsCarriageReturn = text.endsWith('\r');
  }
  if (isBlank) throw new DocumentError('empty', 'file has only whitespace');
}

export function decodeText(bytes: Uint8Array): string {
  return [...decodeTextChunks(bytes)].join('');
}
