import { analyse } from 'chardet';
import { DocumentError } from '../errors';

const SAMPLE_LENGTH = 8192;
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

/** Returns the text of a file with LF line endings. Throws for binary data and for a blank file. */
export function decodeText(bytes: Uint8Array): string {
  const match = analyse(selectSample(bytes)).find(
    ({ name, confidence }) => confidence >= MIN_CONFIDENCE && !IGNORED_ENCODING_PATTERN.test(name),
  );
  const text = new TextDecoder(match?.name ?? 'windows-1252').decode(bytes);
  const head = text.slice(0, SAMPLE_LENGTH);
  if ((head.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0) > head.length * MAX_CONTROL_CHARACTER_RATIO)
    throw new DocumentError('unsupported', 'file is not text');
  if (!/\S/.test(text)) throw new DocumentError('empty', 'file has only whitespace');
  return text.replace(/\r\n?/g, '\n');
}
