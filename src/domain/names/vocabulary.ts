import { appendToGroup } from '../groups';
import { isNumeric } from './nameWords';
import { PhoneticIndex } from './phoneticIndex';
import type { PhoneticEncoder } from './phoneticKeys';
import { TermGroup } from './termGroup';

/** A distinct word of the indexed names. */
export interface Term {
  text: string;
  /** Flat pairs of an entry id and the mask of the words that the term covers in that entry's name. */
  postings: number[];
}

const INFLECTION_SIMILARITY = 0.94;
const PHONETIC_SIMILARITY = 0.9;
const ABBREVIATION_SIMILARITY = 0.72;
const STEM_SIMILARITY = 0.76;
const MIN_TYPED_INFIX_LENGTH = 3;
const MIN_SPOKEN_INFIX_LENGTH = 5;
const MIN_STEM_LENGTH = 5;
const MIN_FUZZY_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 7;
const MAX_FUZZY_LENGTH = 40;

/** Returns the possible English and Spanish singular and plural forms of `word`. */
function listInflections(word: string): string[] {
  const forms = [`${word}s`, word.replace(/s$/, ''), word.replace(/y$/, 'ies'), word.replace(/ies$/, 'y')];
  forms.push(word.replace(/([dhlnrsxz])$/, '$1es'), word.replace(/([dhlnrsxz])es$/, '$1'));
  return forms.filter(form => Math.min(form.length, word.length) >= 3);
}

/** Scores `text` as a part of the longer `word`: its start, or a later word of "carinsurancepolicy". */
function scoreContainment(text: string, word: string, isPrefixSearch: boolean): number {
  const coverage = text.length / word.length;
  if (word.startsWith(text)) return isPrefixSearch ? 0.91 + 0.08 * coverage : 0.74 + 0.16 * coverage;
  const minLength = isPrefixSearch ? MIN_TYPED_INFIX_LENGTH : MIN_SPOKEN_INFIX_LENGTH;
  // Fewer than three leading letters are a prefix that changes the meaning, as in "unsigned".
  return text.length >= minLength && word.includes(text, isPrefixSearch ? 1 : 3) ? 0.73 + 0.14 * coverage : 0;
}

/** The distinct words of an index. Approximate matching runs once per term, not once per name. */
export class Vocabulary {
  private readonly termsByText = new Map<string, Term>();
  private readonly groupsByLength = new Map<number, TermGroup<Term>>();
  private readonly numericTermsByInitial = new Map<string, Term[]>();
  private readonly phoneticIndex: PhoneticIndex<Term>;

  constructor(phoneticEncoder: PhoneticEncoder) {
    this.phoneticIndex = new PhoneticIndex(phoneticEncoder);
  }

  getTerm(text: string): Term | undefined {
    return this.termsByText.get(text);
  }

  addPosting(text: string, entryId: number, wordMask: number): Term {
    const existingTerm = this.termsByText.get(text);
    if (existingTerm) {
      existingTerm.postings.push(entryId, wordMask);
      return existingTerm;
    }
    const term: Term = { text, postings: [entryId, wordMask] };
    this.termsByText.set(text, term);
    if (isNumeric(text)) {
      appendToGroup(this.numericTermsByInitial, text.charAt(0), term);
      return term;
    }
    let group = this.groupsByLength.get(text.length);
    if (!group) this.groupsByLength.set(text.length, (group = new TermGroup(text.length)));
    group.addTerm(term);
    this.phoneticIndex.addTerm(term);
    return term;
  }

  /** Returns the terms other than `text` that resemble it, with similarities below 1. Numbers resemble nothing. */
  findSimilarTerms(text: string, isPrefixSearch: boolean): Map<Term, number> {
    const similarities = new Map<Term, number>();
    const addTerm = (term: Term | undefined, similarity: number): void => {
      if (term && term.text !== text && similarity > (similarities.get(term) ?? 0)) similarities.set(term, similarity);
    };
    if (text.length > MAX_FUZZY_LENGTH) return similarities;
    if (isNumeric(text)) {
      for (const term of (isPrefixSearch && this.numericTermsByInitial.get(text.charAt(0))) || []) {
        if (term.text.startsWith(text)) addTerm(term, scoreContainment(text, term.text, true));
      }
      return similarities;
    }

    for (const form of listInflections(text)) addTerm(this.getTerm(form), INFLECTION_SIMILARITY);
    for (const term of this.phoneticIndex.findTerms(text)) addTerm(term, PHONETIC_SIMILARITY);
    if (isPrefixSearch || text.length >= MIN_FUZZY_LENGTH) {
      // Without its final vowel, "vaccine" is the start of "vaccination".
      const stem = text.length > MIN_STEM_LENGTH ? text.replace(/[aeo]$/, '') : text;
      const addContainingTerm = (term: Term): void => {
        addTerm(term, scoreContainment(text, term.text, isPrefixSearch));
        if (stem !== text && term.text.length > text.length + 1 && term.text.startsWith(stem))
          addTerm(term, STEM_SIMILARITY);
      };
      this.groupsByLength.forEach((group, length) => {
        if (length > stem.length) group.visitContainingTerms(stem, addContainingTerm);
      });
    }
    for (let length = MIN_FUZZY_LENGTH; length < text.length; length++) {
      addTerm(this.getTerm(text.slice(0, length)), ABBREVIATION_SIMILARITY);
    }
    if (text.length >= MIN_FUZZY_LENGTH) this.visitMisspellings(text, addTerm);
    return similarities;
  }

  /** Returns the sequences of 2 to `maxTermCount` terms that spell `text`. */
  findSegmentations(text: string, maxTermCount = 4): Term[][] {
    const segmentations: Term[][] = [];
    if (maxTermCount < 2 || text.length > MAX_FUZZY_LENGTH || isNumeric(text)) return segmentations;
    for (let length = 1; length < text.length; length++) {
      const head = this.getTerm(text.slice(0, length));
      if (!head) continue;
      const tail = this.getTerm(text.slice(length));
      if (tail) segmentations.push([head, tail]);
      for (const terms of this.findSegmentations(text.slice(length), maxTermCount - 1)) {
        segmentations.push([head, ...terms]);
      }
    }
    return segmentations;
  }

  private visitMisspellings(text: string, visitTerm: (term: Term, similarity: number) => void): void {
    const maxEditCount = text.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
    for (let length = text.length - maxEditCount; length <= text.length + maxEditCount; length++) {
      for (const { term, editCount } of this.groupsByLength.get(length)?.findMisspellings(text, maxEditCount) ?? []) {
        visitTerm(term, Math.min(PHONETIC_SIMILARITY, 1 - editCount / Math.max(length, text.length)));
      }
    }
  }
}
