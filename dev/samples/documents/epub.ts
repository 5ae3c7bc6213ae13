import { getHeading, type TextDocument } from './types';
import { createZip, escapeXml } from './zip';

/** `chapters` are pairs of a title and the XHTML of a body. */
export function createEpubFromChapters(title: string, chapters: [title: string, body: string][]): Promise<Uint8Array> {
  const createPage = (body: string): string =>
    `<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops"><head><title>${escapeXml(title)}</title>
      <style>h1, h2, h1 + p { text-align: center } h1 + p { font-style: italic }</style></head><body>${body}</body></html>`;
  const mapChapters = (createXml: (id: string, chapterTitle: string) => string): string =>
    chapters.map(([chapterTitle], index) => createXml(`chapter${index}`, escapeXml(chapterTitle))).join('');
  return createZip({
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
      <rootfiles><rootfile full-path="book/package.opf" media-type="application/oebps-package+xml"/></rootfiles></container>`,
    'book/package.opf': `<package xmlns="http://www.idpf.org/2007/opf" version="3.0">
      <metadata><title xmlns="http://purl.org/dc/elements/1.1/">${escapeXml(title)}</title></metadata>
      <manifest><item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>
      ${mapChapters(id => `<item id="${id}" href="text/${id}.xhtml" media-type="application/xhtml+xml"/>`)}</manifest>
      <spine>${mapChapters(id => `<itemref idref="${id}"/>`)}</spine></package>`,
    'book/nav.xhtml': createPage(
      `<nav epub:type="toc"><ol>${mapChapters((id, label) => `<li><a href="text/${id}.xhtml">${label}</a></li>`)}</ol></nav>`,
    ),
    ...Object.fromEntries(chapters.map(([, body], index) => [`book/text/chapter${index}.xhtml`, createPage(body)])),
  });
}

/** Each heading starts a chapter. */
export function createEpub({ title, subtitle, blocks }: TextDocument): Promise<Uint8Array> {
  const chapters: [string, string][] = [[title, `<h1>${escapeXml(title)}</h1><p>${escapeXml(subtitle)}</p>`]];
  for (const block of blocks) {
    const heading = getHeading(block);
    if (heading) chapters.push([heading, `<h2>${escapeXml(heading)}</h2>`]);
    else chapters.at(-1)![1] += `<p>${escapeXml(String(block))}</p>`;
  }
  return createEpubFromChapters(title, chapters);
}
