import type { Position } from '../../contracts/viewer';
import { followLink, SVG_NAMESPACE } from '../dom';

const HTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';
const MATHML_NAMESPACE = 'http://www.w3.org/1998/Math/MathML';

function createNameSet(names: string): Set<string> {
  return new Set(names.split(/\s+/));
}

const ALLOWED_TAGS = new Map([
  [
    HTML_NAMESPACE,
    createNameSet(`a abbr address article aside b bdi bdo big blockquote body br caption center cite code col colgroup dd
      del dfn div dl dt em figcaption figure footer h1 h2 h3 h4 h5 h6 header hgroup hr i img ins kbd li main mark nav ol
      p pre q rp rt ruby s samp section small span strong sub sup table tbody td tfoot th thead tr tt u ul var wbr`),
  ],
  [SVG_NAMESPACE, createNameSet('circle ellipse g image line path polygon polyline rect svg text tspan')],
  [
    MATHML_NAMESPACE,
    createNameSet(`math mfrac mi mn mo mover mroot mrow mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder
      munderover`),
  ],
]);
/** Dropped with their content. Any other unknown element is replaced by its children. */
const DROPPED_TAGS = createNameSet('annotation annotation-xml defs desc head iframe script style template title');
const ALLOWED_ATTRIBUTES =
  createNameSet(`align alt class colspan cx cy d dir display fill font-size height id lang points
  preserveAspectRatio r rowspan rx ry start stroke stroke-width text-anchor transform type viewBox width x x1 x2 y y1 y2`);

export interface ReferenceResolver {
  resolveImage: (reference: string) => Promise<string | null>;
  resolveLink: (reference: string) => Position | null;
}

/** Removes references to other files, and makes absolute font sizes follow the reader's text size. */
export function adaptCss(css: string): string {
  return css
    .replace(/@import[^;]*;/gi, '')
    .replace(/url\([^)]*\)/gi, 'none')
    .replace(/font-size:\s*([\d.]+)(px|pt)/gi, (_, size, unit) => `font-size: ${size / (unit === 'pt' ? 12 : 16)}rem`);
}

/**
 * Copies the allowed elements and attributes of an untrusted tree. No URL is copied: pictures are loaded through
 * `resolver`, and links become click handlers. Without `resolver` the copy has only text.
 */
export async function sanitizeHtml(root: Element, resolver?: ReferenceResolver): Promise<DocumentFragment> {
  const imageLoads: Promise<void>[] = [];

  async function loadPicture(element: Element, reference: string): Promise<void> {
    const url = reference.startsWith('data:image/') ? reference : await resolver?.resolveImage(reference);
    if (!url) return;
    element.setAttribute(element instanceof HTMLImageElement ? 'src' : 'href', url);
    if (element instanceof HTMLImageElement) await new Promise(resolve => (element.onload = element.onerror = resolve));
  }

  function copyElement(source: Element): Element {
    const element = document.createElementNS(source.namespaceURI, source.localName);
    for (const { name, value } of source.attributes) {
      if (ALLOWED_ATTRIBUTES.has(name)) element.setAttribute(name, value);
      else if (name === 'style') element.setAttribute(name, adaptCss(value));
      else if (name === 'name' && !element.id) element.id = value;
    }
    const reference = source.getAttribute('src') ?? source.getAttribute('href') ?? source.getAttribute('xlink:href');
    if (reference && source.localName === 'a') {
      element.role = 'link';
      element.addEventListener('click', () => followLink(resolver?.resolveLink(reference) ?? reference));
    } else if (reference && /^im(?:g|age)$/.test(source.localName)) imageLoads.push(loadPicture(element, reference));
    return element;
  }

  function copyNode(source: Node, parent: ParentNode): void {
    if (source instanceof Text) parent.append(source.data);
    if (!(source instanceof Element) || DROPPED_TAGS.has(source.localName)) return;
    const isAllowed = ALLOWED_TAGS.get(source.namespaceURI ?? '')?.has(source.localName);
    const target = isAllowed ? parent.appendChild(copyElement(source)) : parent;
    for (const child of source.childNodes) copyNode(child, target);
  }

  const fragment = new DocumentFragment();
  copyNode(root, fragment);
  await Promise.all(imageLoads);
  return fragment;
}
