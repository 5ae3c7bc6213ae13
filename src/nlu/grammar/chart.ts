import type { MatchContext, SlotMatch, Token } from '../types';
import type { CompiledGrammar } from './compiledGrammar';
import type { TrieNode } from './phraseTrie';
import type { Capture, EngineClassName, SlotType, Span, WordRole } from './types';

// A part of a pattern begins within these many tokens of either end, which bounds the work for long dictated text.
const HEAD_TOKEN_COUNT = 36;
const TAIL_TOKEN_COUNT = 14;

const NEGATION_SCOPE = 4;
const SLOT_TOKEN_SCORE = 0.5;
const NO_CAPTURES: readonly Capture[] = [];

/** The start of a span, and what its typed slots have scored and captured. */
type Prefix = Omit<Span, 'endIndex'>;

/** The spans that the parts of patterns cover in one token sequence, computed on demand. */
export class Chart {
  readonly roles: WordRole[] = [];
  /** For each token, its text and its lemmas as patterns spell them. */
  readonly symbols: string[][] = [];
  /** The indexes at which a part can begin. */
  readonly startIndexes: number[] = [];
  readonly headEndIndex = HEAD_TOKEN_COUNT;
  readonly tailStartIndex: number;
  private readonly spanCache = new Map<TrieNode, Span[]>();
  private readonly slotCache = new Map<SlotType, (SlotMatch<unknown> | null)[]>();

  constructor(
    readonly grammar: CompiledGrammar,
    readonly source: string,
    readonly tokens: readonly Token[],
    readonly context: MatchContext,
  ) {
    this.tailStartIndex = tokens.length - TAIL_TOKEN_COUNT;
    tokens.forEach(({ kind, text }, index) => {
      const symbols = [text];
      for (const lemma of grammar.findLemmas(tokens, index)) symbols.push(grammar.getLemmaSymbol(lemma));
      this.symbols.push(symbols);
      this.roles.push(kind === 'symbol' ? 'filler' : (grammar.roles.get(text) ?? 'content'));
      if (index < this.headEndIndex || index >= this.tailStartIndex) this.startIndexes.push(index);
    });
  }

  getSourceText(startIndex: number, endIndex: number): string {
    return this.source.slice(this.tokens[startIndex]!.startOffset, this.tokens[endIndex - 1]!.endOffset);
  }

  /** Returns every span of the phrases in `root`, in order of `startIndex`. */
  getSpans(root: TrieNode): readonly Span[] {
    let spans = this.spanCache.get(root);
    if (spans) return spans;
    this.spanCache.set(root, (spans = []));
    const firstSymbols = root.getFirstSymbols();
    const { startIndexes } = this;
    for (let position = 0; position < startIndexes.length; position++) {
      const startIndex = startIndexes[position]!;
      const symbols = this.symbols[startIndex]!;
      let canStart = firstSymbols === null;
      for (let index = 0; index < symbols.length && !canStart; index++) canStart = firstSymbols!.has(symbols[index]!);
      if (canStart) this.collectSpans(root, startIndex, spans);
    }
    return spans;
  }

  /** Appends the spans of `root` that begin at `startIndex` to `spans`. */
  collectSpans(root: TrieNode, startIndex: number, spans: Span[]): void {
    this.followTrie(root, startIndex, { startIndex, score: 0, captures: NO_CAPTURES }, spans, startIndex + 1);
  }

  findLongestSpan(root: TrieNode, startIndex: number): Span | null {
    if (startIndex >= this.headEndIndex && startIndex < this.tailStartIndex) return null;
    const spans: Span[] = [];
    this.collectSpans(root, startIndex, spans);
    return spans.length === 0 ? null : spans.reduce((best, span) => (span.endIndex > best.endIndex ? span : best));
  }

  /** Returns the leftmost longest spans of a class, without overlaps. */
  findClassSpans(reference: `<${EngineClassName}>`): Span[] {
    const spans: Span[] = [];
    for (const span of this.getSpans(this.grammar.getTrie(reference))) {
      const last = spans.at(-1);
      if (!last || span.startIndex >= last.endIndex) spans.push(span);
      else if (span.startIndex === last.startIndex && span.endIndex > last.endIndex) spans[spans.length - 1] = span;
    }
    return spans;
  }

  /** Returns whether a negation governs the token at `index`, as in "I don't want to delete". */
  isNegated(index: number): boolean {
    for (let previous = index - 1; previous >= Math.max(index - NEGATION_SCOPE, 0); previous--) {
      if (
        this.roles[previous] === 'filler' ||
        this.roles[previous] === 'frame' ||
        this.tokens[previous]!.kind === 'symbol'
      )
        break;
      if (this.grammar.roles.get(this.tokens[previous]!.text) === 'negation') return true;
    }
    return false;
  }

  parseSlot(slotType: SlotType, index: number): SlotMatch<unknown> | null {
    if (index >= this.tokens.length) return null;
    let matches = this.slotCache.get(slotType);
    if (!matches) this.slotCache.set(slotType, (matches = []));
    const cached = matches[index];
    return cached === undefined ? (matches[index] = slotType.parse(this.tokens, index, this.context)) : cached;
  }

  private hasMatch(root: TrieNode, index: number, prefix: Prefix): boolean {
    const spans: Span[] = [];
    this.followTrie(root, index, prefix, spans, index);
    return spans.length > 0;
  }

  private followTrie(node: TrieNode, index: number, prefix: Prefix, spans: Span[], minEndIndex: number): void {
    const { words, slots, guards, accepted } = node.getTransitions();
    const { startIndex } = prefix;
    if (accepted && index >= minEndIndex) {
      const captures = prefix.captures.length === 0 ? accepted.constants : [...accepted.constants, ...prefix.captures];
      spans.push({ startIndex, endIndex: index, score: prefix.score + accepted.score, captures });
    }

    if (words.size > 0 && index < this.tokens.length) {
      // A hyphen inside a span is skipped, as in "to-do".
      const isHyphen = index > startIndex && this.tokens[index]!.text === '-' && index + 1 < this.tokens.length;
      const wordIndex = isHyphen ? index + 1 : index;
      const symbols = this.symbols[wordIndex]!;
      for (let symbolIndex = 0; symbolIndex < symbols.length; symbolIndex++) {
        const target = words.get(symbols[symbolIndex]!);
        if (target) this.followTrie(target, wordIndex + 1, prefix, spans, minEndIndex);
      }
    }

    for (let slotIndex = 0; slotIndex < slots.length; slotIndex++) {
      const { slotName, slotType, target } = slots[slotIndex]!;
      const match = this.parseSlot(slotType, index);
      if (!match) continue;
      const value = slotType.capturesText ? this.getSourceText(index, match.endIndex) : match.value;
      const score = prefix.score + SLOT_TOKEN_SCORE * (1 + match.endIndex - index);
      const captures = [...prefix.captures, { slotName, value, slotType }];
      this.followTrie(target, match.endIndex, { startIndex, score, captures }, spans, minEndIndex);
    }

    for (let guardIndex = 0; guardIndex < guards.length; guardIndex++) {
      const { excluded, target } = guards[guardIndex]!;
      if (!this.hasMatch(excluded, index, prefix)) this.followTrie(target, index, prefix, spans, minEndIndex);
    }
  }
}
