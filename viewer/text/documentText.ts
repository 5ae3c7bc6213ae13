import type { PageReply } from '../../contracts/viewer';
import type { TextSource } from '../types';

/** Stands for a hyphen that only splits a word across lines. */
export const SOFT_HYPHEN = '\u00ad';

/** Returns the length of `text` in the unit of `TextPoint` offsets. */
export function countNonWhitespace(text: string): number {
  return text.replace(/\s+/g, '').length;
}

export async function getSectionText(source: TextSource, sectionIndex: number): Promise<string> {
  return (await source.getParagraphs(sectionIndex)).map(({ text }) => text).join('\n');
}

/** Returns the first `maxLength` code units of the document, and reads no further than that. */
export async function collectText(source: TextSource, maxLength: number): Promise<PageReply> {
  let text = '';
  for (let sectionIndex = 0; sectionIndex < source.sectionCount && text.length <= maxLength; sectionIndex++) {
    const sectionText = (await getSectionText(source, sectionIndex)).replaceAll(SOFT_HYPHEN, '');
    if (/\S/.test(sectionText)) text += (text && '\n') + sectionText;
  }
  return { text: text.slice(0, maxLength).toWellFormed(), isTruncated: text.length > maxLength };
}
