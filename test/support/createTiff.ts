/** Returns an uncompressed TIFF file. Each page is one `gray` level, and `fields` adds or replaces values by tag. */
export function createTiff(pages, isLittleEndian = true) {
  const bytes = [];
  function writeInteger(value, byteCount) {
    const digits = Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
    bytes.push(...(isLittleEndian ? digits : digits.reverse()));
  }
  bytes.push(...Buffer.from(isLittleEndian ? 'II*\0' : 'MM\0*'));
  for (const { width = 8, height = 12, gray = 0, fields = {} } of pages) {
    const pixels = Array(width * height).fill(gray);
    writeInteger(bytes.length + 4 + pixels.length, 4);
    const entries = Object.entries({
      256: width,
      257: height,
      258: 8,
      262: 1,
      273: bytes.length,
      279: pixels.length,
      ...fields,
    });
    bytes.push(...pixels);
    writeInteger(entries.length, 2);
    for (const [tag, value] of entries) {
      writeInteger(tag, 2);
      writeInteger(3, 2);
      writeInteger(1, 4);
      writeInteger(value, 2);
      writeInteger(0, 2);
    }
  }
  writeInteger(0, 4);
  return Uint8Array.from(bytes);
}
