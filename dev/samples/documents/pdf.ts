import {
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFRawStream,
  PDFStream,
  rgb,
  StandardFonts,
  type PDFFont,
  type PDFRef,
} from 'pdf-lib';
import { getHeading, type TextDocument } from './types';

const [PAGE_WIDTH, PAGE_HEIGHT, MARGIN] = [595, 842, 56];
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const COLORS = {
  accent: rgb(0.04, 0.35, 0.8),
  tint: rgb(0.91, 0.94, 1),
  text: rgb(0.1, 0.1, 0.12),
  muted: rgb(0.4, 0.4, 0.43),
};

function wrapText(text: string, font: PDFFont, size: number): string[] {
  const lines = [''];
  let lineWidth = 0;
  for (const word of text.split(/(?<= )/)) {
    const wordWidth = font.widthOfTextAtSize(word, size);
    const startsLine = lineWidth + wordWidth > TEXT_WIDTH;
    lines.push((startsLine ? '' : lines.pop()) + word);
    lineWidth = (startsLine ? 0 : lineWidth) + wordWidth;
  }
  return lines;
}

function addOutline({ context, catalog }: PDFDocument, headings: { title: string; page: PDFRef; y: number }[]): void {
  const Parent = context.nextRef();
  const references = headings.map(() => context.nextRef());
  headings.forEach(({ title, page, y }, index) => {
    const links = { Parent, Prev: references[index - 1], Next: references[index + 1] };
    context.assign(
      references[index]!,
      context.obj({ ...links, Title: PDFHexString.fromText(title), Dest: [page, 'XYZ', 0, y, 0] }),
    );
  });
  context.assign(Parent, context.obj({ First: references[0], Last: references.at(-1), Count: headings.length }));
  catalog.set(PDFName.of('Outlines'), Parent);
}

async function encryptAes(keyBytes: BufferSource, iv: BufferSource, data: Uint8Array): Promise<Uint8Array> {
  const key = await crypto.subtle.importKey('raw', keyBytes, 'AES-CBC', false, ['encrypt']);
  return new Uint8Array(await crypto.subtle.encrypt({ name: 'AES-CBC', iv }, key, data.slice()));
}

/** Encrypts the streams with revision 5 of the standard security handler. */
async function encryptPdf(pdf: PDFDocument, password: string): Promise<void> {
  const { context } = pdf;
  const [fileKey, salt] = [crypto.getRandomValues(new Uint8Array(32)), crypto.getRandomValues(new Uint8Array(8))];
  const hash = new Uint8Array(
    await crypto.subtle.digest('SHA-256', new Uint8Array([...new TextEncoder().encode(password), ...salt])),
  );
  const toHexString = (bytes: Iterable<number>): PDFHexString =>
    PDFHexString.of(Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join(''));
  await pdf.flush();
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFStream)) continue;
    const iv = crypto.getRandomValues(new Uint8Array(16));
    context.assign(
      reference,
      PDFRawStream.of(object.dict, new Uint8Array([...iv, ...(await encryptAes(fileKey, iv, object.getContents()))])),
    );
  }
  const U = toHexString([...hash, ...salt, ...salt]);
  const UE = toHexString((await encryptAes(hash, new Uint8Array(16), fileKey)).subarray(0, 32));
  const filters = { CF: { StdCF: { CFM: 'AESV3', Length: 32 } }, StmF: 'StdCF', StrF: 'Identity' };
  context.trailerInfo.Encrypt = context.obj({
    Filter: 'Standard',
    V: 5,
    R: 5,
    Length: 256,
    P: -4,
    U,
    UE,
    O: U,
    OE: UE,
    Perms: UE,
    ...filters,
  });
}

export async function createPdf({ title, subtitle, blocks }: TextDocument, password?: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const [regular, bold] = [
    await pdf.embedFont(StandardFonts.Helvetica),
    await pdf.embedFont(StandardFonts.HelveticaBold),
  ];
  const headings: Parameters<typeof addOutline>[1] = [];
  let page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
  let y = PAGE_HEIGHT - MARGIN;

  function moveDown(distance: number, reservedHeight = 0): void {
    y -= distance;
    if (y - reservedHeight >= MARGIN) return;
    page = pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    y = PAGE_HEIGHT - MARGIN - distance;
  }

  function drawParagraph(text: string, size: number, font = regular, color = COLORS.text): void {
    for (const line of wrapText(text, font, size)) {
      moveDown(size * 1.45);
      page.drawText(line, { x: MARGIN, y, size, font, color });
    }
    y -= 8;
  }

  function drawTable(rows: string[][]): void {
    rows.forEach((cells, rowIndex) => {
      const font = rowIndex === 0 || cells[0] === 'Total' ? bold : regular;
      moveDown(28);
      page.drawRectangle({
        x: MARGIN,
        y: y - 9,
        width: TEXT_WIDTH,
        height: font === bold ? 28 : 1,
        color: COLORS.tint,
      });
      cells.forEach((text, index) => {
        const offset =
          index === cells.length - 1
            ? TEXT_WIDTH - 10 - font.widthOfTextAtSize(text, 13)
            : 10 + (index * TEXT_WIDTH) / cells.length;
        page.drawText(text, { x: MARGIN + offset, y, size: 13, font, color: COLORS.text });
      });
    });
    y -= 20;
  }

  page.drawRectangle({ x: 0, y: PAGE_HEIGHT - 14, width: PAGE_WIDTH, height: 14, color: COLORS.accent });
  drawParagraph(title, 28, bold);
  drawParagraph(subtitle, 14, regular, COLORS.muted);
  for (const block of blocks) {
    const heading = getHeading(block);
    if (heading) {
      moveDown(10, 70);
      headings.push({ title: heading, page: page.ref, y });
      drawParagraph(heading, 17, bold, COLORS.accent);
    } else if (typeof block === 'string') drawParagraph(block, 14);
    else drawTable(block);
  }
  addOutline(pdf, headings);
  if (password) await encryptPdf(pdf, password);
  return pdf.save({ useObjectStreams: false });
}
