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

const NAMESPACES = Object.entries({
  office: 'office',
  style: 'style',
  text: 'text',
  table: 'table',
  draw: 'drawing',
  presentation: 'presentation',
  fo: 'xsl-fo-compatible',
  svg: 'svg-compatible',
})
  .map(([prefix, name]) => `xmlns:${prefix}="urn:oasis:names:tc:opendocument:xmlns:${name}:1.0"`)
  .join(' ');

function createStyle(name: string, family: string, properties: string, size = 14, color = '1C1C1E'): string {
  return `<style:style style:name="${name}" style:family="${family}"><style:${family}-properties ${properties}/>
    <style:text-properties fo:font-family="Arial" fo:font-size="${size}pt" fo:color="#${color}"
      fo:font-weight="${/Title|Head/.test(name) ? 'bold' : 'normal'}"/></style:style>`;
}

const SPACING = 'fo:margin-top="0.15cm" fo:margin-bottom="0.3cm" fo:line-height="120%"';
const STYLES = [
  createStyle('Body', 'paragraph', SPACING),
  createStyle('Title', 'paragraph', SPACING, 28),
  createStyle('Subtitle', 'paragraph', 'fo:margin-bottom="1cm"', 14, '636368'),
  createStyle('Heading', 'paragraph', `${SPACING} fo:keep-with-next="always"`, 17, ACCENT_COLOR),
  createStyle('SlideTitle', 'paragraph', '', 44, '17722F'),
  createStyle('SlideText', 'paragraph', 'fo:margin-bottom="0.7cm"', 28),
  createStyle('Slide', 'drawing-page', 'draw:fill="solid" draw:fill-color="#EFF8EC"'),
  createStyle('Column', 'table-column', 'style:column-width="3cm"'),
  createStyle('Row', 'table-row', 'style:row-height="1.1cm"'),
  createStyle(
    'HeaderCell',
    'table-cell',
    `fo:background-color="#${TINT_COLOR}" style:vertical-align="middle"`,
    12,
    ACCENT_COLOR,
  ),
  createStyle('Cell', 'table-cell', 'style:vertical-align="middle"', 12),
  `<text:list-style style:name="Bullets"><text:list-level-style-bullet text:level="1" text:bullet-char="•">
    <style:list-level-properties text:min-label-width="1cm"/></text:list-level-style-bullet></text:list-style>`,
].join('');

export function createOdfPackage(kind: 'text' | 'spreadsheet' | 'presentation', body: string): Promise<Uint8Array> {
  const mimetype = `application/vnd.oasis.opendocument.${kind}`;
  const [width, height] = kind === 'presentation' ? [28, 15.75] : [21, 29.7];
  const entries = Object.entries({ '/': mimetype, 'content.xml': 'text/xml', 'styles.xml': 'text/xml' }).map(
    ([path, type]) => `<manifest:file-entry manifest:full-path="${path}" manifest:media-type="${type}"/>`,
  );
  return createZip({
    mimetype,
    'META-INF/manifest.xml': `<manifest:manifest xmlns:manifest="urn:oasis:names:tc:opendocument:xmlns:manifest:1.0">
      ${entries.join('')}</manifest:manifest>`,
    'content.xml': `<office:document-content ${NAMESPACES}><office:automatic-styles>${STYLES}</office:automatic-styles>
      <office:body><office:${kind}>${body}</office:${kind}></office:body></office:document-content>`,
    'styles.xml': `<office:document-styles ${NAMESPACES}><office:automatic-styles><style:page-layout style:name="Page">
      <style:page-layout-properties fo:page-width="${width}cm" fo:page-height="${height}cm" fo:margin="2cm"/>
      </style:page-layout></office:automatic-styles><office:master-styles>
      <style:master-page style:name="Standard" style:page-layout-name="Page"/></office:master-styles></office:document-styles>`,
  });
}

function createParagraph(text: string, styleName: string): string {
  return `<text:p text:style-name="${styleName}">${escapeXml(text)}</text:p>`;
}

function createTable({ name, rows }: SheetContent): string {
  const createCell = (value: string | number, rowIndex: number): string =>
    `<table:table-cell table:style-name="${rowIndex === 0 ? 'HeaderCell' : 'Cell'}" office:value-type="string">
      <text:p>${escapeXml(String(value))}</text:p></table:table-cell>`;
  const createRow = (values: (string | number)[], rowIndex: number): string =>
    `<table:table-row table:style-name="Row">${values.map(value => createCell(value, rowIndex)).join('')}</table:table-row>`;
  return `<table:table table:name="${escapeXml(name)}">
    <table:table-column table:style-name="Column" table:number-columns-repeated="${rows[0]?.length}"/>
    ${rows.map(createRow).join('')}</table:table>`;
}

function createBlock(block: Block, index: number): string {
  const heading = getHeading(block);
  if (heading) return `<text:h text:style-name="Heading" text:outline-level="1">${escapeXml(heading)}</text:h>`;
  return typeof block === 'string'
    ? createParagraph(block, 'Body')
    : createTable({ name: `Table${index}`, rows: block });
}

export function createOdt({ title, subtitle, blocks }: TextDocument): Promise<Uint8Array> {
  return createOdfPackage(
    'text',
    createParagraph(title, 'Title') + createParagraph(subtitle, 'Subtitle') + blocks.map(createBlock).join(''),
  );
}

export function createOds(sheets: SheetContent[]): Promise<Uint8Array> {
  return createOdfPackage('spreadsheet', sheets.map(createTable).join(''));
}

export function createOdp(slides: Slide[]): Promise<Uint8Array> {
  const createFrame = (frameClass: string, y: number, content: string): string =>
    `<draw:frame presentation:class="${frameClass}" svg:x="2cm" svg:y="${y}cm" svg:width="24cm" svg:height="3cm">
      <draw:text-box>${content}</draw:text-box></draw:frame>`;
  const pages = slides.map(([title, ...lines], index) => {
    const paragraphs = lines.map(line => createParagraph(line, 'SlideText'));
    const items = paragraphs.map(paragraph => `<text:list-item>${paragraph}</text:list-item>`);
    const list = `<text:list text:style-name="Bullets">${items.join('')}</text:list>`;
    return `<draw:page draw:style-name="Slide" draw:master-page-name="Standard">
      ${createFrame('title', index === 0 ? 5.5 : 1.6, createParagraph(title, 'SlideTitle'))}
      ${index === 0 ? createFrame('subtitle', 8, paragraphs.join('')) : createFrame('outline', 5.2, list)}</draw:page>`;
  });
  return createOdfPackage('presentation', pages.join(''));
}
