import type { MatchContext, SlotMatch, Token } from '../types';
import type { CompiledGrammar, Element } from './compileGrammar';
import type { EngineClassName, PatternNode, Span, WordRole } from './types';

// A part of a pattern begins within these many tokens of either end, which bounds the work for long dictated text.
const HEAD_TOKEN_COUNT = 48;
const TAIL_TOKEN_COUNT = 16;

const CONTENT_WORD_SCORE = 1;
const MINOR_WORD_SCORE = 0.4;
const SLOT_TOKEN_SCORE = 0.5;
const NO_SPANS: readonly Span[] = [];

/** The spans that the elements of a grammar cover in one token sequence, computed on demand. */
export class Chart {
  readonly roles: WordRole[];
  /** Token indexes at which each element's first word occurs. */
  readonly startIndexesByElement = new Map<Element, number[]>();
  private readonly searchIndexes: number[] = [];
  private readonly symbols: string[][];
  private readonly spanCache = new Map<number, readonly Span[]>();
  private readonly slotCache = new Map<string, (SlotMatch<unknown> | null)[]>();

  constructor(
    readonly grammar: CompiledGrammar,
    readonly source: string,
    readonly tokens: readonly Token[],
    readonly context: MatchContext,
  ) {
    this.roles = tokens.map(token =>
      token.kind === 'symbol' ? 'filler' : (grammar.roles.get(token.text) ?? 'content'),
    );
    this.symbols = tokens.map((token, index) => [
      token.text,
      ...grammar.findLemmas(tokens, index).map(lemma => `~${lemma}`),
    ]);
    this.symbols.forEach((symbols, index) => {
      if (index >= HEAD_TOKEN_COUNT && index < tokens.length - TAIL_TOKEN_COUNT) return;
      this.searchIndexes.push(index);
      for (const symbol of symbols) {
        for (const element of grammar.elementsByFirstSymbol.get(symbol) ?? []) {
          const startIndexes = this.startIndexesByElement.get(element);
          if (startIndexes) startIndexes.push(index);
          else this.startIndexesByElement.set(element, [index]);
        }
      }
    });
  }

  getSourceText(startIndex: number, endIndex: number): string {
    return this.source.slice(this.tokens[startIndex]!.startOffset, this.tokens[endIndex - 1]!.endOffset);
  }

  getStartIndexes(element: Element): readonly number[] {
    return element.startsWithSlot ? this.searchIndexes : (this.startIndexesByElement.get(element) ?? []);
  }

  /** Returns every non-empty span of `element` that begins at `startIndex`. */
  getSpans(element: Element, startIndex: number): readonly Span[] {
    const key = element.id * this.tokens.length + startIndex;
    let spans = this.spanCache.get(key);
    if (!spans) {
      const output: Span[] = [];
      this.extendSpan({ startIndex, endIndex: startIndex, score: 0, captures: [] }, element.node, output);
      spans = output.length === 0 ? NO_SPANS : output.filter(span => span.endIndex > startIndex);
      this.spanCache.set(key, spans);
    }
    return spans;
  }

  /** Returns the leftmost longest spans of `element`, without overlaps. */
  findLongestSpans(element: Element): Span[] {
    const spans: Span[] = [];
    let nextIndex = 0;
    for (const startIndex of this.getStartIndexes(element)) {
      if (startIndex < nextIndex) continue;
      let longest: Span | undefined;
      for (const span of this.getSpans(element, startIndex)) {
        if (!longest || span.endIndex > longest.endIndex) longest = span;
      }
      if (!longest) continue;
      spans.push(longest);
      nextIndex = longest.endIndex;
    }
    return spans;
  }

  findClassSpans(name: EngineClassName): Span[] {
    return this.findLongestSpans(this.grammar.classes.get(name)!);
  }

  private parseSlot(typeName: string, index: number): SlotMatch<unknown> | null {
    if (index >= this.tokens.length) return null;
    let matches = this.slotCache.get(typeName);
    if (!matches) this.slotCache.set(typeName, (matches = []));
    const cached = matches[index];
    if (cached !== undefined) return cached;
    return (matches[index] = this.grammar.slotTypes[typeName]!.parse(this.tokens, index, this.context));
  }

  /** Returns the index of the word that follows `span`. A hyphen inside a span is skipped, as in "to-do". */
  private getNextWordIndex({ startIndex, endIndex }: Span): number {
    return endIndex > startIndex && this.tokens[endIndex]?.text === '-' ? endIndex + 1 : endIndex;
  }

  /** Appends to `output` every extension of `span` by a match of `node`. */
  private extendSpan(span: Span, node: PatternNode, output: Span[]): void {
    const { startIndex, endIndex, score, captures } = span;
    switch (node.type) {
      case 'word': {
        const index = this.getNextWordIndex(span);
        if (!this.symbols[index]?.includes(node.symbol)) return;
        const role = this.grammar.roles.get(node.symbol);
        const wordScore = role === 'function' || role === 'clause' ? MINOR_WORD_SCORE : CONTENT_WORD_SCORE;
        output.push({ startIndex, endIndex: index + 1, score: score + wordScore, captures });
        return;
      }
      case 'class':
        return this.extendSpan(span, this.grammar.classes.get(node.name)!.node, output);
      case 'choice': {
        const symbols = this.symbols[this.getNextWordIndex(span)];
        for (const child of node.children) {
          const first = child.type === 'sequence' ? child.children[0]! : child;
          if (first.type !== 'word' || symbols?.includes(first.symbol)) this.extendSpan(span, child, output);
        }
        return;
      }
      case 'sequence': {
        let spans = [span];
        for (const child of node.children) {
          const extended: Span[] = [];
          for (const current of spans) this.extendSpan(current, child, extended);
          if (extended.length === 0) return;
          spans = extended;
        }
        output.push(...spans);
        return;
      }
      case 'group':
      case 'optional':
        this.extendSpan(span, node.child, output);
        if (node.type === 'optional') output.push(span);
        return;
      case 'exclusion': {
        const excluded: Span[] = [];
        this.extendSpan(span, node.child, excluded);
        if (excluded.length === 0) output.push(span);
        return;
      }
      case 'slot': {
        const match = this.parseSlot(node.typeName, endIndex);
        if (!match) return;
        const slotType = this.grammar.slotTypes[node.typeName]!;
        const value = slotType.capturesText ? this.getSourceText(endIndex, match.endIndex) : match.value;
        output.push({
          startIndex,
          endIndex: match.endIndex,
          score: score + SLOT_TOKEN_SCORE * (1 + match.endIndex - endIndex),
          captures: [...captures, { slotName: node.slotName, value, slotType }],
        });
        return;
      }
      case 'constant':
        output.push({ startIndex, endIndex, score, captures: [...captures, node] });
        return;
      case 'weight':
        output.push({ startIndex, endIndex, score: score + node.score, captures });
    }
  }
}
