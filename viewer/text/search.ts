import { MAX_MATCH_COUNT } from '../../contracts/viewerLimits';
import type { TextRange, TextSource } from '../types';
import { memoizeByKey } from '../utilities';
import { countNonWhitespace, getSectionText, SOFT_HYPHEN } from './documentText';

const MAX_BLOCKING_DURATION_MS = 30;

const foldCharacter = memoizeByKey((character: string): string => {
  const baseCharacter = character.normalize('NFD').replace(/\p{M}/gu, '').replace(/[‘’]/, "'").replace(/[“”]/, '"');
  return baseCharacter.length === 1 ? baseCharacter : character;
});

/** Removes case, accents and typographic quotes, and keeps every offset. */
function foldText(text: string): string {
  return text.replace(/[\u00c0-\u201d]/g, foldCharacter).toLowerCase();
}

/** Returns a regular expression source for each character of `text`. */
export function escapeCharacters(text: string): string[] {
  return Array.from(text, character => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'));
}

function compileQuery(query: string): RegExp {
  const words = foldText(query.normalize().trim()).split(/\s+/);
  const compileWord = (word: string): string => escapeCharacters(word).join(`[${SOFT_HYPHEN}\\p{M}]*`);
  return new RegExp(words.map(compileWord).join('\\p{M}*\\s+'), 'gu');
}

/** Returns the first `MAX_MATCH_COUNT` occurrences of `query`, ignoring case, accents and line breaks. */
export async function findMatches(source: TextSource, query: string, signal?: AbortSignal): Promise<TextRange[]> {
  if (query.trim() === '') return [];
  const pattern = compileQuery(query);
  const matches: TextRange[] = [];
  let yieldedAt = performance.now();
  for (let sectionIndex = 0; sectionIndex < source.sectionCount && !signal?.aborted; sectionIndex++) {
    const text = foldText(await getSectionText(source, sectionIndex));
    let previousIndex = 0;
    let start = 0;
    for (const { 0: matchedText, index } of text.matchAll(pattern)) {
      start += countNonWhitespace(text.slice(previousIndex, index));
      previousIndex = index;
      matches.push({ sectionIndex, start, end: start + countNonWhitespace(matchedText) });
      if (matches.length === MAX_MATCH_COUNT) return matches;
    }
    if (performance.now() - yieldedAt > MAX_BLOCKING_DURATION_MS) {
      await new Promise(resolve => setTimeout(resolve));
      yieldedAt = performance.now();
    }
  }
  return matches;
}
