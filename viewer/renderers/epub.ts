import type { OutlineEntry, Position } from '../../contracts/viewer';
import { parseXml } from '../dom';
import { DocumentError } from '../errors';
import type { Archive } from '../formats/archive';
import { createImageResolver } from '../formats/archiveImages';
import { createChapter, getChapterParagraphs } from '../html/chapter';
import type { DocumentModel, DocumentSource } from '../types';
import { memoizeByKey } from '../utilities';
import { createFlowModel } from '../views/flowView';

const ARCHIVE_URL = 'https://book.invalid/';
/** The pages of a comic can be pictures instead of XHTML. */
const PICTURE_NAME_PATTERN = /[^/]+\.(?:jpe?g|png|gif|webp)$/i;
const BOOK_CSS = 'html { font-family: "Noto Serif", Georgia, serif; font-size: 1.06rem }';

interface BookPackage {
  chapterPaths: string[];
  /** The EPUB 3 navigation document, or else the EPUB 2 NCX file. */
  contentsPath?: string;
}

/** Resolves `reference` against the entry at `basePath`. The path is empty for an external or malformed reference. */
function resolveReference(reference: string, basePath: string): { path: string; anchor?: string } {
  try {
    const url = new URL(reference, ARCHIVE_URL + basePath.split('/').map(encodeURIComponent).join('/'));
    if (!url.href.startsWith(ARCHIVE_URL)) return { path: '' };
    return { path: decodeURIComponent(url.pathname.slice(1)), anchor: decodeURIComponent(url.hash.slice(1)) };
  } catch {
    return { path: '' };
  }
}

async function readPackage(archive: Archive): Promise<BookPackage> {
  const container = parseXml(await archive.readText('META-INF/container.xml'));
  const packagePath = container.querySelector('rootfile')?.getAttribute('full-path') ?? '';
  const packageDocument = parseXml(await archive.readText(packagePath));
  const getItemPath = (item?: Element | null): string | undefined =>
    item ? resolveReference(item.getAttribute('href') ?? '', packagePath).path : undefined;
  const itemsById = new Map(Array.from(packageDocument.querySelectorAll('manifest > item'), item => [item.id, item]));
  return {
    chapterPaths: Array.from(packageDocument.querySelectorAll('spine > itemref'))
      .map(itemReference => getItemPath(itemsById.get(itemReference.getAttribute('idref') ?? '')) ?? '')
      .filter(archive.hasEntry),
    contentsPath: getItemPath(
      packageDocument.querySelector('item[properties~=nav]') ??
        packageDocument.querySelector('item[media-type*=dtbncx]'),
    ),
  };
}

/** Font obfuscation also appears in encryption.xml, so only an encrypted chapter means DRM. */
async function assertUnencrypted(archive: Archive, chapterPaths: string[]): Promise<void> {
  if (!archive.hasEntry('META-INF/encryption.xml')) return;
  for (const reference of parseXml(await archive.readText('META-INF/encryption.xml')).querySelectorAll(
    'CipherReference',
  )) {
    const { path } = resolveReference(reference.getAttribute('URI') ?? '', '');
    if (chapterPaths.includes(path)) throw new DocumentError('encrypted', `chapter ${path} is encrypted`);
  }
}

/** Chapters should be XHTML, but many books have ones that only the HTML parser accepts. */
async function readMarkup(archive: Archive, path: string): Promise<Document> {
  const pictureName = PICTURE_NAME_PATTERN.exec(path)?.[0];
  const markup = pictureName ? `<img src="${encodeURIComponent(pictureName)}">` : await archive.readText(path);
  const chapter = new DOMParser().parseFromString(markup, 'application/xhtml+xml');
  const isWellFormed = chapter.documentElement.namespaceURI !== null && !chapter.querySelector('parsererror');
  return isWellFormed ? chapter : new DOMParser().parseFromString(markup, 'text/html');
}

function countAncestors(element: Element, selector: string): number {
  const ancestor = element.parentElement?.closest(selector);
  return ancestor ? 1 + countAncestors(ancestor, selector) : 0;
}

export async function renderEpub({ getArchive }: DocumentSource): Promise<DocumentModel> {
  const archive = await getArchive();
  const { chapterPaths, contentsPath } = await readPackage(archive);
  await assertUnencrypted(archive, chapterPaths);
  const resolveImage = createImageResolver(archive);

  function resolveLink(reference: string, basePath: string): Position | null {
    const { path, anchor } = resolveReference(reference, basePath);
    const sectionIndex = chapterPaths.indexOf(path);
    return sectionIndex < 0 ? null : { sectionIndex, fraction: 0, anchor };
  }

  async function getOutline(): Promise<OutlineEntry[]> {
    if (!contentsPath) return [];
    const contents = await readMarkup(archive, contentsPath);
    const root = contents.querySelector('nav[*|type~=toc]') ?? contents.querySelector('nav, navMap');
    return Array.from(root?.querySelectorAll('a[href], content') ?? []).flatMap(link => {
      const position = resolveLink(link.getAttribute('href') ?? link.getAttribute('src') ?? '', contentsPath);
      const label = link.localName === 'a' ? link : link.parentElement?.querySelector('navLabel');
      const title = label?.textContent.replace(/\s+/g, ' ').trim();
      return position && title ? { title, level: countAncestors(link, 'li, navPoint'), position } : [];
    });
  }

  return createFlowModel({
    sectionWeights: chapterPaths.map(archive.getSize),
    getOutline,
    getParagraphs: memoizeByKey(async (index: number) =>
      getChapterParagraphs(await readMarkup(archive, chapterPaths[index]!)),
    ),
    async createSection(chapterIndex) {
      const chapterPath = chapterPaths[chapterIndex]!;
      const chapter = await readMarkup(archive, chapterPath);
      const styleSheetReads = Array.from(chapter.querySelectorAll('link[rel=stylesheet i]'))
        .map(link => resolveReference(link.getAttribute('href') ?? '', chapterPath).path)
        .filter(archive.hasEntry)
        .map(path => archive.readText(path));
      return createChapter(
        chapter,
        {
          resolveImage: reference => resolveImage(resolveReference(reference, chapterPath).path),
          resolveLink: reference => resolveLink(reference, chapterPath),
        },
        [BOOK_CSS, ...(await Promise.all(styleSheetReads))],
      );
    },
  });
}
