import type { Position } from '../contracts/viewer';
import { postToHost } from './host';

export const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
/** Dispatched on `document`, with a `Position` as its detail. */
export const INTERNAL_LINK_EVENT = 'internallink';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  className = '',
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tagName);
  if (className) element.className = className;
  element.append(...children);
  return element;
}

export function createSvgElement(
  tagName: string,
  attributes: Record<string, string | number>,
  ...children: (Node | string)[]
): SVGElement {
  const element = document.createElementNS(SVG_NAMESPACE, tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, String(value));
  element.append(...children);
  return element;
}

export function setBox<Target extends HTMLElement>(element: Target, { x, y, width, height }: Box): Target {
  Object.assign(element.style, { left: `${x}px`, top: `${y}px`, width: `${width}px`, height: `${height}px` });
  return element;
}

export function parseXml(xml: string): Document {
  const xmlDocument = new DOMParser().parseFromString(xml.trimStart(), 'application/xml');
  if (xmlDocument.querySelector('parsererror')) throw new Error('XML is not well-formed');
  return xmlDocument;
}

/** Moves to a position in the document, or asks the app to open a URL. The page itself never navigates. */
export function followLink(target: Position | string): void {
  if (typeof target === 'string') postToHost({ type: 'linkPressed', url: target });
  else document.dispatchEvent(new CustomEvent(INTERNAL_LINK_EVENT, { detail: target }));
}
