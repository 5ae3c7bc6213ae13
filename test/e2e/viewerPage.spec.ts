import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as base, expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { createSampleBytes } from '../../dev/samples/documents';
import { createEpubFromChapters } from '../../dev/samples/documents/epub';
import { createDocx, createPptx, createXlsx } from '../../dev/samples/documents/ooxml';
import { createOdfPackage, createOdt } from '../../dev/samples/documents/openDocument';
import { createPdf } from '../../dev/samples/documents/pdf';
import { startViewerServer, ViewerDriver } from '../../dev/web/viewerDriver';
import { createTiff } from '../support/createTiff';
import { encryptOfficeFile } from '../support/encryptOfficeFile';

/** 8 × 4 red pixels, compressed with LZW. */
const TIFF_BASE64 =
  'SUkqACAAAACAP8AQOCQWDQeBwKEQuEQqGQ+ExCJQEAAQAAABAwABAAAACAAAAAEBAwABAAAABAAAAAIBAwADAAAA5gAAAAMBAwABAAAABQAAAAYBAwABAAAAAgAAAAoBAwABAAAAAQAAABEBBAABAAAACAAAABIBAwABAAAAAQAAABUBAwABAAAAAwAAABYBAwABAAAABAAAABcBBAABAAAAFwAAABwBAwABAAAAAQAAACkBAwACAAAAAAABAD0BAwABAAAAAgAAAD4BBQACAAAAHAEAAD8BBQAGAAAA7AAAAAAAAAAIAAgACACF61EAAACAAMP1qAAAAAACzcxMAAAAAAHNzEwAAACAAM3MTAAAAAACj8L1AAAAABA3GqAAAAAAAiuHCgAAACAA';

const test = base.extend({
  hasTouch: true,
  async viewer({ page }, use) {
    const server = await startViewerServer();
    await use(await ViewerDriver.attachTo(page, server));
    server.stop();
  },
});

async function loadFile(viewer, name, content = createSampleBytes(name, 0), options = {}) {
  await viewer.openFile({ name, content: await content }, options);
  return viewer.takeMessage('loaded');
}

async function waitForIndicator(viewer, fields) {
  let message;
  await expect
    .poll(async () => (message = await viewer.takeMessage('positionChanged')).indicator, { intervals: [0] })
    .toMatchObject(fields);
  return message.position;
}

async function pinchOpen(page) {
  const session = await page.context().newCDPSession(page);
  for (const [type, distance] of [
    ['touchStart', 40],
    ['touchMove', 60],
    ['touchMove', 80],
    ['touchEnd', 0],
  ]) {
    const touchPoints = distance ? [-1, 1].map(side => ({ x: 195 + side * distance, y: 200, id: side + 1 })) : [];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

test('extracts and highlights the text of each paged and flowing format @viewer', async ({ viewer, page }) => {
  for (const [name, line, query] of [
    ['Rental.pdf', 'Deposit\tOn signing\t$2,900', 'garage remote'],
    ['Kickoff.docx', 'Test the scanners\tTom\tNext Tuesday', 'Brief the'],
    ['Product.pptx', 'Two more cities', 'monthly pass'],
    ['Carta.odt', 'Estimada Sra. Ortega:', 'currículum'],
    ['Taller.odp', '• Albahaca y perejil', 'En verano'],
    ['Lazarillo.epub', 'El escudero', 'una moneda'],
  ]) {
    await loadFile(viewer, name);
    expect((await viewer.readText()).split('\n')).toContain(line);
    await viewer.postMessage({ type: 'findText', query });
    const readVisibleMatch = () =>
      page.evaluate(() =>
        [...(CSS.highlights.get('activeMatch') ?? [])]
          .filter(range => range.getBoundingClientRect().bottom < innerHeight)
          .join(),
      );
    await expect.poll(readVisibleMatch).toBe(query);
  }
});

test('shows Markdown @viewer', async ({ viewer }) => {
  const markdown =
    '\ufeff# Trip\r\n\r\n- [x] **Tent**\r\n- [ ] Stove\r\n\r\n## Costs\r\n\r\n| Item | € |\r\n|-|-|\r\n| Bus | 12 |';
  expect((await loadFile(viewer, 'trip.md', markdown)).outline.map(({ title }) => title)).toEqual(['Trip', 'Costs']);
  expect(await viewer.readText()).toBe('Trip\n☑ Tent\n☐ Stove\nCosts\nItem\t€\nBus\t12');
});

test('shows every page of a TIFF, or refuses the file @viewer', async ({ viewer, page }) => {
  async function readPageColor(pageIndex) {
    const { data, width, height } = PNG.sync.read(
      await page.locator(`[data-index="${pageIndex}"] canvas`).screenshot(),
    );
    const offset = 4 * ((height >> 1) * width + (width >> 1));
    return [...data.subarray(offset, offset + 3)];
  }
  await loadFile(viewer, 'photo.tif', Buffer.from(TIFF_BASE64, 'base64'));
  expect(await readPageColor(0)).toEqual([255, 0, 0]);
  await loadFile(viewer, 'fax.tif', createTiff([{ gray: 10 }, { gray: 20 }, { gray: 30 }]));
  expect(await readPageColor(0)).toEqual([10, 10, 10]);
  await viewer.postMessage({ type: 'goToNumber', number: 3 });
  await waitForIndicator(viewer, { unit: 'page', number: 3, count: 3 });
  expect(await readPageColor(2)).toEqual([30, 30, 30]);
  for (const pages of [[{}, { fields: { 259: 7 } }], [{ fields: { 258: 16 } }], [{}, { fields: { 274: 6 } }]])
    await expect(loadFile(viewer, 'scan.tif', createTiff(pages))).rejects.toThrow('unsupported');
});

test('asks for the password of an Office file until it is right @viewer', async ({ viewer }) => {
  for (const [name, text] of [
    ['Kickoff.docx', 'Test the scanners'],
    ['Product.pptx', 'Two more cities'],
    ['Budget_2027.xlsx', 'Rent'],
  ]) {
    await viewer.openFile({ name, content: encryptOfficeFile(await createSampleBytes(name, 0), 'año') });
    for (const [isRetry, password] of [
      [false, 'ano'],
      [true, 'año'],
    ]) {
      expect(await viewer.takeMessage('passwordRequired')).toMatchObject({ isRetry });
      await viewer.postMessage({ type: 'submitPassword', password });
    }
    expect(await viewer.readText()).toContain(text);
  }
});

test('shows and reads the beginning of a long DOCX before the rest is laid out @viewer', async ({ viewer, page }) => {
  const blocks = Array.from({ length: 6000 }, (_, index) => `Entry ${index} of the maintenance log`);
  await viewer.openFile({ name: 'log.docx', content: await createDocx({ title: 'Log', subtitle: '', blocks }) });
  expect((await viewer.takeMessage('positionChanged')).indicator.count).toBeLessThanOrEqual(2);
  await expect(page.locator('.page').first()).toContainText('Entry 0 of the maintenance log');
  for (const [request, expectedText] of [
    [{ type: 'moveSentence', step: 0 }, 'Log'],
    [{ type: 'getText', maxLength: 12_000 }, 'Entry 300 of the maintenance log\nEntry 301'],
  ]) {
    await viewer.postMessage({ ...request, requestId: 1 });
    expect((await viewer.takeMessage('replied', 'loaded')).text).toContain(expectedText);
  }
  await viewer.postMessage({ type: 'goToNumber', number: 10 });
  await expect(page.locator('[data-index="9"] .page')).toContainText('of the maintenance log');
});

test('extracts right-to-left text in reading order @viewer', async ({ viewer }) => {
  const title = 'هذا عقد إيجار جديد';
  for (const content of [createDocx({ title, subtitle: '', blocks: [] }), createPptx([[title]])]) {
    await loadFile(viewer, 'attachment', content);
    expect(await viewer.readText()).toBe(title);
  }
});

test('reads a CSV as a Spanish Excel saves it @viewer', async ({ viewer, page }) => {
  await loadFile(
    viewer,
    'gastos.csv',
    Buffer.from('Gastos del año\r\nCódigo;Importe\r\n007;1.250,50 \x80\r\n', 'latin1'),
  );
  expect(await viewer.readText()).toBe('Gastos del año\nCódigo\tImporte\n007\t1.250,50 €');
  await expect(page.getByText('Importe')).toHaveCSS('font-weight', '600');
});

test('reads OpenDocument lists, footnotes, deletions and repeated cells @viewer', async ({ viewer }) => {
  const note =
    '<text:note><text:note-citation>1</text:note-citation><text:note-body><text:p>By transfer</text:p></text:note-body></text:note>';
  const text = `<text:tracked-changes><text:changed-region><text:deletion><text:p>Deleted</text:p></text:deletion></text:changed-region></text:tracked-changes>
    <text:list text:style-name="Bullets"><text:list-item><text:p>Pay${note}<text:s/>monthly</text:p></text:list-item></text:list>`;
  await loadFile(viewer, 'notes.odt', createOdfPackage('text', text));
  expect(await viewer.readText()).toBe('• Pay monthly\n1 By transfer');

  const sheet = `<table:table><table:table-row table:number-rows-repeated="2"><table:table-cell table:number-columns-repeated="2"/>
    <table:table-cell office:value-type="percentage" office:value="0.5"><text:p>50 %</text:p></table:table-cell></table:table-row>
    <table:table-row table:number-rows-repeated="1048574"><table:table-cell table:number-columns-repeated="16384"/></table:table-row></table:table>`;
  await loadFile(viewer, 'padded.ods', createOdfPackage('spreadsheet', sheet));
  expect(await viewer.readText()).toBe('\t\t50 %\n\t\t50 %');
});

test('shows a flat OpenDocument file with its styles, picture and formula @viewer', async ({ viewer, page }) => {
  const picture = PNG.sync.write(new PNG({ width: 3, height: 2 })).toString('base64');
  const namespaces = ['office', 'style', 'text', 'draw', 'fo', 'svg'].map(prefix => `xmlns:${prefix}="urn:${prefix}"`);
  const createFrame = content =>
    `<draw:frame text:anchor-type="as-char" svg:width="2cm" svg:height="1cm">${content}</draw:frame>`;
  const xml = `<?xml version="1.0"?>\n<office:document ${namespaces.join(' ')} office:mimetype="application/vnd.oasis.opendocument.text">
    <office:styles><style:style style:name="Red" style:family="paragraph"><style:text-properties fo:color="#ff0000"/></style:style></office:styles>
    <office:body><office:text><text:p text:style-name="Red">Año nuevo</text:p><text:p>
      ${createFrame(`<draw:image><office:binary-data>\n ${picture}\n</office:binary-data></draw:image>`)}
      ${createFrame('<draw:object><math xmlns="http://www.w3.org/1998/Math/MathML"><mi>π</mi></math></draw:object>')}
    </text:p></office:text></office:body></office:document>`;
  await loadFile(viewer, 'carta.fodt', xml);
  await expect(page.getByText('Año nuevo', { exact: true })).toHaveCSS('color', 'rgb(255, 0, 0)');
  await expect(page.locator('.page img')).toHaveJSProperty('naturalWidth', 3);
  await expect(page.locator('.page math')).toHaveText('π');
});

test('shows flat spreadsheets of any size and flat presentations, also after a comment @viewer', async ({ viewer }) => {
  const namespaces = ['office', 'text', 'table', 'draw', 'svg'].map(prefix => `xmlns:${prefix}="urn:${prefix}"`);
  const sheet = `<table:table table:name="A"><table:table-row>
    <table:table-cell office:value-type="string">\n <text:p>Año</text:p>\n </table:table-cell></table:table-row></table:table>`;
  const slide = `<draw:page><draw:frame svg:width="9cm" svg:height="2cm">
    <draw:text-box><text:p>Año</text:p></draw:text-box></draw:frame></draw:page>`;
  for (const [name, type, body] of [
    ['small.fods', 'spreadsheet', sheet],
    ['large.fods', 'spreadsheet', sheet.padEnd(12_000_001)],
    ['slides.fodp', 'presentation', slide],
  ]) {
    const xml = `<?xml version="1.0"?>\n<!-- ${'Licence. '.repeat(100)} -->
      <office:document ${namespaces.join(' ')} office:mimetype="application/vnd.oasis.opendocument.${type}">
      <office:body><office:${type}>${body}</office:${type}></office:body></office:document>`;
    await loadFile(viewer, name, xml);
    expect(await viewer.readText()).toBe('Año');
  }
});

test('reports a truncated or mislabelled file of each format @viewer', async ({ viewer }) => {
  for (const name of [
    'Rental.pdf',
    'Kickoff.docx',
    'Budget_2027.xlsx',
    'Product.pptx',
    'Carta.odt',
    'Lazarillo.epub',
  ]) {
    await expect(loadFile(viewer, name, (await createSampleBytes(name, 0)).slice(0, 60))).rejects.toThrow('corrupt');
    await expect(loadFile(viewer, name, '<html>404 Not Found</html>')).rejects.toThrow('corrupt');
  }
  await expect(loadFile(viewer, 'photo.jpg', 'text')).rejects.toThrow('corrupt');
  await expect(loadFile(viewer, 'song.mp3', 'text')).rejects.toThrow('unsupported');
});

test('draws only nearby pages, zooms on a pinch and restores a position @viewer', async ({ viewer, page }) => {
  const content = { title: 'Log', subtitle: '', blocks: Array.from({ length: 900 }, (_, index) => `Entry ${index}`) };
  for (const bytes of [createPdf(content), createDocx(content), createOdt(content)]) {
    await loadFile(viewer, 'log', bytes);
    await viewer.postMessage({ type: 'goToNumber', number: 20 });
    await loadFile(viewer, 'log', bytes, { position: await waitForIndicator(viewer, { number: 20 }) });
    const currentPage = page.locator('[data-index="19"] .page');
    await expect(currentPage).toBeInViewport({ ratio: 0.95 });
    expect(await page.locator('.page').count()).toBeLessThan(6);
    const { width } = await currentPage.boundingBox();
    await pinchOpen(page);
    await expect.poll(async () => (await currentPage.boundingBox()).width / width).toBeCloseTo(2, 1);
  }
});

test('navigates styled, large and delimited sheets @viewer', async ({ viewer, page }) => {
  const createRows = length => Array.from({ length }, (_, index) => [`Item ${index + 1}`, index + 1, 'x'.repeat(1500)]);
  const createWorkbook = rowCount =>
    createXlsx([
      { name: 'Cover', rows: [['Stock']] },
      { name: 'Items', rows: createRows(rowCount) },
    ]);
  for (const [name, content, expectedLine] of [
    ['styled.xlsx', createWorkbook(1100), 'Item 1000\t$1,000'],
    ['large.xlsx', createWorkbook(6000), 'Item 6000\t$6,000'],
    ['large.csv', createRows(6000).join('\r\n'), 'Item 6000\t6000'],
  ]) {
    await loadFile(viewer, name, content);
    expect((await viewer.readText()).includes(expectedLine)).toBe(true);
    await viewer.postMessage({ type: 'findText', query: 'item 777' });
    await expect(page.locator('.cell-highlights > *')).toHaveCount(2);
    const { x, y } = await page
      .locator('.cell-highlights')
      .evaluate(layer => layer.firstChild.getBoundingClientRect().toJSON());
    await page.touchscreen.tap(x + 10, y + 10);
    expect(await viewer.takeMessage('cellSelected')).toMatchObject({ reference: 'A777', text: 'Item 777' });
    await viewer.postMessage({ type: 'goToNumber', number: 450 });
    await loadFile(viewer, name, content, { position: await waitForIndicator(viewer, { unit: 'row', number: 450 }) });
    await waitForIndicator(viewer, { number: 450 });
    expect(await page.locator('.cell').count()).toBeLessThan(200);

    await page.touchscreen.tap(195, 200);
    const getSelectionHeight = () => page.locator('.cell-highlights').evaluate(layer => layer.lastChild?.offsetHeight);
    await expect.poll(getSelectionHeight).toBeGreaterThan(0);
    const height = await getSelectionHeight();
    await pinchOpen(page);
    await expect.poll(getSelectionHeight).toBeGreaterThan(1.8 * height);
  }
});

test('a document runs no script, requests nothing and cannot navigate @viewer', async ({ viewer, page }) => {
  const requestedPaths = [];
  const server = createServer((request, response) => requestedPaths.push(request.url) && response.end());
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  const script = 'top.hasRun = true';
  const body = `<script>${script}</script><img src="${url}image" onerror="${script}"/><iframe src="${url}frame"></iframe>
    <link rel="stylesheet" href="${url}style"/><meta http-equiv="refresh" content="0;${url}refresh"/>
    <style>a { list-style: url(${url}marker) } a::after { content: image-set("${url}set" 1x) }</style>
    <a href="${url}link" onclick="${script}">Details</a>`;
  for (const [name, content] of [
    ['book.epub', createEpubFromChapters('Book', [['One', body]])],
    ['page.html', body],
    [
      'drawing.svg',
      `<svg xmlns="http://www.w3.org/2000/svg"><script>${script}</script><image href="${url}svg"/></svg>`,
    ],
  ]) {
    await loadFile(viewer, name, content);
    if (name !== 'drawing.svg') {
      await page.getByRole('link').click();
      expect((await viewer.takeMessage('linkPressed')).url).toBe(`${url}link`);
    }
    expect(await page.evaluate(() => [window.hasRun, location.pathname])).toEqual([undefined, '/viewer/index.html']);
  }
  await expect(page.evaluate(target => fetch(target, { mode: 'no-cors' }), url)).rejects.toThrow('Failed to fetch');
  expect(requestedPaths).toEqual([]);
  server.close();
});
