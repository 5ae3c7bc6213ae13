import type { MatchContext, SlotMatch, Token } from '../types';
import type { CompiledGrammar } from './compiledGrammar';
import type { Transitions, TrieNode } from './phraseTrie';
import { ENGINE_CLASS_NAMES } from './types';
import type { Capture, EngineClassName, Precondition, SlotType, Span, WordRole } from './types';

// A part of a pattern begins within these many tokens of either end, which bounds the work for long dictated text.
const HEAD_TOKEN_COUNT = 36;
const TAIL_TOKEN_COUNT = 14;

const NEGATION_SCOPE = 4;
const SLOT_TOKEN_SCORE = 0.5;
const NO_CAPTURES: readonly Capture[] = [];
const NO_INDEXES: readonly number[] = [];
const NO_SPANS: readonly Span[] = [];

/** Results of one parser by start index. `undefined` means not parsed yet. */
type SlotMatches = (SlotMatch<unknown> | null | undefined)[];

/** The spans that the parts of patterns cover in one token sequence, computed on demand. */
export class Chart {
  readonly roles: WordRole[] = [];
  /** For each token, its text and its lemmas as patterns spell them. */
  readonly symbols: string[][] = [];
  /** The elements of `symbols` in token order, followed by those that `addSymbol` added after construction. */
  readonly allSymbols: string[] = [];
  /** The anchored patterns and engine classes whose required words occur. */
  readonly patternIds: readonly number[];
  readonly headEndIndex = HEAD_TOKEN_COUNT;
  readonly tailStartIndex: number;
  /** The token index of each of `allSymbols`. */
  private readonly tokenIndexes: number[] = [];
  private allIndexes: number[] | undefined;
  private readonly hasNegation: boolean;
  private readonly preconditionCache = new Map<Precondition, boolean>();
  private readonly spanCache = new Map<TrieNode, readonly Span[]>();
  private readonly slotCache = new Map<SlotType['parse'], SlotMatches>();

  constructor(
    readonly grammar: CompiledGrammar,
    readonly source: string,
    readonly tokens: readonly Token[],
    readonly context: MatchContext,
  ) {
    this.tailStartIndex = tokens.length - TAIL_TOKEN_COUNT;
    const { roles, symbols, allSymbols, tokenIndexes } = this;
    for (let index = 0; index < tokens.length; index++) {
      const { kind, text } = tokens[index]!;
      roles[index] = kind === 'symbol' ? 'filler' : (grammar.roles.get(text) ?? 'content');
      symbols[index] = [text];
      allSymbols.push(text);
      tokenIndexes.push(index);
      const lemmas = grammar.findLemmas(tokens, index);
      for (let lemmaIndex = 0; lemmaIndex < lemmas.length; lemmaIndex++)
        this.addSymbol(index, grammar.getLemmaSymbol(lemmas[lemmaIndex]!));
    }
    this.hasNegation = roles.includes('negation');
    this.patternIds = grammar.index.findPatternIds(allSymbols);
  }

  /** Makes the token at `index` match `symbol`. */
  addSymbol(index: number, symbol: string): void {
    this.symbols[index]!.push(symbol);
    this.allSymbols.push(symbol);
    this.tokenIndexes.push(index);
  }

  getSourceText(startIndex: number, endIndex: number): string {
    return this.source.slice(this.tokens[startIndex]!.startOffset, this.tokens[endIndex - 1]!.endOffset);
  }

  /** Returns every span of the phrases in `root`, in order of `startIndex`. */
  getSpans(root: TrieNode): readonly Span[] {
    let spans = this.spanCache.get(root);
    if (!spans) this.spanCache.set(root, (spans = this.findSpans(root)));
    return spans;
  }

  /** Appends the spans of `root` that begin at `startIndex` to `spans`. */
  collectSpans(root: TrieNode, startIndex: number, spans: Span[]): void {
    if (startIndex < this.headEndIndex || startIndex >= this.tailStartIndex)
      this.followTrie(root, startIndex, startIndex, 0, NO_CAPTURES, spans);
  }

  /** Returns the leftmost longest spans of a class, without overlaps. */
  findClassSpans(name: EngineClassName): readonly Span[] {
    const id = ENGINE_CLASS_NAMES.indexOf(name);
    if (!this.patternIds.includes(id) && !this.grammar.index.unanchoredIds.includes(id)) return NO_SPANS;
    const allSpans = this.findSpans(this.grammar.getTrie(this.grammar.getClass(name)));
    if (allSpans.length < 2) return allSpans;
    const spans: Span[] = [];
    for (const span of allSpans) {
      const last = spans.at(-1);
      if (!last || span.startIndex >= last.endIndex) spans.push(span);
      else if (span.startIndex === last.startIndex && span.endIndex > last.endIndex) spans[spans.length - 1] = span;
    }
    return spans;
  }

  /** Returns whether a negation governs the token at `index`, as in "I don't want to delete". */
  isNegated(index: number): boolean {
    if (!this.hasNegation) return false;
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

  checkPrecondition(precondition: Precondition): boolean {
    let isMet = this.preconditionCache.get(precondition);
    if (isMet === undefined)
      this.preconditionCache.set(precondition, (isMet = precondition(this.tokens, this.context)));
    return isMet;
  }

  parseSlot(slotType: SlotType, index: number): SlotMatch<unknown> | null {
    const matches = this.slotCache.get(slotType.parse) ?? this.createSlotCache(slotType);
    const cached = matches[index];
    return cached === undefined ? (matches[index] = slotType.parse(this.tokens, index, this.context)) : cached;
  }

  /** Whether `root` begins with a slot whose precondition holds. */
  canStartAnywhere(root: TrieNode): boolean {
    const { preconditions } = root.firstSet ?? root.getFirstSet();
    for (let index = 0; index < preconditions.length; index++) {
      if (this.checkPrecondition(preconditions[index]!)) return true;
    }
    return false;
  }

  /** Returns, in ascending order, the indexes at which a span of `root` may begin. */
  listStartIndexes(root: TrieNode): readonly number[] {
    const { hasSymbol, preconditions } = root.firstSet ?? root.getFirstSet();
    if (preconditions.length > 0 && this.canStartAnywhere(root))
      return (this.allIndexes ??= this.tokens.map((_, index) => index));
    // With a bound built-in as their callback, these searches execute no bytecode.
    let position = this.allSymbols.findIndex(hasSymbol);
    if (position < 0) return NO_INDEXES;
    const { allSymbols, tokenIndexes } = this;
    const indexes = [tokenIndexes[position]!];
    for (const lastPosition = allSymbols.findLastIndex(hasSymbol); ++position <= lastPosition;) {
      if (hasSymbol(allSymbols[position]!) && !indexes.includes(tokenIndexes[position]!, -1))
        indexes.push(tokenIndexes[position]!);
    }
    return indexes;
  }

  private createSlotCache({ parse, precondition }: SlotType): SlotMatches {
    const tokenCount = this.tokens.length;
    const isPossible = !precondition || this.checkPrecondition(precondition);
    const matches: SlotMatches = new Array<null>(tokenCount + 1).fill(null, isPossible ? tokenCount : 0);
    this.slotCache.set(parse, matches);
    return matches;
  }

  private findSpans(root: TrieNode): readonly Span[] {
    const startIndexes = this.listStartIndexes(root);
    if (startIndexes === NO_INDEXES) return NO_SPANS;
    const spans: Span[] = [];
    for (let index = 0; index < startIndexes.length; index++) this.collectSpans(root, startIndexes[index]!, spans);
    return spans;
  }

  /**
   * Continues at `index` a span whose typed slots have yielded `score` and `captures`, and appends its completions to
   * `spans`. If `spans` is `null`, returns whether there is one.
   */
  private followTrie(
    node: TrieNode,
    index: number,
    startIndex: number,
    score: number,
    captures: readonly Capture[],
    spans: Span[] | null,
  ): boolean {
    const transitions = node.transitions ?? node.getTransitions();
    const { accepted, words } = transitions;
    if (accepted) {
      if (!spans) return true;
      if (index > startIndex) {
        const allCaptures = captures === NO_CAPTURES ? accepted.constants : [...accepted.constants, ...captures];
        spans.push({ startIndex, endIndex: index, score: score + accepted.score, captures: allCaptures });
      }
    }

    let symbols = words && this.symbols[index];
    if (symbols) {
      let nextIndex = index + 1;
      // A hyphen inside a span is skipped, as in "to-do".
      if (index > startIndex && symbols[0] === '-' && nextIndex < this.tokens.length)
        symbols = this.symbols[nextIndex++]!;
      for (let symbolIndex = 0; symbolIndex < symbols.length; symbolIndex++) {
        const target = words!.get(symbols[symbolIndex]!);
        if (target && this.followTrie(target, nextIndex, startIndex, score, captures, spans)) return true;
      }
    }

    return transitions.hasOtherEdges && this.followOtherEdges(transitions, index, startIndex, score, captures, spans);
  }

  /** The part of `followTrie` that follows typed slots and guards. */
  private followOtherEdges(
    { slots, guards }: Transitions,
    index: number,
    startIndex: number,
    score: number,
    captures: readonly Capture[],
    spans: Span[] | null,
  ): boolean {
    for (let slotIndex = 0; slotIndex < slots.length; slotIndex++) {
      const edge = slots[slotIndex]!;
      const match = this.parseSlot(edge.slotType, index);
      if (!match) continue;
      const { slotName, slotType, target } = edge;
      const value = slotType.capturesText ? this.getSourceText(index, match.endIndex) : match.value;
      const nextScore = score + SLOT_TOKEN_SCORE * (1 + match.endIndex - index);
      const nextCaptures = [...captures, { slotName, value, slotType }];
      if (this.followTrie(target, match.endIndex, startIndex, nextScore, nextCaptures, spans)) return true;
    }

    for (let guardIndex = 0; guardIndex < guards.length; guardIndex++) {
      const { excluded, target } = guards[guardIndex]!;
      if (this.followTrie(excluded, index, startIndex, score, captures, null)) continue;
      if (this.followTrie(target, index, startIndex, score, captures, spans)) return true;
    }
    return false;
  }
}
