import { distance } from 'fastest-levenshtein';
import { appendToGroup } from '../groups';
import { countBits } from './nameWords';

const SEPARATOR = '\n';

function getLetterMask(text: string): number {
  let mask = 0;
  for (let index = 0; index < text.length; index++) mask |= 1 << (text.charCodeAt(index) % 30);
  return mask;
}

/** Returns the Levenshtein distance, except that one transposition counts as one edit. */
function countEdits(first: string, second: string): number {
  const editCount = distance(first, second);
  if (editCount !== 2 || first.length !== second.length) return editCount;
  let index = 0;
  while (first[index] === second[index]) index++;
  const transposed = first.slice(0, index) + first.charAt(index + 1) + first.charAt(index) + first.slice(index + 2);
  return transposed === second ? 1 : 2;
}

/** Terms of one length, searchable by substring and by edit distance. Results are in insertion order. */
export class TermGroup<Term extends { text: string }> {
  private readonly terms: Term[] = [];
  /** Computed when a term is first a candidate. */
  private readonly letterMasks: number[] = [];
  /** Lets one native `indexOf` search all terms. */
  private joinedText = '';
  /** Term indexes by each third of the term. Two edits leave at least one third intact. */
  private readonly indexesByPrefix = new Map<string, number[]>();
  private readonly indexesByInfix = new Map<string, number[]>();
  private readonly indexesBySuffix = new Map<string, number[]>();
  private readonly termLength: number;
  private readonly affixLength: number;

  constructor(termLength: number) {
    this.termLength = termLength;
    this.affixLength = Math.round(termLength / 3);
  }

  addTerm(term: Term): void {
    const { termLength, affixLength } = this;
    const { text } = term;
    const index = this.terms.push(term) - 1;
    this.letterMasks.push(0);
    this.joinedText += text + SEPARATOR;
    appendToGroup(this.indexesByPrefix, text.slice(0, affixLength), index);
    appendToGroup(this.indexesByInfix, text.slice(affixLength, termLength - affixLength), index);
    appendToGroup(this.indexesBySuffix, text.slice(termLength - affixLength), index);
  }

  visitContainingTerms(text: string, visitTerm: (term: Term) => void): void {
    const stride = this.termLength + SEPARATOR.length;
    for (let offset = this.joinedText.indexOf(text); offset >= 0;) {
      const index = Math.floor(offset / stride);
      visitTerm(this.terms[index]!);
      offset = this.joinedText.indexOf(text, (index + 1) * stride);
    }
  }

  /** Requires a `termLength` of at least 3. */
  findMisspellings(text: string, maxEditCount: 1 | 2): { term: Term; editCount: number }[] {
    const { terms, letterMasks } = this;
    const letterMask = getLetterMask(text);
    // An edit that only makes up for the difference in length cannot both add and remove a letter.
    const maxAddedCount = maxEditCount - Math.max(text.length - this.termLength, 0);
    const maxRemovedCount = maxEditCount - Math.max(this.termLength - text.length, 0);
    const editCounts = new Map<number, number>();
    for (const indexes of this.listCandidates(text, maxEditCount)) {
      for (let position = 0; position < indexes.length; position++) {
        const index = indexes[position]!;
        const termMask = (letterMasks[index] ||= getLetterMask(terms[index]!.text));
        // Each `mask &= mask - 1` clears one bit. Most candidates fail here, before any call.
        let addedMask = termMask & ~letterMask;
        if (maxAddedCount > 0) addedMask &= addedMask - 1;
        if (maxAddedCount > 1) addedMask &= addedMask - 1;
        if (addedMask !== 0 || countBits(letterMask & ~termMask) > maxRemovedCount) continue;
        const editCount = countEdits(text, terms[index]!.text);
        if (editCount <= maxEditCount) editCounts.set(index, editCount);
      }
    }
    return [...editCounts]
      .sort((first, second) => first[0] - second[0])
      .map(([index, editCount]) => ({ term: terms[index]!, editCount }));
  }

  /** Returns lists of term indexes that together contain every term within `maxEditCount` edits of `text`. */
  private listCandidates(text: string, maxEditCount: number): number[][] {
    const { termLength, affixLength } = this;
    const lists = [
      this.indexesByPrefix.get(text.slice(0, affixLength)),
      this.indexesBySuffix.get(text.slice(-affixLength)),
    ];
    // With one edit in each affix, the infix is shifted by at most one letter from either end.
    for (const shift of maxEditCount === 2 ? [-1, 0, 1] : []) {
      if (Math.abs(text.length - termLength - shift) > 1) continue;
      lists.push(this.indexesByInfix.get(text.slice(affixLength + shift, termLength - affixLength + shift)));
    }
    return lists.filter(indexes => indexes !== undefined);
  }
}
