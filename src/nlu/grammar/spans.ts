import { getSourceText, HEAD_TOKEN_COUNT, parseSlot, passesFilter, type Chart } from './chart';
import { expandNode, type Trie, type TrieNode } from './phraseTrie';
import { NO_CAPTURES, type Capture, type EngineClassName, type Span } from './types';

const SLOT_TOKEN_SCORE = 0.5;
const NO_SPANS: readonly Span[] = [];

/**
 * Continues at `index` a span whose typed slots have yielded `score` and `captures`, and appends its completions to
 * `spans`. If `spans` is `null`, returns whether there is one.
 */
function followTrie(
  chart: Chart,
  node: TrieNode,
  index: number,
  startIndex: number,
  score: number,
  captures: readonly Capture[],
  spans: Span[] | null,
): boolean {
  if (node.isExpanded === false) expandNode(chart.grammar, node);
  const { accepted, words } = node;
  if (accepted !== null) {
    if (spans === null) return true;
    if (index > startIndex) {
      const allCaptures = captures === NO_CAPTURES ? accepted.constants : [...accepted.constants, ...captures];
      spans.push({ startIndex, endIndex: index, score: score + accepted.score, captures: allCaptures });
    }
  }

  if (words !== null) {
    const wordIndex = chart.hasHyphen && index > startIndex ? skipHyphen(chart, index) : index;
    const symbols = chart.readings[wordIndex]?.symbols;
    for (let symbolIndex = 0, count = symbols?.length ?? 0; symbolIndex < count; symbolIndex++) {
      const target = words.get(symbols![symbolIndex]!);
      if (target !== undefined && followTrie(chart, target, wordIndex + 1, startIndex, score, captures, spans))
        return true;
    }
  }

  return node.otherEdges !== null && followOtherEdges(chart, node, index, startIndex, score, captures, spans);
}

/** A hyphen inside a span is skipped, as in "to-do". */
function skipHyphen({ tokens }: Chart, index: number): number {
  return index + 1 < tokens.length && tokens[index]!.text === '-' ? index + 1 : index;
}

/** The part of `followTrie` that follows typed slots and guards. */
function followOtherEdges(
  chart: Chart,
  node: TrieNode,
  index: number,
  startIndex: number,
  score: number,
  captures: readonly Capture[],
  spans: Span[] | null,
): boolean {
  const { slots, guards } = node.otherEdges!;
  for (let slotIndex = 0; slotIndex < slots.length; slotIndex++) {
    const edge = slots[slotIndex]!;
    const match = edge.filter.features & chart.features && parseSlot(chart, edge, index);
    if (!match) continue;
    const { slotName, slotType, target } = edge;
    const value = slotType.capturesText ? getSourceText(chart, index, match.endIndex) : match.value;
    const nextScore = score + SLOT_TOKEN_SCORE * (1 + match.endIndex - index);
    const nextCaptures = [...captures, { slotName, value, slotType }];
    if (followTrie(chart, target, match.endIndex, startIndex, nextScore, nextCaptures, spans)) return true;
  }

  for (let guardIndex = 0; guardIndex < guards.length; guardIndex++) {
    const { excluded, target } = guards[guardIndex]!;
    if (followTrie(chart, excluded, index, startIndex, score, captures, null)) continue;
    if (followTrie(chart, target, index, startIndex, score, captures, spans)) return true;
  }
  return false;
}

/** Returns the features of the words at which `trie` can begin with a typed slot, or 0 if there is no such slot. */
export function getStartFeatures(chart: Chart, { firstFilters }: Trie): number {
  let startFeatures = 0;
  for (let index = firstFilters.length; index-- > 0;) {
    const filter = firstFilters[index]!;
    if (passesFilter(chart, filter)) startFeatures |= filter.startFeatures;
  }
  return startFeatures;
}

/** Whether a span of `trie` may begin at `index`. `startFeatures` is the result of `getStartFeatures`. */
export function canStartAt(chart: Chart, trie: Trie, startFeatures: number, index: number): boolean {
  if (index >= HEAD_TOKEN_COUNT && index < chart.tailStartIndex) return false;
  if (startFeatures !== 0 && startFeatures & chart.tokens[index]!.word.features) return true;
  const { symbols } = chart.readings[index]!;
  for (let symbolIndex = symbols.length; symbolIndex-- > 0;) {
    if (trie.firstSymbols.has(symbols[symbolIndex]!)) return true;
  }
  return false;
}

/** Appends the spans of `trie` that begin at `startIndex` to `spans`. */
export function collectSpans(chart: Chart, trie: Trie, startIndex: number, spans: Span[]): void {
  followTrie(chart, trie.root, startIndex, startIndex, 0, NO_CAPTURES, spans);
}

/** Returns every span of the phrases in `trie`, in order of `startIndex`. */
export function getSpans(chart: Chart, trie: Trie): readonly Span[] {
  const { id } = chart;
  if (trie.chartId === id) return trie.spans;
  const spans: Span[] = [];
  const { firstSymbols, startsWithWord } = trie;
  const startFeatures = startsWithWord ? 0 : getStartFeatures(chart, trie);
  if (startFeatures !== 0) {
    for (let index = 0; index < chart.tokens.length; index++) {
      if (canStartAt(chart, trie, startFeatures, index)) collectSpans(chart, trie, index, spans);
    }
  } else {
    let previousIndex = -1;
    for (let occurrence = chart.occurrences; occurrence !== null; occurrence = occurrence.next) {
      const target = firstSymbols.get(occurrence.symbol);
      if (target === undefined) continue;
      const { tokenIndex } = occurrence;
      if (startsWithWord) followTrie(chart, target, tokenIndex + 1, tokenIndex, 0, NO_CAPTURES, spans);
      else if (tokenIndex > previousIndex) collectSpans(chart, trie, (previousIndex = tokenIndex), spans);
    }
  }
  trie.chartId = id;
  return (trie.spans = spans);
}

/** Returns the leftmost longest spans of a class, without overlaps. */
export function findClassSpans(chart: Chart, name: EngineClassName): readonly Span[] {
  if (!chart.engineClassNames.includes(name)) return NO_SPANS;
  const allSpans = getSpans(chart, chart.grammar.getTrie(chart.grammar.getClass(name)));
  if (allSpans.length < 2) return allSpans;
  const spans: Span[] = [];
  for (const span of allSpans) {
    const last = spans.at(-1);
    if (!last || span.startIndex >= last.endIndex) spans.push(span);
    else if (span.startIndex === last.startIndex && span.endIndex > last.endIndex) spans[spans.length - 1] = span;
  }
  return spans;
}
