import { createElement } from '../dom';
import { decodeText } from '../text/decodeText';
import type { DocumentModel, DocumentSource } from '../types';
import { createFlowModel } from '../views/flowView';

const MAX_SECTION_LENGTH = 16_000;
const SOURCE_CODE_PATTERN = /\.(?:json|xml|ya?ml|ini|log|conf|toml|[jt]sx?|py|kt|java|css|sh|sql)$/i;

/** Splits at a line break where there is one, or else at a space. */
function splitSections(text: string): string[] {
  const sections: string[] = [];
  for (let start = 0; start < text.length; start += sections.at(-1)!.length) {
    const section = text.slice(start, start + MAX_SECTION_LENGTH);
    const isLast = start + section.length === text.length;
    const splitIndex = section.lastIndexOf('\n') + 1 || section.lastIndexOf(' ') + 1 || section.search(/.$/su);
    sections.push(isLast ? section : section.slice(0, splitIndex));
  }
  return sections;
}

export function renderText({ bytes, fileName }: DocumentSource): DocumentModel {
  const sections = splitSections(decodeText(bytes));
  const className = SOURCE_CODE_PATTERN.test(fileName) ? 'plain-text source-code' : 'plain-text';
  const getLines = (sectionIndex: number): string[] => sections[sectionIndex]!.replace(/\n$/, '').split('\n');
  return createFlowModel({
    sectionWeights: sections.map(section => section.length),
    getParagraphs: sectionIndex => getLines(sectionIndex).map(text => ({ text })),
    createSection: sectionIndex =>
      createElement('div', className, ...getLines(sectionIndex).map(line => createElement('div', '', line))),
  });
}
