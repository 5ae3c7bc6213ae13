import type { Archive } from '../formats/archive';
import { createImageResolver, type ImageResolver } from '../formats/archiveImages';
import type { OdfTable } from './spreadsheet';
import type { Style, StyleResolver } from './styles';

/** What the conversion of an element to HTML needs. Text and shapes contain each other, so each calls the other here. */
export interface OdfContext {
  archive: Archive;
  styles: StyleResolver;
  resolveImage: ImageResolver;
  /** Returns a shape that is anchored in text. */
  createAnchoredShape: (shape: Element, context: OdfContext) => HTMLElement;
  /** The current number at each level of each list style. */
  counters: Map<Element | undefined, number[]>;
  /** The body of each footnote citation. */
  notes: WeakMap<Element, HTMLElement>;
  /** Replacement text for fields such as `text:page-number`. */
  fields?: Map<string, string>;
  /** The style of the enclosing shape at a list level. */
  getLevelStyle?: (level: number) => Style;
  /** Tab stops are measured from the page margin instead of the indent, as in documents converted from Word. */
  hasAbsoluteTabStops?: boolean;
  /** The sheets that the ranges of a chart refer to. */
  tables?: OdfTable[];
}

export function createOdfContext(
  archive: Archive,
  styles: StyleResolver,
  createAnchoredShape: OdfContext['createAnchoredShape'],
): OdfContext {
  return {
    archive,
    styles,
    createAnchoredShape,
    resolveImage: createImageResolver(archive),
    counters: new Map(),
    notes: new WeakMap(),
  };
}

const loaders = new WeakMap<Element, () => Promise<void>>();

/** Postpones reading a picture or chart until `loadDeferredContent` is called for its page. */
export function deferContent(element: Element, loadContent: () => Promise<void>): void {
  let completion: Promise<void> | undefined;
  element.classList.add('deferred');
  loaders.set(element, () => (completion ??= loadContent().catch(console.warn)));
}

export async function loadDeferredContent(page: HTMLElement): Promise<HTMLElement> {
  await Promise.all(Array.from(page.querySelectorAll('.deferred'), async element => loaders.get(element)?.()));
  return page;
}
