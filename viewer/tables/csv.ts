import Papa from 'papaparse';

/** In order of precedence: a file that splits evenly at both semicolons and commas has decimal commas. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64_000;
const SAMPLE_ROW_COUNT = 200;
const CHUNK_LENGTH = 500_000;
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

/** Passes the rows of `text` to `handleRows` in chunks. Every value stays as it was typed. */
export function parseCsv(text: string, handleRows: (rows: string[][], progress: number) => void): void {
  const [hint = '', hintedDelimiter] = DELIMITER_HINT_PATTERN.exec(text) ?? [];
  const scores = DELIMITERS.map(candidate => scoreDelimiter(text.slice(0, SAMPLE_LENGTH), candidate));
  const delimiter = hintedDelimiter ?? DELIMITERS[scores.indexOf(Math.max(...scores))];
  Papa.parse<string[]>(text.slice(hint.length), {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    chunk: ({ data, meta }: Papa.ParseResult<string[]>) => handleRows(data, meta.cursor / text.length),
  } as Papa.ParseConfig<string[]>);
}
