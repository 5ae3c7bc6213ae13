import { createChapter, getChapterParagraphs } from '../html/chapter';
import { decodeText } from '../text/decodeText';
import type { DocumentModel, DocumentSource } from '../types';
import { createFlowModel } from '../views/flowView';

const MARKDOWN_CSS = `
  blockquote { margin-inline: 0; padding-inline-start: 1em; border-inline-start: 3px solid var(--link) }
  code { font-size: 0.85em }
  pre { padding: 0.75em; border: 1px solid var(--separator); border-radius: 12px }`;

function createHtmlModel(html: string, styleSheets: string[] = []): DocumentModel {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const outline = Array.from(page.querySelectorAll('h1, h2, h3'), (heading, index) => ({
    title: heading.textContent.trim(),
    level: Number(heading.localName[1]) - 1,
    position: { sectionIndex: 0, fraction: 0, anchor: (heading.id ||= `heading-${index}`) },
  }));
  return createFlowModel({
    sectionWeights: [1],
    getOutline: () => outline,
    getParagraphs: () => getChapterParagraphs(page),
    createSection: () =>
      createChapter(
        page,
        {
          resolveImage: () => Promise.resolve(null),
          resolveLink: reference =>
            reference.startsWith('#') ? { sectionIndex: 0, fraction: 0, anchor: reference.slice(1) } : null,
        },
        styleSheets,
      ),
  });
}

export function renderHtml({ bytes }: DocumentSource): DocumentModel {
  return createHtmlModel(decodeText(bytes));
}

export async function renderMarkdown({ bytes }: DocumentSource): Promise<DocumentModel> {
  const { Marked } = await import('marked');
  // Form controls are dropped from markup, so a task's state is written as text.
  const marked = new Marked({ renderer: { checkbox: ({ checked }) => (checked ? '☑ ' : '☐ ') } });
  return createHtmlModel(await marked.parse(decodeText(bytes)), [MARKDOWN_CSS]);
}
