import { getHighlightRanges, type HighlightRange } from './highlightRanges';
import { findTermMatches, type NameQuery, type TermMatch } from './nameQuery';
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

/** A one-to-one assignment of query words to the words of a name. Names that match alike can share one. */
export interface NameAlignment {
  queryMask: number;
  nameMask: number;
  /** Sum of the similarities of the words in `queryMask`. */
  weight: number;
  isReordered: boolean;
}

interface Entry<Item> {
  item: Item;
  name: string;
  terms: Term[];
  /** The name's words other than articles and connectors. */
  significantMask: number;
}

type AlignmentVisitor<Item> = (entry: Entry<Item>, alignment: NameAlignment) => void;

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

/** Returns `alignment` with the words of `match` assigned to `nameMask`, unless it already uses a word of either. */
function extendAlignment(alignment: NameAlignment | undefined, match: TermMatch, nameMask: number): NameAlignment {
  const { queryMask, weight } = match;
  if (!alignment) return { queryMask, nameMask, weight, isReordered: false };
  if ((alignment.queryMask & queryMask) !== 0 || (alignment.nameMask & nameMask) !== 0) return alignment;
  return {
    queryMask: alignment.queryMask | queryMask,
    nameMask: alignment.nameMask | nameMask,
    weight: alignment.weight + weight,
    isReordered: alignment.isReordered || queryMask > alignment.queryMask !== nameMask > alignment.nameMask,
  };
}

function scoreAlignment(alignment: NameAlignment, significantMask: number, requiredMask: number): number {
  const { queryMask, nameMask, weight, isReordered } = alignment;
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
    const candidates: { entry: Entry<Item>; nameMask: number; score: number; prefixes: string[] }[] = [];
    const createCollector =
      (prefixes: string[]): AlignmentVisitor<Item> =>
      (entry, alignment) => {
        if (isPrefixSearch && (requiredMask & ~alignment.queryMask) !== 0) return;
        const score = scoreAlignment(alignment, entry.significantMask, requiredMask);
        if (score >= minScore) candidates.push({ entry, nameMask: alignment.nameMask, score, prefixes });
      };
    this.alignQuery({ words, isPrefixSearch }, requiredMask, createCollector(isPrefixSearch ? words : []));
    if (matchesInitials) {
      const initials = [...words.join('')];
      this.alignInitials(initials, requiredMask, createCollector(initials));
    }

    const matches = new Map<Item, NameMatch<Item>>();
    for (const { entry, nameMask, score, prefixes } of candidates.sort((first, second) => second.score - first.score)) {
      if (matches.size >= limit) break;
      const { item, name, significantMask } = entry;
      if (matches.has(item)) continue;
      const isWholeName = (significantMask & ~nameMask) === 0;
      const highlightRanges = omitsHighlights ? [] : getHighlightRanges(name, nameMask, prefixes);
      matches.set(item, { item, score, isWholeName, highlightRanges });
    }
    return [...matches.values()];
  }

  /** Aligns `query` with each name that matches a word in `anchorMask`, for callers that do their own ranking. */
  alignQuery(query: NameQuery, anchorMask: number, visitAlignment: AlignmentVisitor<Item>): void {
    const { entries } = this;
    const alignedIds: number[] = [];
    const alignments: (NameAlignment | undefined)[] = [undefined];
    const alignmentIndexesById = new Int32Array(entries.length);
    const termMatches = findTermMatches(this.vocabulary, query);
    const anchorMatches = termMatches.filter(match => (match.queryMask & anchorMask) !== 0);
    const otherMatches = termMatches.filter(match => (match.queryMask & anchorMask) === 0);
    // Consecutive postings that extend one alignment in the same way share the result.
    let previousMatch: TermMatch | undefined;
    let previousAlignmentIndex = 0;
    let previousNameMask = 0;

    for (const match of [...anchorMatches, ...otherMatches]) {
      const { terms } = match;
      const { postings } = terms[0]!;
      const isAnchor = (match.queryMask & anchorMask) !== 0;
      const isSequence = terms.length > 1;
      if (match.queryMask !== previousMatch?.queryMask || match.weight !== previousMatch.weight) previousNameMask = 0;
      previousMatch = match;
      for (let index = 0; index < postings.length; index += 2) {
        const entryId = postings[index]!;
        const alignmentIndex = alignmentIndexesById[entryId]!;
        if (alignmentIndex === 0 && !isAnchor) continue;
        const wordMask = postings[index + 1]!;
        const nameMask = isSequence ? matchSequence(entries[entryId], terms, wordMask) : wordMask;
        if (nameMask === 0) continue;
        if (alignmentIndex === 0) alignedIds.push(entryId);
        if (alignmentIndex !== previousAlignmentIndex || nameMask !== previousNameMask) {
          alignments.push(extendAlignment(alignments[alignmentIndex], match, nameMask));
          previousAlignmentIndex = alignmentIndex;
          previousNameMask = nameMask;
        }
        alignmentIndexesById[entryId] = alignments.length - 1;
      }
    }
    for (let index = 0; index < alignedIds.length; index++) {
      const entryId = alignedIds[index]!;
      const entry = entries[entryId];
      if (entry) visitAlignment(entry, alignments[alignmentIndexesById[entryId]!]!);
    }
  }

  private alignInitials(initials: readonly string[], queryMask: number, visitAlignment: AlignmentVisitor<Item>): void {
    if (initials.length < 2) return;
    const nameMask = createWordMask(0, initials.length);
    const alignment = { queryMask, nameMask, weight: INITIALS_SIMILARITY * countBits(queryMask), isReordered: false };
    this.entries.forEach(entry => {
      if (entry && initials.every((initial, index) => entry.terms[index]?.text[0] === initial)) {
        visitAlignment(entry, alignment);
      }
    });
  }
}

export function createNameIndex<Item>(items: Iterable<Item>, getName: (item: Item) => string): NameIndex<Item> {
  const index = new NameIndex<Item>();
  for (const item of items) index.add(getName(item), item);
  return index;
}
