import { createElement } from '../dom';
import { extractParagraphs } from '../text/domText';
import type { Paragraph } from '../types';
import { highlightStyleSheet } from '../views/highlightStyles';
import { adaptCss, sanitizeHtml, type ReferenceResolver } from './sanitizeHtml';

const DEFAULT_CSS = `
  h1, h2, h3 { line-height: 1.25 }
  h1 { font-size: 1.6em }
  table { border-collapse: collapse }
  td, th { padding: 0.25em 0.5em; border-bottom: 1px solid var(--separator) }
  blockquote, figure { margin-inline: 1.2em }`;

/** The reader's theme and screen width take precedence over the publisher's styles. */
const OVERRIDE_CSS = `
  :host { display: block; padding-bottom: 2rem; overflow-x: auto }
  html, body { margin: 0 !important; padding: 0 !important; width: auto !important; height: auto !important }
  * { color: inherit !important; background: none !important; writing-mode: horizontal-tb !important }
  * { max-width: 100% !important; touch-action: pan-x pan-y }
  [role=link] { color: var(--link) !important; cursor: pointer }
  img, svg { height: auto !important; object-fit: contain }
  img[src] { background: #fff !important }
  pre { white-space: pre-wrap !important }`;

function createStyleSheet(css: string): CSSStyleSheet {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(adaptCss(css));
  return styleSheet;
}

function getContentRoot(chapter: Document): Element {
  return chapter.querySelector('body') ?? chapter.documentElement;
}

/** Returns an element whose shadow root holds the sanitized chapter, so that its styles reach nothing else. */
export async function createChapter(
  chapter: Document,
  resolver: ReferenceResolver,
  linkedCss: string[] = [],
): Promise<HTMLElement> {
  const host = createElement('div');
  const shadowRoot = host.attachShadow({ mode: 'open' });
  const inlineCss = Array.from(chapter.querySelectorAll('style'), style => style.textContent);
  const styleSheets = [DEFAULT_CSS, ...linkedCss, ...inlineCss, OVERRIDE_CSS].map(createStyleSheet);
  const root = createElement('html', '', await sanitizeHtml(getContentRoot(chapter), resolver));
  for (const name of ['dir', 'lang']) {
    const value = chapter.documentElement.getAttribute(name);
    if (value) root.setAttribute(name, value);
  }
  shadowRoot.adoptedStyleSheets = [...styleSheets, highlightStyleSheet];
  shadowRoot.append(root);
  return host;
}

export async function getChapterParagraphs(chapter: Document): Promise<Paragraph[]> {
  return extractParagraphs(await sanitizeHtml(getContentRoot(chapter)));
}
