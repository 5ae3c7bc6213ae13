import {
  ACCENT_COLOR,
  getHeading,
  TINT_COLOR,
  type Block,
  type SheetContent,
  type Slide,
  type TextDocument,
} from './types';
import { createZip, escapeXml } from './zip';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const EMU_PER_POINT = 12_700;

interface Part {
  path: string;
  relationship: string;
  contentType: string;
  xml: string;
}

/** The first part is the main one. It refers to the others as rId0, rId1 and so on. */
function createPackage(mainPart: Omit<Part, 'relationship'>, relatedParts: Part[]): Promise<Uint8Array> {
  const parts = [{ ...mainPart, relationship: 'officeDocument' }, ...relatedParts];
  const createRelationships = (targets: Part[]): string =>
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
      .map(
        ({ path, relationship }, index) =>
          `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/${relationship}" Target="/${path}"/>`,
      )
      .join('')}</Relationships>`;
  const overrides = parts.map(
    ({ path, contentType }) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.${contentType}+xml"/>`,
  );
  return createZip({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      ${overrides.join('')}</Types>`,
    '_rels/.rels': createRelationships(parts.slice(0, 1)),
    [mainPart.path.replace(/\/(.*)/, '/_rels/$1.rels')]: createRelationships(relatedParts),
    ...Object.fromEntries(parts.map(({ path, xml }) => [path, xml])),
  });
}

function createWordParagraph(text: string, size: number, runProperties = '', paragraphProperties = ''): string {
  return `<w:p><w:pPr><w:spacing w:before="80" w:after="100"/>${paragraphProperties}</w:pPr>
    <w:r><w:rPr><w:rFonts w:ascii="Arial" w:hAnsi="Arial"/>${runProperties}<w:sz w:val="${2 * size}"/></w:rPr>
    <w:t>${escapeXml(text)}</w:t></w:r></w:p>`;
}

function createWordBlock(block: Block): string {
  const heading = getHeading(block);
  if (heading)
    return createWordParagraph(heading, 17, `<w:b/><w:color w:val="${ACCENT_COLOR}"/>`, '<w:outlineLvl w:val="0"/>');
  if (typeof block === 'string') return createWordParagraph(block, 14);
  const createCell = (text: string, isHeader: boolean): string =>
    `<w:tc><w:tcPr><w:shd w:val="clear" w:fill="${isHeader ? TINT_COLOR : 'auto'}"/></w:tcPr>
      ${createWordParagraph(text, 13, isHeader ? '<w:b/>' : '')}</w:tc>`;
  const rows = block.map((cells, index) => `<w:tr>${cells.map(text => createCell(text, index === 0)).join('')}</w:tr>`);
  const columnCount = block[0]?.length ?? 1;
  return `<w:tbl><w:tblPr><w:tblW w:w="9600" w:type="dxa"/>
    <w:tblBorders><w:insideH w:val="single" w:sz="6" w:color="D0D5DD"/></w:tblBorders></w:tblPr>
    <w:tblGrid>${`<w:gridCol w:w="${9600 / columnCount}"/>`.repeat(columnCount)}</w:tblGrid>${rows.join('')}</w:tbl><w:p/>`;
}

export function createDocx({ title, subtitle, blocks }: TextDocument): Promise<Uint8Array> {
  const xml = `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>
    ${createWordParagraph(title, 28, '<w:b/>')}${createWordParagraph(subtitle, 14, '<w:color w:val="636368"/>')}<w:p/>
    ${blocks.map(createWordBlock).join('')}
    <w:sectPr><w:pgSz w:w="11906" w:h="16838"/><w:pgMar w:top="1150" w:right="1150" w:bottom="1150" w:left="1150"/></w:sectPr>
    </w:body></w:document>`;
  return createPackage({ path: 'word/document.xml', contentType: 'wordprocessingml.document.main', xml }, []);
}

const SHEET_NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;

/** A left-aligned and a right-aligned format each for plain cells, headers and totals. */
const CELL_FORMATS = ['', 'fontId="1" fillId="2"', 'fontId="2" fillId="3"'].flatMap(attributes =>
  ['left', 'right'].map(
    side => `<xf numFmtId="164" ${attributes}><alignment horizontal="${side}" vertical="center" indent="1"/></xf>`,
  ),
);

const SHEET_STYLES = `<styleSheet ${SHEET_NAMESPACE}>
  <numFmts><numFmt numFmtId="164" formatCode="&quot;$&quot;#,##0"/></numFmts>
  <fonts>${['', '<b/><color rgb="FFFFFFFF"/>', '<b/>'].map(font => `<font>${font}<sz val="12"/><name val="Arial"/></font>`).join('')}</fonts>
  <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
    <fill><patternFill patternType="solid"><fgColor rgb="FF${ACCENT_COLOR}"/></patternFill></fill>
    <fill><patternFill patternType="solid"><fgColor rgb="FF${TINT_COLOR}"/></patternFill></fill></fills>
  <borders><border/></borders>
  <cellXfs>${CELL_FORMATS.join('')}</cellXfs></styleSheet>`;

function createSheetRow(values: (string | number)[], rowIndex: number): string {
  const cells = values.map((value, column) => {
    const style = 2 * (rowIndex === 0 ? 1 : values[0] === 'Total' ? 2 : 0) + Number(column > 0);
    const content =
      typeof value === 'number' ? `><v>${value}</v>` : ` t="inlineStr"><is><t>${escapeXml(value)}</t></is>`;
    return `<c r="${String.fromCharCode(65 + column)}${rowIndex + 1}" s="${style}"${content}</c>`;
  });
  return `<row r="${rowIndex + 1}" ht="26" customHeight="1">${cells.join('')}</row>`;
}

export function createXlsx(sheets: SheetContent[]): Promise<Uint8Array> {
  const references = sheets.map(
    ({ name }, index) => `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const xml = `<workbook ${SHEET_NAMESPACE} xmlns:r="${RELATIONSHIPS}"><sheets>${references.join('')}</sheets></workbook>`;
  return createPackage({ path: 'xl/workbook.xml', contentType: 'spreadsheetml.sheet.main', xml }, [
    ...sheets.map(({ rows }, index) => ({
      path: `xl/worksheets/sheet${index + 1}.xml`,
      relationship: 'worksheet',
      contentType: 'spreadsheetml.worksheet',
      xml: `<worksheet ${SHEET_NAMESPACE}>
        <sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" state="frozen"/></sheetView></sheetViews>
        <sheetFormatPr defaultColWidth="9.3" defaultRowHeight="26" customHeight="1"/>
        <cols><col min="1" max="1" width="12.5" customWidth="1"/></cols>
        <sheetData>${rows.map(createSheetRow).join('')}</sheetData></worksheet>`,
    })),
    { path: 'xl/styles.xml', relationship: 'styles', contentType: 'spreadsheetml.styles', xml: SHEET_STYLES },
  ]);
}

/** `box` is x, y, width and height in points. */
function createSlideShape(id: number, box: number[], text: string, size: number, color: string, fill?: string): string {
  const [x, y, cx, cy] = box.map(length => length * EMU_PER_POINT);
  const createFill = (value: string): string => `<a:solidFill><a:srgbClr val="${value}"/></a:solidFill>`;
  return `<p:sp><p:nvSpPr><p:cNvPr id="${id}" name="Text ${id}"/><p:cNvSpPr/><p:nvPr/></p:nvSpPr>
    <p:spPr><a:xfrm><a:off x="${x}" y="${y}"/><a:ext cx="${cx}" cy="${cy}"/></a:xfrm>
    <a:prstGeom prst="roundRect"/>${fill ? createFill(fill) : '<a:noFill/>'}</p:spPr>
    <p:txBody><a:bodyPr anchor="ctr" lIns="300000"/><a:p><a:pPr algn="l"/><a:r>
    <a:rPr sz="${size * 100}" b="${Number(size > 30)}">${createFill(color)}<a:latin typeface="Arial"/></a:rPr>
    <a:t>${escapeXml(text)}</a:t></a:r></a:p></p:txBody></p:sp>`;
}

export function createPptx(slides: Slide[]): Promise<Uint8Array> {
  const namespaces = `xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${RELATIONSHIPS}"`;
  const slideParts = slides.map(([title, ...lines], slideIndex) => {
    const shapes =
      slideIndex === 0
        ? [
            createSlideShape(2, [60, 170, 840, 100], title, 64, 'FFFFFF'),
            createSlideShape(3, [60, 270, 840, 60], lines.join(), 30, TINT_COLOR),
          ]
        : [
            createSlideShape(2, [36, 36, 864, 90], title, 44, ACCENT_COLOR),
            ...lines.map((line, index) =>
              createSlideShape(3 + index, [60, 150 + 115 * index, 840, 95], line, 30, '1C1C1E', TINT_COLOR),
            ),
          ];
    return {
      path: `ppt/slides/slide${slideIndex + 1}.xml`,
      relationship: 'slide',
      contentType: 'presentationml.slide',
      xml: `<p:sld ${namespaces}><p:cSld><p:bg><p:bgPr>
        <a:solidFill><a:srgbClr val="${slideIndex === 0 ? ACCENT_COLOR : 'FFFFFF'}"/></a:solidFill></p:bgPr></p:bg>
        <p:spTree>${shapes.join('')}</p:spTree></p:cSld></p:sld>`,
    };
  });
  const xml = `<p:presentation ${namespaces}>
    <p:sldIdLst>${slides.map((_, index) => `<p:sldId id="${256 + index}" r:id="rId${index}"/>`).join('')}</p:sldIdLst>
    <p:sldSz cx="${960 * EMU_PER_POINT}" cy="${540 * EMU_PER_POINT}"/></p:presentation>`;
  return createPackage(
    { path: 'ppt/presentation.xml', contentType: 'presentationml.presentation.main', xml },
    slideParts,
  );
}
