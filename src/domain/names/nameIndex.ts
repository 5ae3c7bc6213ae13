import { getHighlightRanges, type HighlightRange } from './highlightRanges';
import { findTermMatches, type NameQuery } from './nameQuery';
import { countBits, createWordMask, isNumeric, splitName } from './nameWords';
import { getPhoneticKeys, type PhoneticEncoder } from './phoneticKeys';
import { Vocabulary, type Term } from './vocabulary';

export interface NameMatch<Item> {
  item: Item;
  /** 1 for the whole name, above 0.9 for exact words of it, and about 0.85 for a word that sounds alike. */
  score: number;
  /** Whether every significant word of the name matched, exactly or not. */
  isWholeName: boolean;
  highlightRanges: HighlightRange[];
}

interface NameSearchOptions {
  limit?: number;
  /** Defaults to 0.6. */
  minScore?: number;
  /** As-you-type search: a query word may be the start or, from three letters, any part of a word. */
  isPrefixSearch?: boolean;
  /** Lets "gm" match "Google Maps". */
  matchesInitials?: boolean;
  /** Leaves `highlightRanges` empty, which is much faster for many matches. */
  omitsHighlights?: boolean;
}

/** A one-to-one assignment of query words to the words of one name. */
export interface NameAlignment<Item> {
  item: Item;
  name: string;
  queryMask: number;
  nameMask: number;
  /** The name's words other than articles and connectors. */
  significantMask: number;
  /** Sum of the similarities of the words in `queryMask`. */
  weight: number;
  isReordered: boolean;
}

interface Entry<Item> {
  item: Item;
  name: string;
  terms: Term[];
  significantMask: number;
}

const CONNECTORS = new Set(['the', 'of', 'and', 'for', 'my', 'de', 'del', 'el', 'la', 'los', 'las', 'mi']);
const DEFAULT_MIN_SCORE = 0.6;
const INITIALS_SIMILARITY = 0.82;

/** Returns the mask of `terms` in `entry` when they start at the single word in `firstWordMask`, otherwise 0. */
function matchSequence(entry: Entry<unknown> | undefined, terms: readonly Term[], firstWordMask: number): number {
  const startIndex = 31 - Math.clz32(firstWordMask);
  for (let index = terms.length - 1; index >= 0; index--) {
    if (entry?.terms[startIndex + index] !== terms[index]) return 0;
  }
  return createWordMask(startIndex, startIndex + terms.length);
}

function scoreAlignment(alignment: NameAlignment<unknown>, requiredMask: number): number {
  const { queryMask, nameMask, significantMask, weight, isReordered } = alignment;
  const nameCoverage = countBits(nameMask & significantMask) / countBits(significantMask);
  const hasFirstWord = (nameMask & (1 | (significantMask & -significantMask))) !== 0;
  const penalty = 0.06 * (1 - nameCoverage) + (hasFirstWord ? 0 : 0.02) + (isReordered ? 0.01 : 0);
  return (weight / countBits(queryMask | requiredMask)) * (1 - penalty);
}

/** An incremental inverted index that matches spoken or typed text against names. */
export class NameIndex<Item> {
  private readonly vocabulary: Vocabulary;
  private readonly entries: (Entry<Item> | undefined)[] = [];

  constructor(phoneticEncoder: PhoneticEncoder = getPhoneticKeys) {
    this.vocabulary = new Vocabulary(phoneticEncoder);
  }

  /** Returns the entry id, for `remove`. An item may be added under several names. */
  add(name: string, item: Item): number {
    const entryId = this.entries.length;
    const words = splitName(name);
    let significantMask = 0;
    let compoundText = '';
    let compoundMask = 0;
    const terms = words.map(({ text, endOffset }, index) => {
      const wordMask = 1 << index;
      const nextWord = words[index + 1];
      if (!nextWord || !CONNECTORS.has(text)) significantMask |= wordMask;
      // A camelCase compound is also indexed whole, so that "watsap" resembles "WhatsApp".
      if (nextWord?.startOffset === endOffset && !isNumeric(text) && !isNumeric(nextWord.text)) {
        compoundText += text;
        compoundMask |= wordMask;
      } else if (compoundMask !== 0) {
        this.vocabulary.addPosting(compoundText + text, entryId, compoundMask | wordMask);
        compoundText = '';
        compoundMask = 0;
      }
      return this.vocabulary.addPosting(text, entryId, wordMask);
    });
    this.entries.push({ item, name, terms, significantMask });
    return entryId;
  }

  remove(entryId: number): void {
    this.entries[entryId] = undefined;
  }

  /** Returns the best match of each matching item, in descending order of score. */
  search(text: string, options: NameSearchOptions = {}): NameMatch<Item>[] {
    const {
      limit = Infinity,
      minScore = DEFAULT_MIN_SCORE,
      isPrefixSearch,
      matchesInitials,
      omitsHighlights,
    } = options;
    const words = splitName(text).map(word => word.text);
    const requiredMask =
      words.reduce((mask, word, index) => (CONNECTORS.has(word) ? mask : mask | (1 << index)), 0) ||
      createWordMask(0, words.length);
    const candidates: { alignment: NameAlignment<Item>; score: number; prefixes: string[] }[] = [];
    const addCandidate = (alignment: NameAlignment<Item>, prefixes: string[]): void => {
      if (isPrefixSearch && (requiredMask & ~alignment.queryMask) !== 0) return;
      const score = scoreAlignment(alignment, requiredMask);
      if (score >= minScore) candidates.push({ alignment, score, prefixes });
    };
    const prefixes = isPrefixSearch ? words : [];
    this.alignQuery({ words, isPrefixSearch }, requiredMask).forEach(alignment => addCandidate(alignment, prefixes));
    if (matchesInitials) {
      const initials = [...words.join('')];
      this.alignInitials(initials, requiredMask).forEach(alignment => addCandidate(alignment, initials));
    }

    const matches = new Map<Item, NameMatch<Item>>();
    for (const { alignment, score, prefixes } of candidates.sort((first, second) => second.score - first.score)) {
      if (matches.size >= limit) break;
      const { item, name, nameMask, significantMask } = alignment;
      if (matches.has(item)) continue;
      const isWholeName = (significantMask & ~nameMask) === 0;
      const highlightRanges = omitsHighlights ? [] : getHighlightRanges(name, nameMask, prefixes);
      matches.set(item, { item, score, isWholeName, highlightRanges });
    }
    return [...matches.values()];
  }

  /** Aligns `query` with each name that matches a word in `anchorMask`, for callers that do their own ranking. */
  alignQuery(query: NameQuery, anchorMask: number): NameAlignment<Item>[] {
    const { entries } = this;
    const alignments: NameAlignment<Item>[] = [];
    // By entry id, the index in `alignments` plus 1.
    const positions = new Int32Array(entries.length);
    const termMatches = findTermMatches(this.vocabulary, query);
    const anchorMatches = termMatches.filter(match => (match.queryMask & anchorMask) !== 0);
    const otherMatches = termMatches.filter(match => (match.queryMask & anchorMask) === 0);

    for (const { terms, queryMask, weight } of [...anchorMatches, ...otherMatches]) {
      const { postings } = terms[0]!;
      const isAnchor = (queryMask & anchorMask) !== 0;
      const isSequence = terms.length > 1;
      for (let index = 0; index < postings.length; index += 2) {
        const entryId = postings[index]!;
        const position = positions[entryId]!;
        if (position === 0 && !isAnchor) continue;
        const entry = entries[entryId];
        const nameMask = isSequence ? matchSequence(entry, terms, postings[index + 1]!) : postings[index + 1]!;
        if (!entry || nameMask === 0) continue;
        if (position === 0) {
          const { item, name, significantMask } = entry;
          positions[entryId] = alignments.push({
            item,
            name,
            queryMask,
            nameMask,
            significantMask,
            weight,
            isReordered: false,
          });
          continue;
        }
        const alignment = alignments[position - 1]!;
        if ((alignment.queryMask & queryMask) === 0 && (alignment.nameMask & nameMask) === 0) {
          alignment.isReordered ||= queryMask > alignment.queryMask !== nameMask > alignment.nameMask;
          alignment.queryMask |= queryMask;
          alignment.nameMask |= nameMask;
          alignment.weight += weight;
        }
      }
    }
    return alignments;
  }

  private alignInitials(initials: readonly string[], queryMask: number): NameAlignment<Item>[] {
    if (initials.length < 2) return [];
    const nameMask = createWordMask(0, initials.length);
    const weight = INITIALS_SIMILARITY * countBits(queryMask);
    return this.entries
      .filter(entry => entry !== undefined)
      .filter(({ terms }) => initials.every((initial, index) => terms[index]?.text[0] === initial))
      .map(({ terms: _terms, ...entry }) => ({ ...entry, queryMask, nameMask, weight, isReordered: false }));
  }
}

export function createNameIndex<Item>(items: Iterable<Item>, getName: (item: Item) => string): NameIndex<Item> {
  const index = new NameIndex<Item>();
  for (const item of items) index.add(getName(item), item);
  return index;
}
