/**
 * Encodes blocks of rows as UTF-8 JSON. It writes them over the part of the source file that is already parsed, so that
 * a file and its rows together take little more memory than the file.
 */
export class BlockEncoder {
  /** The number of bytes at the start of `source` that may be overwritten. */
  releasedByteCount = 0;
  private usedByteCount = 0;
  private readonly source: Uint8Array<ArrayBuffer>;
  private readonly encoder = new TextEncoder();

  constructor(source: Uint8Array<ArrayBuffer>) {
    this.source = source;
  }

  encodeRows(rows: string[][]): Uint8Array<ArrayBuffer> {
    const json = JSON.stringify(rows);
    const target = this.source.subarray(this.usedByteCount, this.releasedByteCount);
    const { read, written } = this.encoder.encodeInto(json, target);
    if (read < json.length) return this.encoder.encode(json);
    this.usedByteCount += written;
    return target.subarray(0, written);
  }
}
