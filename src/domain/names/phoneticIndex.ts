import { appendToGroup } from '../groups';
import type { PhoneticEncoder } from './phoneticKeys';

const MIN_PHONETIC_LENGTH = 3;
const BATCH_SIZE = 256;

/** Finds the terms that sound like a word. Terms are encoded in batches, and the last batch by the next search. */
export class PhoneticIndex<Term extends { text: string }> {
  /** One map per kind of key. */
  private readonly termsByKey: Map<string | null, Term[]>[] = [];
  private readonly pendingTerms: Term[] = [];
  private readonly encodeWords: PhoneticEncoder;

  constructor(encodeWords: PhoneticEncoder) {
    this.encodeWords = encodeWords;
  }

  addTerm(term: Term): void {
    if (term.text.length >= MIN_PHONETIC_LENGTH && this.pendingTerms.push(term) === BATCH_SIZE)
      this.encodePendingTerms();
  }

  findTerms(text: string): Term[] {
    if (text.length < MIN_PHONETIC_LENGTH) return [];
    if (this.pendingTerms.length > 0) this.encodePendingTerms();
    return this.encodeWords([text]).flatMap(([key = null], kindIndex) => this.termsByKey[kindIndex]?.get(key) ?? []);
  }

  private encodePendingTerms(): void {
    const terms = this.pendingTerms.splice(0);
    this.encodeWords(terms.map(term => term.text)).forEach((keys, kindIndex) => {
      const termsByKey = (this.termsByKey[kindIndex] ??= new Map<string | null, Term[]>());
      keys.forEach((key, index) => {
        if (key !== null) appendToGroup(termsByKey, key, terms[index]!);
      });
    });
  }
}
