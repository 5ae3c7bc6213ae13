const TAGS = {
  subfileType: 254,
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  samplesPerPixel: 277,
  xResolution: 282,
  yResolution: 283,
  dngVersion: 50_706,
};
/** Photometric interpretation, fill order, orientation, samples per pixel, planar configuration, predictor, tile width. */
const ENCODING_TAGS = [262, 266, 274, 277, 284, 317, 322];
const FIELD_TYPES = { short: 3, rational: 5 };
const FIRST_DIRECTORY_POINTER_OFFSET = 4;
const FIELD_BYTES = 12;
/** Enough for more than 10,000 pages. */
const MAX_DIRECTORY_BYTES = 4_000_000;
/** The subfile types of a thumbnail and of a transparency mask. */
const AUXILIARY_IMAGE_FLAGS = 0b101;

export interface TiffPage {
  directoryOffset: number;
  compression: number;
  /** Equal for pages whose pixels are stored in the same way. */
  encodingKey: string;
  width: number;
  /** In units of a pixel's width, because the pixels of a fax are not square. */
  height: number;
}

export function isTiff(bytes: Uint8Array): boolean {
  return ['II*\0', 'MM\0*'].includes(String.fromCharCode(...bytes.subarray(0, 4)));
}

function createView(bytes: Uint8Array): { view: DataView; isLittleEndian: boolean } {
  return { view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length), isLittleEndian: bytes[0] === 0x49 };
}

/** Lists the full-size images of a TIFF file, or none for a DNG photo. Throws for an offset outside the file. */
export function listTiffPages(bytes: Uint8Array): TiffPage[] {
  const { view, isLittleEndian } = createView(bytes);
  const readShort = (offset: number): number => view.getUint16(offset, isLittleEndian);
  const readLong = (offset: number): number => view.getUint32(offset, isLittleEndian);

  function readValue(fieldOffset: number): number {
    const type = readShort(fieldOffset + 2);
    const value = (type === FIELD_TYPES.short ? readShort : readLong)(fieldOffset + 8);
    return type === FIELD_TYPES.rational ? readLong(value) / (readLong(value + 4) || 1) : value;
  }

  const pages: TiffPage[] = [];
  let directoryByteCount = 0;
  for (let directoryOffset = readLong(FIRST_DIRECTORY_POINTER_OFFSET); directoryOffset !== 0;) {
    const fieldsEnd = directoryOffset + 2 + FIELD_BYTES * readShort(directoryOffset);
    directoryByteCount += fieldsEnd + 4 - directoryOffset;
    if (directoryByteCount > Math.min(bytes.length, MAX_DIRECTORY_BYTES))
      throw new Error(`TIFF directories form a cycle or exceed ${MAX_DIRECTORY_BYTES} bytes`);
    const offsetsByTag = new Map<number, number>();
    for (let offset = directoryOffset + 2; offset < fieldsEnd; offset += FIELD_BYTES)
      offsetsByTag.set(readShort(offset), offset);
    if (offsetsByTag.has(TAGS.dngVersion)) return [];
    const readField = (tag: number): number => (offsetsByTag.has(tag) ? readValue(offsetsByTag.get(tag)!) : 0);
    const [xResolution, yResolution] = [readField(TAGS.xResolution), readField(TAGS.yResolution)];
    if ((readField(TAGS.subfileType) & AUXILIARY_IMAGE_FLAGS) === 0) {
      // With several samples, the field can hold an offset instead of a value.
      const bitDepth = readField(TAGS.samplesPerPixel) > 1 ? 0 : readField(TAGS.bitsPerSample);
      pages.push({
        directoryOffset,
        compression: readField(TAGS.compression) || 1,
        encodingKey: [bitDepth, ...[TAGS.compression, ...ENCODING_TAGS].map(readField)].join(),
        width: readField(TAGS.width),
        height: readField(TAGS.height) * (xResolution && yResolution ? xResolution / yResolution : 1),
      });
    }
    directoryOffset = readLong(fieldsEnd);
  }
  return pages;
}

/** Changes the header in `bytes` so that `page` is the first image, which is the only one that the decoder reads. */
export function selectTiffPage(bytes: Uint8Array, page: TiffPage): void {
  const { view, isLittleEndian } = createView(bytes);
  view.setUint32(FIRST_DIRECTORY_POINTER_OFFSET, page.directoryOffset, isLittleEndian);
}
