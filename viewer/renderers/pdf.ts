import {
  getDocument,
  GlobalWorkerOptions,
  PasswordResponses,
  TextLayer,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { OutlineEntry, Position } from '../../contracts/viewer';
import { createElement, followLink, setBox } from '../dom';
import { requestPassword } from '../host';
import { groupPdfParagraphs } from '../text/pdfParagraphs';
import type { DocumentModel, DocumentSource, Paragraph } from '../types';
import { clampNumber, getAssetUrl, memoizeByKey } from '../utilities';
import { createPagedModel, type PageSize } from '../views/pagedView';

type Destination = string | unknown[] | null | undefined;
type PageReference = Parameters<PDFDocumentProxy['getPageIndex']>[0];

interface OutlineNode {
  title: string;
  dest: Destination;
  items: OutlineNode[];
}

interface Annotation {
  rect: [number, number, number, number];
  url?: string;
  dest?: Destination;
}

async function resolveDestination(pdf: PDFDocumentProxy, destination: Destination): Promise<Position | null> {
  const parts = typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
  if (!parts) return null;
  const [target, mode, , top] = parts as [PageReference | number, { name: string }, unknown, number | null];
  const sectionIndex = typeof target === 'number' ? target : await pdf.getPageIndex(target);
  if (mode.name !== 'XYZ' || typeof top !== 'number') return { sectionIndex, fraction: 0 };
  const viewport = (await pdf.getPage(sectionIndex + 1)).getViewport({ scale: 1 });
  return {
    sectionIndex,
    fraction: clampNumber((viewport.convertToViewportPoint(0, top)[1] as number) / viewport.height, 0, 1),
  };
}

async function flattenOutline(pdf: PDFDocumentProxy, nodes: OutlineNode[], level: number): Promise<OutlineEntry[]> {
  const branches = nodes.map(async ({ title, dest, items }) => {
    const position = await resolveDestination(pdf, dest).catch(() => null);
    return [...(position ? [{ title, level, position }] : []), ...(await flattenOutline(pdf, items, level + 1))];
  });
  return (await Promise.all(branches)).flat();
}

async function createLinks(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<HTMLElement[]> {
  const viewport = page.getViewport({ scale: 1 });
  const annotations = (await page.getAnnotations()) as Annotation[];
  return annotations
    .filter(({ url, dest }) => url ?? dest)
    .map(({ rect, url, dest }) => {
      const [x1, y1] = viewport.convertToViewportPoint(rect[0], rect[1]) as [number, number];
      const [x2, y2] = viewport.convertToViewportPoint(rect[2], rect[3]) as [number, number];
      const link = createElement('div', 'page-link');
      link.onclick = async () => {
        const target = url ?? (await resolveDestination(pdf, dest));
        if (target) followLink(target);
      };
      return setBox(link, {
        x: Math.min(x1, x2),
        y: Math.min(y1, y2),
        width: Math.abs(x2 - x1),
        height: Math.abs(y2 - y1),
      });
    });
}

function loadPdf(bytes: Uint8Array, worker: Worker): Promise<PDFDocumentProxy> {
  GlobalWorkerOptions.workerPort = worker;
  const loadingTask = getDocument({
    data: bytes,
    cMapUrl: getAssetUrl('cmaps/'),
    iccUrl: getAssetUrl('iccs/'),
    standardFontDataUrl: getAssetUrl('standard_fonts/'),
    wasmUrl: getAssetUrl('./'),
  });
  loadingTask.onPassword = (submitPassword: (password: string) => void, reason: number) =>
    void requestPassword(reason === PasswordResponses.INCORRECT_PASSWORD).then(submitPassword);
  return loadingTask.promise;
}

export async function renderPdf({ bytes }: DocumentSource, worker: Worker): Promise<DocumentModel> {
  const pdf = await loadPdf(bytes, worker);
  const pageSizes: PageSize[] = [(await pdf.getPage(1)).getViewport({ scale: 1 })];

  async function readParagraphs(pageIndex: number): Promise<Paragraph[]> {
    const { items } = await (await pdf.getPage(pageIndex + 1)).getTextContent();
    return groupPdfParagraphs(items.filter(item => 'str' in item));
  }

  return createPagedModel({
    unit: 'page',
    sectionCount: pdf.numPages,
    getPageSize: pageIndex => pageSizes[pageIndex] ?? pageSizes[0]!,
    getParagraphs: memoizeByKey((pageIndex: number) => readParagraphs(pageIndex).catch(() => [])),
    getOutline: async () => flattenOutline(pdf, (await pdf.getOutline()) ?? [], 0),
    async measurePage(pageIndex) {
      pageSizes[pageIndex] = (await pdf.getPage(pageIndex + 1)).getViewport({ scale: 1 });
    },
    async createLayer(pageIndex) {
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({ scale: 1 });
      const container = createElement('div', 'layer pdf-text');
      await new TextLayer({ textContentSource: await page.getTextContent(), container, viewport }).render();
      return createElement('div', 'layer', container, ...(await createLinks(pdf, page)));
    },
    async paintCanvas(canvas, pageIndex, pixelWidth, signal) {
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({ scale: pixelWidth / pageSizes[pageIndex]!.width });
      canvas.width = pixelWidth;
      canvas.height = viewport.height;
      const renderTask = page.render({ canvas, viewport });
      signal.addEventListener('abort', () => {
        renderTask.cancel();
        page.cleanup();
      });
      await renderTask.promise;
    },
  });
}
