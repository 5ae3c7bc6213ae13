import type { Position } from '../../contracts/viewer';
import { createElement } from '../dom';
import { TextNodeIndex } from '../text/domText';
import type { DocumentView, HighlightKind, TextPoint, TextRange, ViewNavigation } from '../types';
import { clampNumber, findFirstIndex } from '../utilities';
import { highlightStyleSheet } from './highlightStyles';

/** Keeps a revealed range clear of the position indicator, which the app draws over the page. */
const BOTTOM_MARGIN = 64;

export interface SectionContent {
  /** The node that contains the text. */
  root: ParentNode;
  /** Adds invisible text to `root`. It is called after the section is shown. */
  addText?: () => Promise<void>;
}

interface SectionListOptions {
  className: string;
  sectionCount: number;
  /** Sizes the element of a section that has no content. */
  sizePlaceholder: (element: HTMLElement, sectionIndex: number) => void;
  /** Fills `element`. `signal` aborts when the section is unmounted. */
  mountSection: (element: HTMLElement, sectionIndex: number, signal: AbortSignal) => Promise<SectionContent>;
  onMove: () => void;
}

interface MountedSection {
  controller: AbortController;
  /** Settles once the section is drawn. */
  drawing: Promise<SectionContent>;
  /** Resolves once its text is present too. */
  completion: Promise<void>;
  root?: ParentNode;
  textIndex?: TextNodeIndex;
}

/** A scrolling column of sections. Only those near the viewport have content. */
export class SectionList {
  readonly scroller: HTMLElement;
  private readonly elements: HTMLElement[] = [];
  private readonly options: SectionListOptions;
  private readonly observer: IntersectionObserver;
  private readonly mountedSections = new Map<number, MountedSection>();
  private readonly highlights = new Map<HighlightKind, TextRange[]>();
  private request: { position: Position; top: number } | null = null;

  constructor(container: HTMLElement, options: SectionListOptions) {
    this.options = options;
    this.scroller = createElement('div', `scroller ${options.className}`);
    this.scroller.tabIndex = 0;
    this.scroller.addEventListener('scroll', options.onMove);
    this.observer = new IntersectionObserver(entries => this.handleIntersections(entries), {
      root: this.scroller,
      rootMargin: '60% 0px',
    });
    this.appendPlaceholders(options.sectionCount);
    document.adoptedStyleSheets = [highlightStyleSheet];
    container.append(this.scroller);
  }

  /** Returns the position at `viewportY` pixels below the top of the viewport. */
  getPosition(viewportY = 0): Position {
    const getBounds = (index: number): DOMRect => this.elements[index]!.getBoundingClientRect();
    const sectionIndex = findFirstIndex(this.elements.length, index => getBounds(index).bottom > viewportY + 1);
    const { top, height } = getBounds(sectionIndex);
    return { sectionIndex, fraction: clampNumber((viewportY - top) / height || 0, 0, 1) };
  }

  async setPosition({ sectionIndex, fraction, anchor }: Position): Promise<void> {
    const element = this.elements[sectionIndex];
    if (!element) return;
    const scrollToFraction = (): void => {
      this.scroller.scrollTop = sectionIndex + fraction === 0 ? 0 : element.offsetTop + fraction * element.offsetHeight;
    };
    scrollToFraction();
    const section = this.mountSection(sectionIndex);
    await Promise.allSettled([anchor ? section.completion : section.drawing]);
    const anchorElement = anchor ? section.root?.querySelector(`#${CSS.escape(anchor)}`) : null;
    if (anchorElement) this.scroller.scrollTop += anchorElement.getBoundingClientRect().top;
    else if (!section.controller.signal.aborted) scrollToFraction();
    this.request = anchorElement
      ? null
      : { position: { sectionIndex, fraction }, top: element.getBoundingClientRect().top };
    // Observation starts only now, so that the neighbors do not delay the first section.
    for (const sectionElement of this.elements) this.observer.observe(sectionElement);
  }

  /** From 0 at the top of the list to 1 at its end. */
  getScrollProgress(): number {
    const { scrollTop, scrollHeight, clientHeight } = this.scroller;
    return clampNumber(scrollTop / (scrollHeight - clientHeight - 1) || 0, 0, 1);
  }

  createView(navigation: Pick<ViewNavigation, 'getIndicator' | 'goToNumber'>): DocumentView {
    return {
      getPosition: () => this.getRequestedPosition() ?? this.getPosition(),
      setPosition: position => this.setPosition(position),
      appendSections: sectionCount => {
        for (const element of this.appendPlaceholders(sectionCount)) this.observer.observe(element);
      },
      destroy: () => {
        this.observer.disconnect();
        for (const { controller } of this.mountedSections.values()) controller.abort();
      },
      navigation: {
        ...navigation,
        getFirstVisiblePoint: () => this.getFirstVisiblePoint(),
        revealRange: range => this.revealRange(range),
        setHighlights: (kind, ranges) => {
          this.highlights.set(kind, ranges);
          this.paintHighlights();
        },
      },
    };
  }

  /** Returns a view whose indicator counts sections. */
  createPageView(unit: 'page' | 'slide' | null): DocumentView {
    const { scroller, elements } = this;
    return this.createView({
      goToNumber: number => this.setPosition({ sectionIndex: number - 1, fraction: 0 }),
      getIndicator: () => {
        // The reference line moves down the viewport, so that the first and last pages can both be current.
        const { sectionIndex } = this.getPosition(this.getScrollProgress() * scroller.clientHeight);
        return (
          unit && {
            unit,
            number: (this.getRequestedPosition()?.sectionIndex ?? sectionIndex) + 1,
            count: elements.length,
          }
        );
      },
    });
  }

  /** Returns the elements that it adds to reach `sectionCount`. */
  private appendPlaceholders(sectionCount: number): HTMLElement[] {
    const previousCount = this.elements.length;
    for (let sectionIndex = previousCount; sectionIndex < sectionCount; sectionIndex++) {
      const element = this.scroller.appendChild(createElement('div', 'section'));
      element.dataset.index = String(sectionIndex);
      this.options.sizePlaceholder(element, sectionIndex);
      this.elements.push(element);
    }
    return this.elements.slice(previousCount);
  }

  /** Returns the last `setPosition` target until the list is scrolled. One near the end cannot reach the top. */
  private getRequestedPosition(): Position | null {
    if (!this.request) return null;
    const { position, top } = this.request;
    return Math.abs(this.elements[position.sectionIndex]!.getBoundingClientRect().top - top) < 2 ? position : null;
  }

  private async getFirstVisiblePoint(): Promise<TextPoint> {
    const { sectionIndex } = this.getPosition();
    await this.mountedSections.get(sectionIndex)?.completion;
    return { sectionIndex, start: this.getTextIndex(sectionIndex)?.findFirstVisibleOffset() ?? 0 };
  }

  private async revealRange(range: TextRange): Promise<void> {
    const { sectionIndex } = range;
    if (!this.mountedSections.has(sectionIndex)) await this.setPosition({ sectionIndex, fraction: 0 });
    await this.mountedSections.get(sectionIndex)?.completion;
    const target = this.getTextIndex(sectionIndex)?.createRange(range) ?? this.elements[sectionIndex]!;
    const { top, bottom, left, right } = target.getBoundingClientRect();
    const { clientWidth, clientHeight } = this.scroller;
    if (top < 0 || bottom > clientHeight - BOTTOM_MARGIN) this.scroller.scrollTop += top - clientHeight / 4;
    if (left < 0 || right > clientWidth) this.scroller.scrollLeft += left - clientWidth / 8;
  }

  private handleIntersections(entries: IntersectionObserverEntry[]): void {
    for (const { target, isIntersecting } of entries) {
      const sectionIndex = Number((target as HTMLElement).dataset.index);
      if (isIntersecting) this.mountSection(sectionIndex);
      else this.unmountSection(sectionIndex);
    }
  }

  private mountSection(sectionIndex: number): MountedSection {
    const existingSection = this.mountedSections.get(sectionIndex);
    if (existingSection) return existingSection;
    const controller = new AbortController();
    const { signal } = controller;
    const drawing = this.options.mountSection(this.elements[sectionIndex]!, sectionIndex, signal);
    const completion = drawing
      .then(async ({ root, addText }) => {
        if (addText) await new Promise(resolve => setTimeout(resolve)).then(addText);
        signal.throwIfAborted();
        section.root = root;
        this.paintHighlights();
      })
      // A damaged section stays blank, and the others remain readable.
      .catch((error: unknown) => void (signal.aborted || console.warn(`section ${sectionIndex} failed`, error)));
    const section: MountedSection = { controller, drawing, completion };
    this.mountedSections.set(sectionIndex, section);
    return section;
  }

  private unmountSection(sectionIndex: number): void {
    this.mountedSections.get(sectionIndex)?.controller.abort();
    if (this.mountedSections.delete(sectionIndex)) this.elements[sectionIndex]!.replaceChildren();
  }

  private getTextIndex(sectionIndex: number): TextNodeIndex | undefined {
    const section = this.mountedSections.get(sectionIndex);
    return section?.root && (section.textIndex ??= new TextNodeIndex(section.root));
  }

  private paintHighlights(): void {
    for (const [kind, ranges] of this.highlights) {
      const domRanges = ranges.flatMap(range => this.getTextIndex(range.sectionIndex)?.createRange(range) ?? []);
      CSS.highlights.set(kind, new Highlight(...domRanges));
    }
  }
}
