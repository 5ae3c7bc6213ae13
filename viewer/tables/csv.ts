import Papa from 'papaparse';
import { CHUNK_BYTES, decodeTextChunks } from '../text/decodeText';
import type { TableOutput } from './types';

/** In order of precedence: a file that splits evenly at both semicolons and commas has decimal commas. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64_000;
const SAMPLE_ROW_COUNT = 200;
const QUOTED_FIELD_PATTERN = /(?<=^|[\n\t;,|])"(?:[^"]|"")*"(?=$|[\n\t;,|])/g;
/** Excel's first line that names the delimiter. */
const DELIMITER_HINT_PATTERN = /^"?sep=(.)"?\n/i;

/** Returns the most frequent of the `lengths` that exceed 1, with its frequency. */
export function findCommonLength(lengths: number[]): { length: number; frequency: number } {
  const frequencies = new Map<number, number>();
  let common = { length: 1, frequency: 0 };
  for (const length of lengths.filter(candidate => candidate > 1)) {
    const frequency = (frequencies.get(length) ?? 0) + 1;
    frequencies.set(length, frequency);
    if (frequency > common.frequency) common = { length, frequency };
  }
  return common;
}

/** Papa Parse's own guess prefers the most fields, which is wrong for decimal commas and for title rows. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const lines = sample.replace(QUOTED_FIELD_PATTERN, '').split('\n', SAMPLE_ROW_COUNT);
  const lengths = lines.map(line => line.split(delimiter).length).filter(length => length > 1);
  return lengths.length + findCommonLength(lengths).frequency;
}

function detectDelimiter(sample: string): string {
  const scores = DELIMITERS.map(candidate => scoreDelimiter(sample, candidate));
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

function parseRows(text: string, delimiter?: string): { rows: string[][]; lastRowOffset: number } {
  const rows: string[][] = [];
  let [lastRowOffset, endOffset] = [0, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, meta }) {
      rows.push(data);
      lastRowOffset = endOffset;
      endOffset = meta.cursor;
    },
  });
  return { rows, lastRowOffset };
}

/** Yields rows in batches as `chunks` complete them. The first chunk decides the delimiter. Values stay as typed. */
function* parseCsv(chunks: Iterable<string>): Generator<string[][]> {
  let delimiter: string | undefined;
  let text = '';
  let carriedLength = 0;
  for (const chunk of chunks) {
    text += chunk;
    if (delimiter === undefined) {
      const [hint = '', hintedDelimiter] = DELIMITER_HINT_PATTERN.exec(text) ?? [];
      delimiter = hintedDelimiter ?? detectDelimiter(text.slice(0, SAMPLE_LENGTH));
      text = text.slice(hint.length);
    }
    // Waiting for the text to double keeps the time linear when one row spans many chunks.
    if (text.length < 2 * carriedLength) continue;
    // Papa Parse drops a leading BOM, which would shift its offsets.
    text = text.replace(/^\ufeff+/, '');
    const { rows, lastRowOffset } = parseRows(text, delimiter);
    text = text.slice(lastRowOffset);
    carriedLength = text.length;
    yield rows.slice(0, -1);
  }
  yield parseRows(text, delimiter).rows;
}

export function readCsv(bytes: Uint8Array, output: TableOutput, chunkByteCount = CHUNK_BYTES): void {
  const addRow = output.addSheet('');

  function* consumeChunks(): Generator<string> {
    let byteCount = 0;
    for (const text of decodeTextChunks(bytes, chunkByteCount)) {
      output.releaseBytes((byteCount += chunkByteCount));
      output.reportProgress(byteCount / bytes.length);
      yield text;
    }
  }

  for (const rows of parseCsv(consumeChunks())) rows.forEach(row => addRow(row));
}
