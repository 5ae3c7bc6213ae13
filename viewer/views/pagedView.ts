import { createElement } from '../dom';
import type { DocumentModel, DocumentView } from '../types';
import { clampNumber } from '../utilities';
import { addPinchGesture } from './pinchGesture';
import { SectionList, type SectionContent } from './sectionList';

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2.5;
const PAGE_MARGIN = 8;
const MAX_CANVAS_PIXEL_COUNT = 12_000_000;

export interface PageSize {
  width: number;
  height: number;
}

export interface PagedContent extends Pick<DocumentModel, 'sectionCount' | 'getParagraphs' | 'getOutline'> {
  /** `null` for a picture, which has no margin or indicator. */
  unit: 'page' | 'slide' | null;
  /** May be an estimate until `measurePage` has resolved for that page. */
  getPageSize: (pageIndex: number) => PageSize;
  measurePage?: (pageIndex: number) => Promise<void>;
  /** Returns the page's elements at its own size: the whole page, or the transparent text over its canvas. */
  createLayer: (pageIndex: number) => Promise<HTMLElement> | HTMLElement;
  paintCanvas?: (
    canvas: HTMLCanvasElement,
    pageIndex: number,
    pixelWidth: number,
    signal: AbortSignal,
  ) => Promise<void>;
}

/** Frees the bitmap at once. Garbage collection can leave several megabytes per page allocated for many seconds. */
function releaseCanvas(canvas?: HTMLCanvasElement): void {
  if (!canvas) return;
  canvas.remove();
  canvas.width = canvas.height = 0;
}

function createPagedView(content: PagedContent, container: HTMLElement, onMove: () => void): DocumentView {
  const { unit, sectionCount, getPageSize, paintCanvas } = content;
  const repaintCallbacks = new Set<() => Promise<void>>();
  let zoom = 1;
  let pageWidth = 0;

  function sizePlaceholder(element: HTMLElement, pageIndex: number): void {
    const { width, height } = getPageSize(pageIndex);
    element.style.aspectRatio = `${width} / ${height}`;
  }

  async function mountSection(element: HTMLElement, pageIndex: number, signal: AbortSignal): Promise<SectionContent> {
    const page = createElement('div', 'page');
    const addLayer = async (): Promise<void> => page.append(await content.createLayer(pageIndex));
    await (paintCanvas ? content.measurePage?.(pageIndex) : addLayer());
    signal.throwIfAborted();
    const { width, height } = getPageSize(pageIndex);
    page.style.cssText = `width: ${width}px; height: ${height}px; scale: calc(var(--page-width) / ${width})`;
    sizePlaceholder(element, pageIndex);
    element.replaceChildren(page);
    if (!paintCanvas) return { root: page };

    let requestedWidth = 0;
    let shownCanvas: HTMLCanvasElement | undefined;
    const repaintPage = async (): Promise<void> => {
      const maxWidth = Math.sqrt((MAX_CANVAS_PIXEL_COUNT * width) / height);
      const pixelWidth = Math.round(Math.min(pageWidth * Math.max(devicePixelRatio, 2), maxWidth));
      if (pixelWidth === requestedWidth) return;
      requestedWidth = pixelWidth;
      const canvas = createElement('canvas');
      await paintCanvas(canvas, pageIndex, pixelWidth, signal);
      if (pixelWidth !== requestedWidth || signal.aborted) return releaseCanvas(canvas);
      releaseCanvas(shownCanvas);
      page.prepend((shownCanvas = canvas));
    };
    repaintCallbacks.add(repaintPage);
    signal.addEventListener('abort', () => {
      repaintCallbacks.delete(repaintPage);
      releaseCanvas(shownCanvas);
    });
    await repaintPage();
    return { root: page, addText: addLayer };
  }

  const list = new SectionList(container, {
    className: unit ? 'pages' : 'pages picture',
    sectionCount,
    sizePlaceholder,
    mountSection,
    onMove,
  });
  const { scroller } = list;

  /** A page fits the width of the viewport. A slide or a picture fits its height too. */
  function getFittedWidth(): number {
    const { width, height } = getPageSize(0);
    const margin = unit ? 2 * PAGE_MARGIN : 0;
    const heightLimit = unit === 'page' ? Infinity : (container.clientHeight * 0.96 * width) / height;
    return Math.max(1, Math.min(container.clientWidth - margin, heightLimit));
  }

  function zoomBy(factor: number, focalX: number, focalY: number): void {
    const fittedWidth = getFittedWidth();
    const anchor = scroller.children[list.getPosition(focalY).sectionIndex]!;
    const before = anchor.getBoundingClientRect();
    zoom = clampNumber(zoom * factor, 1, (MAX_ZOOM * container.clientWidth) / fittedWidth);
    pageWidth = fittedWidth * zoom;
    scroller.style.setProperty('--page-width', String(pageWidth));
    const after = anchor.getBoundingClientRect();
    const ratio = after.width / before.width;
    scroller.scrollBy(after.x + (focalX - before.x) * ratio - focalX, after.y + (focalY - before.y) * ratio - focalY);
  }

  function repaintPages(): void {
    for (const repaintPage of repaintCallbacks) repaintPage().catch(console.warn);
  }

  zoomBy(1, 0, 0);
  addPinchGesture(scroller, { onChange: zoomBy, onEnd: repaintPages });
  scroller.addEventListener('dblclick', ({ clientX, clientY }) => {
    getSelection()?.removeAllRanges();
    zoomBy(zoom > 1 ? 0 : DOUBLE_TAP_ZOOM, clientX, clientY);
    repaintPages();
  });
  new ResizeObserver(() => {
    if (container.clientWidth === 0) return;
    zoomBy(1, 0, 0);
    repaintPages();
  }).observe(container);

  return list.createPageView(unit);
}

export function createPagedModel(content: PagedContent): DocumentModel {
  if (content.sectionCount === 0) throw new Error('document has no pages');
  return {
    ...content,
    layout: content.unit ? 'pages' : 'image',
    createView: (container, onMove) => createPagedView(content, container, onMove),
  };
}
